/** Feedback that every page shares. */

const TOAST_DURATION_MS = 6000;
const NAVIGATION_TIMEOUT_MS = 30_000;
const PENDING_TOAST_KEY = 'pending-toast';

let toastTimer;

export function showToast(message, tone = 'success') {
  const toast = document.getElementById('toast');
  toast.className = `toast ${tone}`;
  toast.hidden = false;
  toast.textContent = message;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => (toast.hidden = true), TOAST_DURATION_MS);
}

/** Shows `message` in `element`, or hides the element when it is empty. */
export function setMessage(element, message) {
  element.hidden = !message;
  element.textContent = message;
}

/** Resolves only if this page is still shown much later, so that its form stays busy until then. */
export function openPage(url, toastMessage) {
  sessionStorage.setItem(PENDING_TOAST_KEY, toastMessage);
  location.assign(url);
  return new Promise((resolve) => setTimeout(resolve, NAVIGATION_TIMEOUT_MS));
}

export function askConfirmation(question, actionLabel) {
  const dialog = document.getElementById('confirmation');
  document.getElementById('confirmation-text').textContent = question;
  document.getElementById('confirmation-button').textContent = actionLabel;
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => resolve(dialog.returnValue === 'confirmed');
  });
}

export function guardUnsavedChanges(hasUnsavedChanges) {
  addEventListener('beforeunload', (event) => hasUnsavedChanges() && event.preventDefault());
}

const pendingToast = sessionStorage.getItem(PENDING_TOAST_KEY);
sessionStorage.removeItem(PENDING_TOAST_KEY);
if (pendingToast) showToast(pendingToast);

for (const link of document.querySelectorAll('[aria-current="page"]')) {
  const { left, width } = link.getBoundingClientRect();
  link.parentElement.scrollLeft = left + width / 2 - innerWidth / 2;
}
