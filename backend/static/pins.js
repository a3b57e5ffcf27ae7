import { gettext, ngettext } from './i18n.js';
import { refreshLiveRegions } from './live-regions.js';
import { guardUnsavedChanges, setMessage, showToast } from './page.js';
import { PinCard } from './pin-card.js';
import { loadDraft, saveDraft } from './pin-drafts.js';
import { postJson } from './requests.js';

const UNIT_KEY = 'pin-sheet-unit';
// Publishing again is harmless, so a weak signal is reported sooner than for other forms.
const PUBLISH_TIMEOUT_MS = 20_000;

const bar = document.getElementById('publish-bar');
const { url, layoutId } = bar.dataset;
const laterRadio = bar.querySelector('[value="later"]');
const timeInput = bar.querySelector('[name="local_time"]');
const publishAllButton = document.getElementById('publish-all');
const cards = [...document.querySelectorAll('.pin-card')].map(
  (element) => new PinCard(element, handleChange),
);
let isPublishing = false;

function getCard(holeNumber) {
  return cards.find((card) => card.holeNumber === holeNumber);
}

function listPendingCards() {
  return cards.filter((card) => card.pendingPin);
}

/** Returns null for "Now", and an empty string for "Later" without a time. */
function getLocalTime() {
  return laterRadio.checked ? timeInput.value : null;
}

function getPublishAllLabel(pinCount) {
  if (pinCount === 0)
    return laterRadio.checked ? gettext('Schedule pins') : gettext('Publish pins');
  return laterRadio.checked
    ? ngettext('Schedule %(num)s pin', 'Schedule %(num)s pins', pinCount)
    : ngettext('Publish %(num)s pin', 'Publish %(num)s pins', pinCount);
}

function renderControls() {
  const pinCount = listPendingCards().length;
  publishAllButton.textContent = getPublishAllLabel(pinCount);
  publishAllButton.disabled = pinCount === 0 || isPublishing;
  document.getElementById('schedule-field').hidden = !laterRadio.checked;
  for (const { publishButton, holeNumber } of cards) {
    publishButton.textContent = laterRadio.checked
      ? gettext('Schedule hole %(hole)s', { hole: holeNumber })
      : gettext('Publish hole %(hole)s', { hole: holeNumber });
    publishButton.disabled = isPublishing;
  }
}

function handleChange() {
  const pins = listPendingCards().map((card) => card.pendingPin);
  saveDraft(layoutId, { pins, localTime: getLocalTime() });
  renderControls();
}

function renderPinSheets() {
  for (const element of document.querySelectorAll('[data-pin-sheet]')) {
    const { pinSheet, greenKey, x, y } = element.dataset;
    const point = { x: Number(x), y: Number(y) };
    element.textContent = getCard(Number(pinSheet))?.describePin(greenKey, point);
  }
}

async function publishCards(selectedCards, button) {
  const pins = selectedCards.map((card) => card.pendingPin);
  const isScheduled = laterRadio.checked;
  const values = { layoutId, pins, isScheduled, local_time: getLocalTime() || null };
  const errorElement = bar.querySelector('.error');
  setMessage(errorElement, '');
  isPublishing = true;
  button.ariaBusy = 'true';
  renderControls();
  try {
    const { message } = await postJson(url, values, PUBLISH_TIMEOUT_MS);
    // A pin that was moved again during the request stays pending.
    for (const card of selectedCards.filter(({ pendingPin }) => pins.includes(pendingPin))) {
      if (!isScheduled) card.showPendingPinAsPublished();
      card.discardPin();
    }
    showToast(message);
    refreshLiveRegions();
  } catch (error) {
    setMessage(errorElement, error.fields.local_time ?? error.message);
  } finally {
    isPublishing = false;
    button.ariaBusy = 'false';
    renderControls();
  }
}

function restoreDraft({ pins, localTime }) {
  laterRadio.checked ||= localTime !== null;
  timeInput.value = localTime ?? timeInput.value;
  for (const pin of pins) getCard(pin.holeNumber)?.restorePin(pin);
  const pinCount = listPendingCards().length;
  if (pinCount === 0) return;
  const message = ngettext(
    '%(num)s pin is placed but not published.',
    '%(num)s pins are placed but not published.',
    pinCount,
  );
  showToast(message, 'warning');
}

for (const radio of document.querySelectorAll('[name="unit"]')) {
  if (radio.value === localStorage.getItem(UNIT_KEY)) radio.checked = true;
  radio.onchange = () => {
    localStorage.setItem(UNIT_KEY, radio.value);
    cards.forEach((card) => card.fillSheet());
    renderPinSheets();
  };
}
for (const card of cards) {
  card.fillSheet();
  card.publishButton.onclick = () => publishCards([card], card.publishButton);
}
bar.onchange = handleChange;
publishAllButton.onclick = () => publishCards(listPendingCards(), publishAllButton);
document.addEventListener('refreshed', renderPinSheets);
// The page can stay open overnight, while scheduled pins take effect.
document.addEventListener('visibilitychange', () => document.hidden || refreshLiveRegions());
guardUnsavedChanges(() => listPendingCards().length > 0);

const draft = loadDraft(layoutId);
if (draft) restoreDraft(draft);
renderPinSheets();
