/** Stores a layout's unpublished pins, since a phone can discard a background tab at any time. */

// An older draft is for another day's holes.
const DRAFT_LIFETIME_MS = 12 * 60 * 60 * 1000;

function getDraftKey(layoutId) {
  return `pin-draft:${layoutId}`;
}

/** `localTime` is the time to schedule `pins` for, or null to publish them at once. */
export function saveDraft(layoutId, { pins, localTime }) {
  const key = getDraftKey(layoutId);
  if (pins.length === 0) localStorage.removeItem(key);
  else localStorage.setItem(key, JSON.stringify({ pins, localTime, savedAt: Date.now() }));
}

export function loadDraft(layoutId) {
  const draft = JSON.parse(localStorage.getItem(getDraftKey(layoutId)));
  return draft && Date.now() - draft.savedAt < DRAFT_LIFETIME_MS ? draft : null;
}
