/** Panning and zooming of an SVG map whose units are metres. */

const MIN_WIDTH_M = 25;
const MAX_WIDTH_M = 200_000;
const MIN_FITTED_SIZE_M = 160;
const FIT_MARGIN_RATIO = 1.25;
const TAP_TOLERANCE_PX = 5;
const WHEEL_ZOOM_PER_PIXEL = 0.002;

export function toSvgPoint(svg, { clientX, clientY }) {
  const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(svg.getScreenCTM().inverse());
  return { x, y };
}

function measureGapPx(first, second) {
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}

export class Viewport {
  pointers = new Map();

  /**
   * `onTap(point, element)` follows a press without movement. `onDragStart(point, element)` may
   * return a function that receives the drag's points in place of panning.
   */
  constructor(svg, { onTap, onDragStart, onViewChange }) {
    Object.assign(this, { svg, onTap, onDragStart, onViewChange });
    const { x, y, width, height } = svg.viewBox.baseVal;
    this.fitRectangle(x + width / 2, y + height / 2, width, height);

    svg.onpointerdown = (event) => this.startPointer(event);
    svg.onpointermove = (event) => this.movePointer(event);
    svg.onpointerup = svg.onpointercancel = (event) => this.endPointer(event);
    svg.onwheel = (event) => {
      event.preventDefault();
      this.zoomAround(toSvgPoint(svg, event), Math.exp(event.deltaY * WHEEL_ZOOM_PER_PIXEL));
    };
    for (const button of svg.parentElement.querySelectorAll('[data-zoom]')) {
      button.onclick = () => this.zoomAround(this.view, Number(button.dataset.zoom));
    }
    new ResizeObserver(() => this.setView(this.view)).observe(svg);
  }

  /** `x` and `y` are the centre. */
  setView({ x, y, width }) {
    const { clientWidth, clientHeight } = this.svg;
    const height = (width * clientHeight) / clientWidth;
    this.view = { x, y, width, height };
    this.svg.setAttribute('viewBox', `${x - width / 2} ${y - height / 2} ${width} ${height}`);
    this.svg.style.setProperty('--metres-per-pixel', width / clientWidth);
    this.onViewChange?.(this.view);
  }

  fitRectangle(x, y, width, height) {
    const aspectRatio = this.svg.clientWidth / this.svg.clientHeight;
    this.setView({ x, y, width: Math.max(width, height * aspectRatio) });
  }

  fitPoints(points) {
    const [[x, width], [y, height]] = ['x', 'y'].map((axis) => {
      const values = points.map((point) => point[axis]);
      const [min, max] = [Math.min(...values), Math.max(...values)];
      return [(min + max) / 2, Math.max(MIN_FITTED_SIZE_M, (max - min) * FIT_MARGIN_RATIO)];
    });
    this.fitRectangle(x, y, width, height);
  }

  zoomAround(point, factor) {
    const { x, y, width } = this.view;
    const ratio = Math.min(Math.max(width * factor, MIN_WIDTH_M), MAX_WIDTH_M) / width;
    this.setView({
      x: point.x + (x - point.x) * ratio,
      y: point.y + (y - point.y) * ratio,
      width: width * ratio,
    });
  }

  startPointer(event) {
    if (event.button !== 0) return;
    this.pointers.set(event.pointerId, event);
    const isPinch = this.pointers.size > 1;
    this.gesture = { start: event, element: event.target, isMoving: isPinch };
    this.svg.setPointerCapture(event.pointerId);
  }

  movePointer(event) {
    const previous = this.pointers.get(event.pointerId);
    if (!previous) return;
    const { gesture, svg } = this;
    if (!gesture.isMoving) {
      if (measureGapPx(gesture.start, event) < TAP_TOLERANCE_PX) return;
      gesture.isMoving = true;
      gesture.onDrag = this.onDragStart?.(toSvgPoint(svg, gesture.start), gesture.element);
    }
    this.pointers.set(event.pointerId, event);
    const other = [...this.pointers.values()].find((pointer) => pointer !== event);
    const [from, to] = [toSvgPoint(svg, previous), toSvgPoint(svg, event)];
    if (other) {
      const factor = measureGapPx(previous, other) / measureGapPx(event, other);
      this.zoomAround(toSvgPoint(svg, other), factor);
    } else if (gesture.onDrag) {
      gesture.onDrag(to);
    } else {
      this.setView({
        ...this.view,
        x: this.view.x + from.x - to.x,
        y: this.view.y + from.y - to.y,
      });
    }
  }

  endPointer(event) {
    if (!this.pointers.delete(event.pointerId)) return;
    if (event.type === 'pointerup' && !this.gesture.isMoving) {
      this.onTap(toSvgPoint(this.svg, event), this.gesture.element);
    }
  }
}
