@page {
  margin: 18mm;
}

:root {
  --background: #ffffff;

  font-size: 75%;
}

.sidebar,
.skip-link,
.screen-only {
  display: none;
}

.frame,
.print-only {
  display: block;
}

main {
  padding: 0;
}

.card {
  padding: 12px 0 0;
  border-top: 1px solid var(--outline);
  border-radius: 0;
  background: none;
}

.avatar,
.chip,
.notice {
  border: 1px solid var(--divider);
}

.timeline li {
  break-inside: avoid;

  &:not(:last-child) {
    padding-bottom: 12px;
    background: none;
  }
}
