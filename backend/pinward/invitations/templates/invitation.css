:root {
  color-scheme: dark;
  --background: #000000;
  --card: #0e0e12;
  --border: #2a2922;
  --accent: #d4a93f;
  --warning: #ffb454;
  --text: #ebe9df;
  --secondary-text: #9a978a;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--secondary-text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  text-align: center;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 16px;
  max-width: 440px;
  margin: auto;
  padding: 8px 20px 32px;
}
header,
footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 16px;
}
header {
  justify-content: space-between;
}
footer {
  justify-content: center;
}
a {
  padding-block: 12px;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}
h1 {
  margin-top: 8px;
  color: var(--text);
  font-size: 1.625rem;
  line-height: 1.25;
  text-wrap: balance;
}
img {
  display: block;
  width: 100%;
  aspect-ratio: 1200 / 630;
  object-fit: cover;
}
.label {
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.brand {
  color: var(--text);
  font-size: 1rem;
  letter-spacing: 0.2em;
}
.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}
.course {
  padding: 12px;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 700;
}
.notice {
  padding: 12px;
  border: 1px solid;
  border-radius: 12px;
  color: var(--warning);
}
.button {
  padding: 14px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--background);
  font-weight: 800;
}
.button:active {
  opacity: 0.7;
}
.code {
  display: grid;
  gap: 4px;
  padding: 16px;
  font-size: 0.875rem;
}
.code strong {
  color: var(--accent);
  font:
    700 1.875rem ui-monospace,
    monospace;
  letter-spacing: 0.06em;
  user-select: all;
}
