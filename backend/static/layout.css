.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 24px;
  padding: 6px max(var(--gutter), calc((100% - var(--page-width)) / 2 + var(--gutter)));
  border-bottom: 1px solid var(--border);
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--control-height);
  color: var(--text);
  font: 700 20px var(--display-font);
  text-decoration: none;
}
.account {
  display: flex;
  margin: 0 -12px 0 auto;
}
.sections,
.tabs {
  display: flex;
  overflow-x: auto;
  scrollbar-width: none;
}
.sections a,
.tabs a {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: var(--control-height);
  min-height: var(--control-height);
  padding: 0 12px;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
}
.sections a:hover,
.tabs a:hover {
  color: var(--text);
}
.sections a[aria-current],
.tabs a[aria-current] {
  color: var(--accent);
}
.tabs {
  margin-top: 8px;
  border-bottom: 1px solid var(--border);
}
.tabs a[aria-current] {
  box-shadow: inset 0 -2px var(--accent);
}
.back-link {
  display: inline-block;
  margin-top: -12px;
  padding: 11px 0;
  text-decoration: none;
}
.back-link::before {
  content: '‹ ' / '';
}
h1 + p {
  margin-top: 4px;
}
.stack > h1 + p {
  margin-top: -8px;
}

main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: var(--page-width);
  margin: 0 auto;
  padding: clamp(16px, 3vw, 32px) var(--gutter) 96px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.stack > .label:not(:first-child, [type='hidden'] + *) {
  margin-top: 8px;
}
.stack > div:empty,
#picture:not(:has(img)) {
  display: none;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.row.between {
  justify-content: space-between;
}
.row.end {
  justify-content: flex-end;
}
.row.nowrap {
  flex-wrap: nowrap;
}
.grow {
  flex: 1;
  min-width: 0;
}
.pair,
.columns,
.filters {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}
.pair.fixed,
.filters {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.filters {
  align-items: end;
  gap: 12px;
}
.narrow {
  width: 100%;
  max-width: 420px;
  margin: 8vh auto 0;
}
.narrow.card {
  padding: 32px 24px;
}

@media (width < 1000px) {
  .top-bar {
    column-gap: 0;
  }
  .sections {
    order: 1;
    flex: 1 0 100%;
    margin: 0 calc(-1 * var(--gutter)) -6px;
    font-size: 13px;
  }
  .tabs {
    margin-inline: calc(-1 * var(--gutter));
  }
  .sections,
  .tabs {
    padding-inline: calc(var(--gutter) - 12px);
  }
  .wide-only {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
}
@media (width < 375px) {
  .brand-suffix {
    display: none;
  }
}
@media (width < 720px) {
  .filters > :first-child,
  .filters > :last-child {
    grid-column: 1 / -1;
  }
}
@media (width >= 720px) {
  .pair {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .filters {
    grid-template-columns: 2fr 1fr 1fr auto;
  }
}
@media (width >= 1000px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 380px;
  }
}
