@font-face {
  font-family: Fraunces;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/display.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/semibold.ttf');
}

:root {
  color-scheme: dark;
  --background: #000;
  --card: #0e0e12;
  --raised: #17171b;
  --border: #2a2922;
  --input-border: #66635a;
  --text: #ebe9df;
  --muted: #9a978a;
  --accent: #d4a93f;
  --on-accent: #000;
  --accent-fill: #241e12;
  --success: #7aab78;
  --success-fill: #1c221f;
  --warning: #ffb454;
  --warning-fill: #2d241b;
  --danger: #e0605a;
  --danger-fill: #29191b;
  --info: #7a96b8;
  --info-fill: #1c2028;

  /* Marks on imagery are the same in both themes. */
  --overlay: #000000d9;
  --ink: #000;
  --line: #fff;
  --flag: #e5483f;
  --target: #f0c95a;
  --turf: #1d3a1f;
  --rough: #2b4f28;
  --wood: #142a16;
  --fairway: #6aa84a;
  --green: #a5e878;
  --sand: #ecdcb0;
  --water: #5aa9e6;

  --radius-small: 8px;
  --radius: 12px;
  --radius-full: 999px;
  --control-height: 44px;
  --gutter: clamp(16px, 4vw, 32px);
  --page-width: 1200px;
  --display-font: Fraunces, Georgia, serif;
}

:root[data-theme='light'] {
  color-scheme: light;
  --background: #eef0f3;
  --card: #fff;
  --raised: #e7eaee;
  --border: #d3d8de;
  --input-border: #868d97;
  --text: #16181c;
  --muted: #5d6570;
  --accent: #7d5f10;
  --on-accent: #fff;
  --accent-fill: #eeeae0;
  --success: #256f46;
  --success-fill: #e3ece7;
  --warning: #934f00;
  --warning-fill: #f1e8de;
  --danger: #c03038;
  --danger-fill: #f7e4e5;
  --info: #35679f;
  --info-fill: #e5ebf3;
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding: 24px 0 120px;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
/* Fraunces has no Hangul, and phones have no serif that matches it. */
:root:lang(ko) {
  --display-font: Fraunces, system-ui, sans-serif;
  word-break: keep-all;
}
h1,
h2,
p,
ul,
ol {
  margin: 0;
}
h1 {
  font: 700 clamp(26px, 4vw, 34px) / 1.2 var(--display-font);
}
strong {
  font-weight: 600;
}
small {
  display: block;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.muted {
  color: var(--muted);
}
.muted strong {
  color: var(--text);
}
.label {
  color: var(--muted);
  font:
    600 12px/1.5 Inter,
    sans-serif;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.label:lang(ko) {
  font-size: 13px;
  letter-spacing: 0;
}
h2.label::before {
  content: '';
  display: inline-block;
  width: 7px;
  height: 7px;
  margin: 0 10px 1px 1px;
  background: var(--accent);
  rotate: 45deg;
}
.numeral {
  color: var(--accent);
  font: 700 18px/1.2 var(--display-font);
  white-space: nowrap;
}
.numeral.large {
  font-size: 34px;
}
