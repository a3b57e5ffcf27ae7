import { guardUnsavedChanges, refreshLiveRegions, setErrorText, showToast } from './page.js';
import { PinCard } from './pin-card.js';
import { postJson } from './requests.js';

const UNIT_KEY = 'pin-sheet-unit';

const bar = document.getElementById('publish-bar');
const publishAllButton = document.getElementById('publish-all');
const cards = [];
let isPublishing = false;

function isScheduled() {
  return bar.querySelector('[value="later"]').checked;
}

function listPendingCards() {
  return cards.filter((card) => card.pendingPin);
}

function renderControls() {
  const verb = isScheduled() ? 'Schedule' : 'Publish';
  const count = listPendingCards().length;
  publishAllButton.textContent = `${verb} ${count || ''} ${count === 1 ? 'pin' : 'pins'}`;
  publishAllButton.disabled = count === 0 || isPublishing;
  document.getElementById('schedule-field').hidden = !isScheduled();
  for (const { publishButton, holeNumber } of cards) {
    publishButton.textContent = `${verb} hole ${holeNumber}`;
    publishButton.disabled = isPublishing;
  }
}

function renderPinSheets() {
  for (const element of document.querySelectorAll('[data-pin-sheet]')) {
    const { pinSheet, greenKey, x, y } = element.dataset;
    const card = cards.find(({ holeNumber }) => holeNumber === Number(pinSheet));
    element.textContent = card?.describePin(greenKey, { x: Number(x), y: Number(y) });
  }
}

async function publishCards(selectedCards) {
  const pins = selectedCards.map((card) => card.pendingPin);
  const errorElement = bar.querySelector('.error');
  setErrorText(errorElement, '');
  isPublishing = true;
  renderControls();
  try {
    const { message } = await postJson(bar.dataset.url, {
      layout_id: bar.dataset.layoutId,
      pins,
      is_scheduled: isScheduled(),
      local_time: (isScheduled() && bar.querySelector('[name="local_time"]').value) || null,
    });
    // A pin that was moved again during the request stays pending.
    for (const card of selectedCards) if (pins.includes(card.pendingPin)) card.discardPin();
    showToast(message);
    await refreshLiveRegions();
  } catch (error) {
    setErrorText(errorElement, error.fields.local_time ?? error.message);
  } finally {
    isPublishing = false;
    renderControls();
  }
}

for (const radio of document.querySelectorAll('[name="unit"]')) {
  if (radio.value === localStorage.getItem(UNIT_KEY)) radio.checked = true;
  radio.onchange = () => {
    localStorage.setItem(UNIT_KEY, radio.value);
    cards.forEach((card) => card.fillSheet());
    renderPinSheets();
  };
}
for (const element of document.querySelectorAll('.pin-card')) {
  const card = new PinCard(element, renderControls);
  card.publishButton.onclick = () => publishCards([card]);
  cards.push(card);
}
bar.onchange = renderControls;
publishAllButton.onclick = () => publishCards(listPendingCards());
document.addEventListener('refreshed', renderPinSheets);
guardUnsavedChanges(() => listPendingCards().length > 0);
renderPinSheets();
