<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Kyytitori preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="workbench/workbench.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/workbench/index.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
