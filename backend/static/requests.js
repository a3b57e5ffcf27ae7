/** Requests to the server. They reject with a `RequestError` whose message is for staff. */

const JSON_TIMEOUT_MS = 120_000;
const CONNECTION_MESSAGE = 'No answer from the server. Check the connection and try again.';
const REFUSAL_MESSAGE = 'The server refused this. It may be too large, or your session has ended.';

const csrfMeta = document.querySelector('meta[name="csrf-token"]');

export class RequestError extends Error {
  constructor({ message, code, fields = {}, revision }) {
    super(message);
    Object.assign(this, { code, fields, revision });
  }
}

// fetch does not report upload progress.
function sendOnce(url, body, onProgress) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.responseType = 'json';
    request.setRequestHeader('X-CSRF-Token', csrfMeta.content);
    if (onProgress) {
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    } else {
      request.timeout = JSON_TIMEOUT_MS;
      request.setRequestHeader('Content-Type', 'application/json');
    }
    request.onload = () => {
      if (request.status === 200) resolve(request.response);
      else reject(new RequestError(request.response ?? { message: REFUSAL_MESSAGE }));
    };
    request.onerror = request.ontimeout = () =>
      reject(new RequestError({ message: CONNECTION_MESSAGE }));
    request.send(body);
  });
}

/** Returns the page as the server renders it now, or null if the server is unreachable. */
export async function fetchCurrentPage() {
  const response = await fetch(location.href).catch(() => null);
  if (!response?.ok) return null;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  csrfMeta.content = page.querySelector('meta[name="csrf-token"]').content;
  return page;
}

async function sendRequest(url, body, onProgress) {
  try {
    return await sendOnce(url, body, onProgress);
  } catch (error) {
    // Signing in again from another tab replaces the token.
    if (error.code !== 'invalid_csrf_token' || !(await fetchCurrentPage())) throw error;
    return sendOnce(url, body, onProgress);
  }
}

export function postJson(url, values) {
  return sendRequest(url, JSON.stringify(values));
}

export function postFile(url, file, values, onProgress) {
  const target = new URL(url, location.href);
  for (const [name, value] of Object.entries({ ...values, file_name: file.name })) {
    if (value !== null) target.searchParams.set(name, value);
  }
  return sendRequest(target, file, onProgress);
}
