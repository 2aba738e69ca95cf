@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  src: url('fonts/Medium.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('fonts/Bold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: #152d5e;
  --on-primary: #ffffff;
  --accent: #2563eb;
  --tint: #eff6ff;
  --background: #ffffff;
  --card: #ffffff;
  --inset: #f1f5f9;
  --text: #0f172a;
  --secondary: #5b6678;
  --border: #e2e8f0;
  --warning: #b45309;
  --warning-tint: #fffbeb;
  --error: #b91c1c;
  --error-tint: #fef2f2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #60a5fa;
    --on-primary: #0b1320;
    --accent: #60a5fa;
    --tint: #1b3153;
    --background: #0b1320;
    --card: #1a2438;
    --inset: #243049;
    --text: #ffffff;
    --secondary: #a3b0c4;
    --border: #2e3b52;
    --warning: #fbbf24;
    --warning-tint: #3a3019;
    --error: #f87171;
    --error-tint: #3b1e26;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: linear-gradient(135deg, #2563eb, #152d5e) top / 100% 180px
    no-repeat var(--background);
  color: var(--text);
  font:
    500 1rem/1.5 'Plus Jakarta Sans',
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main {
  max-width: 520px;
  margin: auto;
  padding: 16px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  color: #ffffff;
}
.brand {
  font-size: 1.375rem;
  font-weight: 700;
}
nav {
  display: flex;
}
nav a {
  padding: 12px 8px;
  color: inherit;
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}
nav a[aria-current='true'] {
  font-weight: 700;
  text-decoration: underline 3px;
  text-underline-offset: 8px;
}

main,
form,
.card {
  display: grid;
  gap: 16px;
}
form {
  gap: 8px;
}
.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 8px 24px #0f172a14;
}
.detail {
  padding: 8px 8px 0;
  font-size: 0.875rem;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.2;
}
h2 {
  font-size: 1rem;
}
p {
  color: var(--secondary);
}
strong {
  color: var(--text);
}
a {
  padding: 10px 0;
  color: var(--accent);
  font-weight: 700;
  text-align: center;
}
label {
  font-size: 0.875rem;
  font-weight: 700;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
}
input {
  border: 1px solid var(--secondary);
  background: var(--inset);
  color: inherit;
}
input.code {
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
}
button {
  margin-top: 8px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
button.danger {
  background: var(--error);
}
button.secondary {
  margin-top: 0;
  background: var(--tint);
  color: var(--accent);
}
main :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.error,
.tag {
  padding: 8px 12px;
  border-radius: 8px;
  font-size: 0.875rem;
}
.error {
  background: var(--error-tint);
  color: var(--error);
}
.tag {
  justify-self: start;
  background: var(--warning-tint);
  color: var(--warning);
  font-weight: 700;
}
