.card {
  padding: clamp(16px, 2vw, 24px);
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
  color: var(--text);
}
.list {
  padding: 0;
  overflow: hidden;
  list-style: none;
}
.list > li,
.list > li > a:only-child {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}
.list > li + li {
  border-top: 1px solid var(--border);
}
.list > li > a:only-child {
  flex: 1;
  min-width: 0;
  margin: -12px -16px;
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}
.list > li > a:only-child:hover {
  background: var(--raised);
}
.thumbnail {
  flex: none;
  width: 56px;
  height: 56px;
  border-radius: var(--radius-small);
  background: var(--raised);
  object-fit: cover;
}
.thumbnail.placeholder {
  padding: 12px;
}
.picture {
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: var(--radius-small);
  object-fit: cover;
}
.badge {
  display: inline-block;
  flex: none;
  padding: 2px 10px;
  border-radius: var(--radius-full);
  background: var(--tone-fill, var(--raised));
  color: var(--tone, var(--muted));
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--tone-fill, var(--info-fill));
}
.notice.danger {
  color: var(--danger);
}
.success {
  --tone: var(--success);
  --tone-fill: var(--success-fill);
}
.warning {
  --tone: var(--warning);
  --tone-fill: var(--warning-fill);
}
.danger {
  --tone: var(--danger);
  --tone-fill: var(--danger-fill);
}
.info {
  --tone: var(--info);
  --tone-fill: var(--info-fill);
}
.warnings {
  max-height: 340px;
  padding-left: 32px;
  overflow-y: auto;
  font-size: 13px;
}
.warnings li + li,
.steps li + li {
  margin-top: 8px;
}
.steps {
  padding-left: 24px;
}
.steps ::marker,
.stars {
  color: var(--accent);
  font-family: var(--display-font);
}
.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 48px 24px;
  text-align: center;
}
.empty h2 {
  font: 700 24px/1.2 var(--display-font);
}
.empty p {
  max-width: 42ch;
}
.verbatim {
  white-space: pre-wrap;
}

table {
  width: 100%;
  border-collapse: collapse;
}
table.even {
  table-layout: fixed;
}
th,
td {
  padding: 4px 8px 4px 0;
  font-weight: 600;
  text-align: left;
  vertical-align: baseline;
}
thead th {
  color: var(--muted);
  font-size: 13px;
  white-space: nowrap;
}
th.short {
  width: 56px;
}
.number {
  padding-right: 0;
  text-align: right;
}
td a {
  display: block;
  padding: 10px 0;
  text-decoration: none;
}
.table-scroll {
  overflow-x: auto;
}
.assignments {
  min-width: 820px;
}
.assignments td:has(.check) {
  vertical-align: top;
}
.assignments tbody th {
  width: 28vw;
}
.assignments tr:focus-within th {
  color: var(--accent);
}

.connection-notice {
  position: sticky;
  z-index: 2;
  top: 0;
  padding: 8px var(--gutter);
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 13px;
  font-weight: 600;
  text-align: center;
}
.toast {
  position: fixed;
  z-index: 3;
  top: 12px;
  left: 50%;
  width: max-content;
  max-width: calc(100vw - 32px);
  padding: 12px 20px;
  border: 1px solid var(--tone);
  border-radius: var(--radius);
  background: var(--tone-fill);
  font-weight: 600;
  translate: -50%;
  pointer-events: none;
}
.connection-notice:not([hidden]) ~ .toast {
  top: 48px;
}
dialog {
  width: 420px;
}
dialog::backdrop {
  background: var(--overlay);
}
.conversation {
  width: 100%;
  max-width: 720px;
  margin: 0 auto;
}
.message {
  align-self: flex-start;
  max-width: 85%;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
}
.message.staff {
  align-self: flex-end;
  background: var(--accent-fill);
}
.prose {
  max-height: 560px;
  overflow-y: auto;
  line-height: 1.65;
}
.prose:empty::before {
  content: attr(data-placeholder);
  color: var(--muted);
}
.prose > * + * {
  margin-top: 12px;
}
.prose :is(h1, h2, h3) {
  font: 700 20px/1.3 var(--display-font);
}
.prose blockquote {
  margin-inline: 0;
  padding-left: 16px;
  border-left: 2px solid var(--accent);
}
.prose img {
  max-width: 100%;
}
