/**
 * Submits every `<form method="post">` without leaving the page, so that a refusal or a lost
 * connection keeps what was typed. An input named `holes.0.par` becomes `{holes: [{par}]}`.
 */
import { gettext } from './i18n.js';
import { refreshLiveRegions } from './live-regions.js';
import { askConfirmation, guardUnsavedChanges, openPage, showToast } from './page.js';
import { postFile, postJson, RequestError } from './requests.js';

const BYTES_PER_MEGABYTE = 1_000_000;

const editedForms = new Set();

function readInput(input) {
  if (input.type === 'checkbox') return input.checked;
  return 'nullable' in input.dataset ? input.value.trim() || null : input.value;
}

function readValues(form) {
  const values = {};
  for (const input of form.querySelectorAll('[name]:not([type="file"])')) {
    if (input.type === 'radio' && !input.checked) continue;
    const [name, index, property] = input.name.split('.');
    if (property) ((values[name] ??= [])[index] ??= {})[property] = readInput(input);
    else values[name] = readInput(input);
  }
  return values;
}

function findFileProblem({ files: [file], dataset }) {
  if (!file) return gettext('Choose a file.');
  if (file.size <= dataset.maxBytes) return null;
  const limit = dataset.maxBytes / BYTES_PER_MEGABYTE;
  return gettext('This file is larger than %(limit)s MB.', { limit });
}

async function uploadFile(form, url, input) {
  const problem = findFileProblem(input);
  if (problem) throw new RequestError({ message: problem, fields: { file: problem } });
  const indicator = form.querySelector('.upload-progress');
  const [bar, caption] = indicator.children;
  const showProgress = (fraction) => {
    if (fraction < 1) bar.value = fraction;
    else bar.removeAttribute('value');
    caption.textContent =
      fraction < 1
        ? gettext('Uploading %(progress)s', { progress: `${Math.floor(fraction * 100)}%` })
        : gettext('Checking the file…');
  };
  showProgress(0);
  indicator.hidden = false;
  try {
    const result = await postFile(url, input.files[0], readValues(form), showProgress);
    // The other fields stay, since the next file usually has the same coordinate system or credit.
    if (!result.location) input.value = '';
    return result;
  } finally {
    indicator.hidden = true;
  }
}

function clearErrors(form) {
  form.querySelectorAll('[data-error]').forEach((element) => element.remove());
  for (const input of form.querySelectorAll('[aria-invalid]')) {
    input.removeAttribute('aria-invalid');
    input.removeAttribute('aria-describedby');
  }
}

function createError(className, message) {
  const element = Object.assign(document.createElement('p'), {
    className,
    role: 'alert',
    textContent: message,
  });
  element.dataset.error = '';
  return element;
}

function showErrors(form, { message, fields }) {
  for (const input of form.querySelectorAll('.field [name]')) {
    if (!fields[input.name]) continue;
    const error = createError('error', fields[input.name]);
    error.id = `error-${[...document.forms].indexOf(form)}-${input.name}`;
    input.closest('.field').append(error);
    input.ariaInvalid = 'true';
    input.setAttribute('aria-describedby', error.id);
  }
  const firstInvalid = form.querySelector('[aria-invalid]');
  if (firstInvalid) firstInvalid.focus();
  else if (form.matches('.stack'))
    form.lastElementChild.before(createError('notice danger', message));
  else showToast(message, 'danger');
}

function storeRevision(form, revision) {
  if (revision) form.elements.revision.value = revision;
}

async function showResult(form, result) {
  editedForms.delete(form);
  if (result.location) return openPage(result.location, result.message);
  if ('reset' in form.dataset) form.reset();
  storeRevision(form, result.revision);
  if (result.message) showToast(result.message);
  await refreshLiveRegions();
}

async function submitForm(form, button) {
  const { confirmation } = form.dataset;
  if (confirmation && !(await askConfirmation(confirmation, button.textContent))) return;
  const url = button.getAttribute('formaction') ?? form.getAttribute('action');
  const fileInput = form.querySelector('[type="file"]');
  clearErrors(form);
  form.ariaBusy = button.ariaBusy = 'true';
  try {
    const request = fileInput ? uploadFile(form, url, fileInput) : postJson(url, readValues(form));
    await showResult(form, await request);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    storeRevision(form, error.revision);
    showErrors(form, error);
  } finally {
    form.ariaBusy = button.ariaBusy = 'false';
  }
}

document.addEventListener('submit', (event) => {
  const form = event.target;
  if (form.method === 'post' && form.ariaBusy !== 'true') submitForm(form, event.submitter);
});

document.addEventListener('input', ({ target: { form } }) => {
  if (form?.method === 'post' && !('unguarded' in form.dataset)) editedForms.add(form);
});

guardUnsavedChanges(() => editedForms.size > 0);
