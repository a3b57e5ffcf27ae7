.map {
  position: relative;
  height: clamp(360px, 66vh, 760px);
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--turf);
}
.map > svg {
  display: block;
  width: 100%;
  height: 100%;
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.map > svg.is-drawing {
  cursor: crosshair;
}
.map image,
#other-layers,
.line-of-play,
.map text {
  pointer-events: none;
}
.map :is(polygon, polyline) {
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
.zoom {
  position: absolute;
  top: 8px;
  right: 8px;
  display: grid;
  gap: 4px;
}
.zoom button {
  width: var(--control-height);
  height: var(--control-height);
  border: 0;
  border-radius: var(--radius-small);
  background: var(--overlay);
  color: var(--line);
  font: inherit;
  font-size: 24px;
  cursor: pointer;
}
.credit {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 2px 8px;
  background: var(--overlay);
  color: var(--line);
  font-size: 12px;
}
.credit:empty {
  display: none;
}

:is(.shape, .area, .swatch) {
  --colour: var(--line);
}
:is(.shape, .area, .swatch).green {
  --colour: var(--green);
}
:is(.shape, .area, .swatch).fairway,
.area.tee {
  --colour: var(--fairway);
}
:is(.shape, .area, .swatch).bunker {
  --colour: var(--sand);
}
:is(.shape, .area, .swatch).water {
  --colour: var(--water);
}
:is(.shape, .swatch):is(.boundary, .bend) {
  --colour: var(--target);
}
:is(.shape, .swatch).exclusion {
  --colour: var(--flag);
}
.area {
  fill: var(--colour);
}
.area.boundary {
  --colour: var(--rough);
}
.area:is(.wood, .building) {
  --colour: var(--wood);
}
.shape polygon {
  fill: var(--colour);
  fill-opacity: 0.2;
  stroke: var(--colour);
  stroke-width: 2;
}
.shape.boundary polygon {
  fill-opacity: 0.04;
}
.shape.selected polygon {
  stroke: var(--line);
  stroke-width: 3;
}
.line-of-play,
.preview-hole polyline {
  fill: none;
  stroke: var(--line);
  stroke-width: 2;
  stroke-dasharray: 6 5;
}
#other-layers {
  opacity: 0.45;
}

/* viewport.js sets the variable, so that markers keep their size on screen. */
.marker {
  transform: scale(var(--metres-per-pixel, 1));
  cursor: pointer;
}
.marker circle {
  fill: var(--colour, var(--line));
  stroke: var(--ink);
  stroke-width: 2;
}
.marker .touch-area {
  fill: transparent;
  stroke: none;
}
.marker.midpoint {
  opacity: 0.6;
}
.marker.selected circle:not(.touch-area) {
  fill: var(--flag);
  stroke: var(--line);
}
.marker text {
  fill: var(--ink);
  font-size: 13px;
  font-weight: 600;
  text-anchor: middle;
  dominant-baseline: central;
}
.marker text.caption {
  fill: var(--line);
  stroke: var(--ink);
  stroke-width: 4;
  stroke-linejoin: round;
  paint-order: stroke;
  text-anchor: start;
}
.preview-hole.skipped {
  --colour: var(--flag);
  opacity: 0.7;
}
.preview-hole.selected {
  --colour: var(--target);
}
.preview-hole.selected polyline {
  stroke: var(--target);
  stroke-width: 5;
  stroke-dasharray: none;
}

.editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}
.editor-actions {
  padding: 16px;
}
.tools {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(80px, 1fr));
  gap: 6px;
}
.tools label {
  gap: 6px;
  padding: 0;
  border-color: var(--border);
  font-size: 13px;
}
.swatch {
  width: 10px;
  height: 10px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-full);
  background: var(--colour);
  pointer-events: none;
}
@media (width >= 1000px) {
  .editor {
    grid-template-columns: minmax(0, 1fr) 300px;
    grid-template-rows: auto 1fr;
  }
  .editor .map {
    grid-area: 1 / 1 / 3;
  }
}
