/** Requests to the server. They reject with a `RequestError` whose message is for staff. */
import { gettext } from './i18n.js';

const DEFAULT_TIMEOUT_MS = 120_000;

const csrfMeta = document.querySelector('meta[name="csrf-token"]');

export class RequestError extends Error {
  constructor({ message, code, fields = {}, revision }) {
    super(message);
    Object.assign(this, { code, fields, revision });
  }
}

function createConnectionError() {
  const message = gettext('No answer from the server. Check the connection and try again.');
  return new RequestError({ message });
}

/** For a response that is not the server's JSON, such as a proxy's error page. */
function createStatusError(status) {
  if (status !== 413) return createConnectionError();
  return new RequestError({ message: gettext('This is larger than the server accepts.') });
}

// fetch does not report upload progress.
function sendOnce(url, body, { timeoutMs, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.responseType = 'json';
    request.setRequestHeader('X-CSRF-Token', csrfMeta.content);
    if (onProgress) {
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    } else {
      request.timeout = timeoutMs;
      request.setRequestHeader('Content-Type', 'application/json');
    }
    request.onload = () => {
      if (!request.response) reject(createStatusError(request.status));
      else if (request.status === 200) resolve(request.response);
      else reject(new RequestError(request.response));
    };
    request.onerror = request.ontimeout = () => reject(createConnectionError());
    request.send(body);
  });
}

/** Returns the page as the server renders it now, or null if the server is unreachable. */
export async function fetchCurrentPage() {
  const html = await fetch(location.href, { signal: AbortSignal.timeout(DEFAULT_TIMEOUT_MS) })
    .then((response) => (response.status < 500 ? response.text() : ''))
    .catch(() => '');
  const page = new DOMParser().parseFromString(html, 'text/html');
  const csrfToken = page.querySelector('meta[name="csrf-token"]')?.content;
  if (!csrfToken) return null;
  csrfMeta.content = csrfToken;
  return page;
}

async function sendRequest(url, body, options) {
  try {
    return await sendOnce(url, body, options);
  } catch (error) {
    // Signing in again from another tab replaces the token.
    if (error.code !== 'invalid_csrf_token' || !(await fetchCurrentPage())) throw error;
    return sendOnce(url, body, options);
  }
}

export function postJson(url, values, timeoutMs = DEFAULT_TIMEOUT_MS) {
  return sendRequest(url, JSON.stringify(values), { timeoutMs });
}

export function postFile(url, file, values, onProgress) {
  const target = new URL(url, location.href);
  for (const [name, value] of Object.entries({ ...values, file_name: file.name })) {
    if (value !== null) target.searchParams.set(name, value);
  }
  return sendRequest(target, file, { onProgress });
}
