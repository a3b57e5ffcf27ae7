/** Keeps `data-live` elements current, and shows their age while the server is unreachable. */
import { gettext } from './i18n.js';
import { setMessage } from './page.js';
import { fetchCurrentPage } from './requests.js';

const RETRY_DELAY_MS = 10_000;

const notice = document.getElementById('connection-notice');
let shownAt = new Date();
let retryTimer;

function showConnectionNotice() {
  const time = shownAt.toLocaleTimeString('en-GB', { timeStyle: 'short' });
  setMessage(notice, gettext('No connection. This page is as of %(time)s.', { time }));
}

/** Replaces each region with its current version, leaving typed text alone. */
export async function refreshLiveRegions() {
  const requestedAt = new Date();
  const page = await fetchCurrentPage();
  // On a slow connection, responses can arrive out of order.
  if (requestedAt < shownAt) return;
  clearTimeout(retryTimer);
  if (!page) {
    showConnectionNotice();
    retryTimer = setTimeout(refreshLiveRegions, RETRY_DELAY_MS);
    return;
  }
  shownAt = requestedAt;
  notice.hidden = true;
  for (const region of page.querySelectorAll('[data-live]')) {
    const shown = document.getElementById(region.id);
    if (shown && !shown.isEqualNode(region)) shown.replaceWith(region);
  }
  document.dispatchEvent(new Event('refreshed'));
}

addEventListener('offline', showConnectionNotice);
addEventListener('online', refreshLiveRegions);
