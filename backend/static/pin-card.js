import { gettext } from './i18n.js';
import { setMessage } from './page.js';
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
      radio.onchange = () => {
        this.showGreen(radio.value);
        this.discardPin();
      };
    }
    this.sheet.oninput = () => this.placeFromSheet();
    element.querySelector('[data-discard]').onclick = () => this.discardPin();
    this.showGreen(this.green.dataset.greenKey);
  }

  get green() {
    return this.greens.find((green) => !green.hasAttribute('hidden'));
  }

  findGreen(greenKey) {
    return this.greens.find(({ dataset }) => dataset.greenKey === greenKey);
  }

  getOutline(greenKey = this.green.dataset.greenKey) {
    return JSON.parse(this.findGreen(greenKey)?.dataset.outline ?? '[]');
  }

  showGreen(greenKey) {
    for (const green of this.greens) {
      green.toggleAttribute('hidden', green.dataset.greenKey !== greenKey);
    }
    this.sheet.disabled = this.getOutline().length === 0;
    const radio = this.element.querySelector(`[name^="green-"][value="${CSS.escape(greenKey)}"]`);
    if (radio) radio.checked = true;
  }

  /** Ignores a pin whose green has changed since it was placed. */
  restorePin(pin) {
    if (this.findGreen(pin.greenKey)?.dataset.greenRevision !== pin.greenRevision) return;
    this.showGreen(pin.greenKey);
    this.setPendingPin(pin);
    this.fillSheet();
  }

  /** Replaces the previous pin at once, since the refresh that follows can be slow or fail. */
  showPendingPinAsPublished() {
    const flag = this.green.querySelector('.flag.pending').cloneNode(true);
    flag.classList.replace('pending', 'current');
    this.element.querySelector('.flag.current')?.remove();
    this.green.querySelector('[data-current-pin]').append(flag);
    const status = this.element.querySelector('[data-pin-status]');
    const [title, figures] = status.children;
    title.className = 'is-today';
    title.textContent = gettext('Set just now');
    figures.textContent = this.describePin(this.pendingPin.greenKey, this.pendingPin);
  }

  isOnGreen({ x, y }) {
    return this.green.querySelector('.green-edge').isPointInFill(new DOMPoint(x, y));
  }

  placeAtTap(event) {
    const point = toSvgPoint(this.green, event);
    if (!this.isOnGreen(point)) {
      return this.showError(gettext('That is off the green. Tap inside the line.'));
    }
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
    if (!isNumeric) this.showError(gettext('Enter numbers.'));
    else if (!isValid) this.showError(gettext('These figures are off the green.'));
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
    const [depth, offset] = [figures.depthM, figures.offsetM].map(
      (lengthM) => `${formatLength(lengthM)}\u00a0${getUnit().label}`,
    );
    return figures.side === 'left'
      ? gettext('%(depth)s from front · %(offset)s from left', { depth, offset })
      : gettext('%(depth)s from front · %(offset)s from right', { depth, offset });
  }

  showError(message) {
    setMessage(this.element.querySelector('.error'), message);
  }
}
