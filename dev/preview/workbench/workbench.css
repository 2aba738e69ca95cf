body {
  margin: 0;
  background: #dde3ec;
  color: #0f172a;
  font:
    13px PlusJakartaSans-Medium,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}
h1,
h2,
strong {
  margin: 0;
  font: 16px PlusJakartaSans-Bold;
}
h1 {
  font-size: 22px;
}
p {
  margin: 0;
}
section,
aside {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
section {
  width: 375px;
}
aside {
  width: 280px;
}
iframe {
  width: 375px;
  height: clamp(568px, 100vh - 190px, 812px);
  border: 0;
  border-radius: 28px;
  background: white;
  box-shadow: 0 8px 30px #0f172a26;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 14px;
}
.card {
  display: grid;
  gap: 4px;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: white;
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;
}
button.card {
  cursor: pointer;
}
.code {
  font: 28px PlusJakartaSans-ExtraBold;
  letter-spacing: 4px;
  user-select: all;
}
code {
  user-select: all;
}
