.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.button.secondary {
  border-color: var(--accent);
  background: var(--accent-fill);
  color: var(--accent);
}
.button.danger {
  background: none;
  color: var(--danger);
}
.button.quiet {
  padding: 0 12px;
  border-color: transparent;
  background: none;
  color: var(--muted);
}
.button.quiet[aria-pressed='true'] {
  color: var(--accent);
}
.button:hover {
  filter: brightness(1.1);
}
.button:active {
  opacity: 0.7;
}
.button:disabled,
[aria-busy='true'] .button {
  opacity: 0.45;
  pointer-events: none;
}
.button.primary:disabled:not([aria-busy='true']) {
  border-color: var(--border);
  background: var(--raised);
  color: var(--muted);
  opacity: 1;
}
.button[aria-busy='true'] {
  opacity: 1;
}
.button[aria-busy='true']::before {
  content: '';
  flex: none;
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: var(--radius-full);
}
@media (prefers-reduced-motion: no-preference) {
  .button[aria-busy='true']::before {
    animation: spin 0.8s linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
.icon {
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
}

.field label,
.field > small {
  display: block;
}
.field label > span,
.field > label[for] {
  display: block;
  margin-bottom: 4px;
  font-size: 13px;
  font-weight: 600;
}
.field > small,
.field > .error {
  margin-top: 4px;
}
/* Below 16px, iOS zooms in on a focused input. */
input,
select,
textarea {
  display: block;
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-small);
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 16px;
}
select {
  padding-right: 32px;
  background: url('chevron.svg') right 10px center / 14px no-repeat var(--card);
  appearance: none;
}
textarea {
  resize: vertical;
}
input.code {
  font: 700 26px var(--display-font);
  letter-spacing: 0.3em;
  text-align: center;
}
input[type='file'] {
  padding: 12px;
  border-style: dashed;
  color: var(--muted);
  font-size: 13px;
}
input::file-selector-button {
  margin-right: 12px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-small);
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-weight: 600;
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.error {
  color: var(--danger);
  font-size: 13px;
  font-weight: 600;
}
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  cursor: pointer;
}
.check input {
  flex: none;
  width: 22px;
  min-height: 22px;
  margin: 0;
  accent-color: var(--accent);
}
progress {
  width: 100%;
  accent-color: var(--accent);
}

.segments {
  display: flex;
  border-radius: var(--radius);
  background: var(--raised);
}
.segments label,
.tools label {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-width: var(--control-height);
  min-height: var(--control-height);
  padding: 0 12px;
  border: 1px solid transparent;
  border-radius: var(--radius);
  color: var(--muted);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.segments label {
  flex-basis: auto;
}
.segments input,
.tools input {
  position: absolute;
  inset: 0;
  min-height: 0;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips a {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-full);
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
}
.segments label:has(:checked),
.tools label:has(:checked),
.chips a[aria-current] {
  border-color: var(--accent);
  background: var(--accent-fill);
  color: var(--accent);
}
.segments label:has(:focus-visible),
.tools label:has(:focus-visible) {
  outline: 2px solid var(--accent);
}
