.pin-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 320px), 1fr));
  gap: 16px;
  align-items: start;
}
.pin-card,
.publish-bar {
  --control-height: 48px;
}
.pin-card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 12px;
}
.pin-card.has-pending-pin {
  border-color: var(--accent);
  box-shadow: 0 0 0 1px var(--accent);
}
.pin-card header {
  padding-left: 4px;
}
.is-today {
  color: var(--success);
}
.is-scheduled {
  color: var(--info);
}
.next-layout {
  white-space: normal;
}
.green-frame {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius-small);
  background: var(--rough);
}
svg.green {
  display: block;
  width: 100%;
  cursor: crosshair;
  touch-action: manipulation;
}
/* Under the image, so that the green is visible before a slow connection delivers it. */
.green-fill {
  fill: var(--fairway);
}
.green-edge {
  fill: var(--green);
  fill-opacity: 0.12;
  stroke: var(--line);
  stroke-width: 2.5;
  vector-effect: non-scaling-stroke;
}
.green-edge.estimated {
  stroke-dasharray: 6 6;
}
.approach {
  position: absolute;
  bottom: 6px;
  left: 6px;
  padding: 2px 10px;
  border-radius: var(--radius-full);
  background: var(--overlay);
  color: var(--line);
  font-size: 12px;
  font-weight: 600;
  pointer-events: none;
}
.flag {
  fill: var(--flag);
  stroke: var(--ink);
  stroke-width: 2;
  stroke-linejoin: round;
}
.flag .pole {
  stroke-width: 3;
}
.flag.pending {
  fill: var(--target);
}
.pin-card:not(.has-pending-pin) :is(.flag.pending, .pending-actions) {
  display: none;
}
.has-pending-pin .flag.current {
  opacity: 0.45;
}
.pin-sheet {
  display: grid;
  grid-template-columns: 1fr 1fr auto;
  gap: 8px;
  align-items: end;
}
.pin-sheet input {
  font-size: 18px;
  font-weight: 600;
}
.pin-sheet .segments label {
  padding: 0 8px;
}
.pin-sheet:disabled {
  display: none;
}
.mini-green {
  flex: none;
  width: 48px;
  height: 48px;
  border-radius: var(--radius-small);
  background: var(--turf);
}
.mini-green .dot {
  fill: var(--flag);
}

.publish-bar {
  position: sticky;
  z-index: 2;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: flex-end;
  gap: 8px 12px;
  margin: 0 calc(-1 * var(--gutter));
  padding: 12px var(--gutter) max(12px, env(safe-area-inset-bottom));
  border-block: 1px solid var(--border);
  background: var(--background);
}
.publish-bar > .error {
  flex: 1 0 100%;
}
.publish-bar .button {
  flex: 1;
}
@media (width < 720px) {
  .publish-bar .field {
    flex: 1 0 100%;
  }
}
@media (width >= 720px) {
  .publish-bar .button {
    flex: 0 0 240px;
  }
}
