import { setErrorText } from './page.js';
import { locatePinSheet, measurePinSheet } from './pin-sheet.js';
import { toSvgPoint } from './viewport.js';

const YARDS_PER_METRE = 1.0936;

function getUnit() {
  const label = document.querySelector('[name="unit"]:checked').value;
  return { label, perMetre: label === 'yd' ? YARDS_PER_METRE : 1 };
}

function formatLength(lengthM) {
  return String(Number((lengthM * getUnit().perMetre).toFixed(1)));
}

function parseLength(text) {
  return Number(text.replace(',', '.')) / getUnit().perMetre;
}

/** One hole of the pin page. `pendingPin` is placed but not yet published. */
export class PinCard {
  pendingPin = null;

  constructor(element, onChange) {
    this.element = element;
    this.onChange = onChange;
    this.holeNumber = Number(element.dataset.hole);
    this.greens = [...element.querySelectorAll('svg.green')];
    this.sheet = element.querySelector('.pin-sheet');
    this.publishButton = element.querySelector('[data-publish]');

    for (const green of this.greens) green.onclick = (event) => this.placeAtTap(event);
    for (const radio of element.querySelectorAll('[name^="green-"]')) {
      radio.onchange = () => this.showGreen(radio.value);
    }
    this.sheet.oninput = () => this.placeFromSheet();
    element.querySelector('[data-discard]').onclick = () => this.discardPin();
    this.showGreen(this.green.dataset.greenKey);
  }

  get green() {
    return this.greens.find((green) => !green.hasAttribute('hidden'));
  }

  getOutline(greenKey = this.green.dataset.greenKey) {
    const green = this.greens.find(({ dataset }) => dataset.greenKey === greenKey);
    return JSON.parse(green?.dataset.outline ?? '[]');
  }

  showGreen(greenKey) {
    for (const green of this.greens) {
      green.toggleAttribute('hidden', green.dataset.greenKey !== greenKey);
    }
    this.sheet.disabled = this.getOutline().length === 0;
    this.discardPin();
  }

  isOnGreen({ x, y }) {
    return this.green.querySelector('.green-edge').isPointInFill(new DOMPoint(x, y));
  }

  placeAtTap(event) {
    const point = toSvgPoint(this.green, event);
    if (!this.isOnGreen(point))
      return this.showError('That is off the green. Tap inside the line.');
    this.setPendingPin(point);
    this.fillSheet();
  }

  placeFromSheet() {
    const { depth, offset } = this.sheet.elements;
    if (!depth.value.trim() || !offset.value.trim()) return this.setPendingPin(null);
    const [depthM, offsetM] = [parseLength(depth.value), parseLength(offset.value)];
    const side = this.sheet.querySelector(':checked').value;
    const isNumeric = Number.isFinite(depthM + offsetM);
    const point = isNumeric && locatePinSheet(this.getOutline(), { depthM, side, offsetM });
    const isValid = point && this.isOnGreen(point);
    this.setPendingPin(isValid ? point : null);
    if (!isValid) this.showError(isNumeric ? 'These figures are off the green.' : 'Enter numbers.');
  }

  setPendingPin(point) {
    const { holeNumber } = this;
    const { greenKey, greenRevision } = this.green.dataset;
    this.pendingPin = point && { holeNumber, greenKey, greenRevision, x: point.x, y: point.y };
    const flag = this.green.querySelector('.flag.pending');
    if (point) flag.setAttribute('transform', `translate(${point.x} ${point.y})`);
    this.element.classList.toggle('has-pending-pin', Boolean(point));
    this.showError('');
    this.onChange();
  }

  discardPin() {
    this.setPendingPin(null);
    this.fillSheet();
  }

  fillSheet() {
    const figures = this.pendingPin && measurePinSheet(this.getOutline(), this.pendingPin);
    const { depth, offset } = this.sheet.elements;
    depth.value = figures ? formatLength(figures.depthM) : '';
    offset.value = figures ? formatLength(figures.offsetM) : '';
    depth.placeholder = offset.placeholder = getUnit().label;
    if (figures) this.sheet.querySelector(`[value="${figures.side}"]`).checked = true;
  }

  describePin(greenKey, point) {
    const figures = measurePinSheet(this.getOutline(greenKey), point);
    if (!figures) return '';
    const { label } = getUnit();
    const depth = `${formatLength(figures.depthM)} ${label} from front`;
    return `${depth} · ${formatLength(figures.offsetM)} ${label} from ${figures.side}`;
  }

  showError(message) {
    setErrorText(this.element.querySelector('.error'), message);
  }
}
