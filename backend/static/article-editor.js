import { postJson } from './requests.js';

const PREVIEW_DELAY_MS = 300;

const form = document.getElementById('article');
const preview = document.getElementById('preview');
const text = form.elements.body_markdown;
let previewTimer;

async function renderPreview() {
  const markdown = text.value;
  try {
    const { html } = await postJson('/admin/articles/preview', { body_markdown: markdown });
    // The server escapes raw HTML in the text.
    if (markdown === text.value) preview.innerHTML = html;
  } catch (error) {
    preview.textContent = error.fields.body_markdown ?? error.message;
  }
}

function renderPublishTime() {
  document.getElementById('publish-time').hidden = form.elements.publication.value !== 'scheduled';
}

text.oninput = () => {
  clearTimeout(previewTimer);
  previewTimer = setTimeout(renderPreview, PREVIEW_DELAY_MS);
};
form.onchange = renderPublishTime;
renderPublishTime();
renderPreview();
