/* The app's design tokens, and the defaults of plain elements. */

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/AtkinsonHyperlegibleNext_400Regular.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/AtkinsonHyperlegibleNext_600SemiBold.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  font-display: swap;
  src: url('fonts/PlusJakartaSans_500Medium.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/PlusJakartaSans_700Bold.ttf');
}

:root {
  --background: #efefe9;
  --surface: #e6e5dd;
  --control: #fafaf6;
  --outline: #82817b;
  --divider: #d6d5cb;
  --text: #2c2b29;
  --secondary-text: #5e5e5a;
  --accent: #0b6b5a;
  --accent-surface: #d3e7df;
  --on-accent: #fafaf6;
  --warning: #8a4200;
  --warning-surface: #fbe9cf;
  --danger: #af101a;

  --heading-font: 'Plus Jakarta Sans', system-ui, sans-serif;
  --body-font: 'Atkinson Hyperlegible Next', 'Plus Jakarta Sans', system-ui, sans-serif;
  --touch-target: 3rem;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;

    --background: #121211;
    --surface: #2c2b29;
    --control: #1d1c1b;
    --outline: #82817b;
    --divider: #403f3c;
    --text: #e6e5dd;
    --secondary-text: #acaba5;
    --accent: #6fd3bc;
    --accent-surface: #12332c;
    --on-accent: #121211;
    --warning: #f5b95f;
    --warning-surface: #3d2b10;
    --danger: #fc8177;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font: 400 1.125rem/1.5rem var(--body-font);
  overflow-wrap: break-word;
}

h1 {
  font: 700 2.125rem/2.75rem var(--heading-font);
  letter-spacing: -0.01em;
}

h2 {
  font: 500 1.25rem/1.625rem var(--heading-font);
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

h1,
h2,
.metadata {
  word-spacing: 0.08em;
}

h1,
h2,
bdi,
dd,
td {
  overflow-wrap: anywhere;
}

a {
  color: var(--accent);
  text-decoration-thickness: 1px;
  text-underline-offset: 3px;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

dt,
thead th,
.field label {
  color: var(--secondary-text);
  font: 600 0.875rem/1.25rem var(--body-font);
}

.metadata {
  color: var(--secondary-text);
  font: 500 0.875rem/1.25rem var(--heading-font);
}

.secondary {
  color: var(--secondary-text);
}

.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.no-wrap {
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  fill: currentColor;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.print-only {
  display: none;
}
