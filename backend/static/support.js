import { refreshLiveRegions } from './live-regions.js';
import { postJson } from './requests.js';

const POLL_INTERVAL_MS = 5000;

function sendReadReceipt() {
  const readUntil = document.getElementById('messages')?.dataset.readUntil;
  // A failed receipt is sent again after the next refresh.
  if (readUntil) postJson(`${location.pathname}/read`, { readUntil }).catch(() => {});
}

setInterval(() => document.hidden || refreshLiveRegions(), POLL_INTERVAL_MS);
document.addEventListener('refreshed', sendReadReceipt);
document.getElementById('reply')?.scrollIntoView({ block: 'nearest' });
sendReadReceipt();
