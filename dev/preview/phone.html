<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kyytitori</title>
    <link rel="icon" href="data:," />
    <link
      rel="stylesheet"
      href="/node_modules/maplibre-gl/dist/maplibre-gl.css" />
    <link rel="stylesheet" href="fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        /* Yoga's defaults. */
        flex-shrink: 0;
        min-width: 0;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module">
      import * as maplibre from '/node_modules/maplibre-gl/dist/maplibre-gl.mjs';

      window.maplibre = maplibre;
      const isDevelopment = !new URLSearchParams(location.search).has(
        'release',
      );
      const script = document.createElement('script');
      script.id = 'bundle';
      script.src = `/dev/preview/phone.bundle?platform=web&dev=${isDevelopment}&minify=false`;
      document.body.append(script);
    </script>
  </body>
</html>
