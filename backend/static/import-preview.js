import { Viewport } from './viewport.js';

const form = document.getElementById('corrections');

new Viewport(document.getElementById('map'), {
  onTap(point, element) {
    const index = element.closest('.preview-hole')?.dataset.index;
    if (index) form.elements[`holes.${index}.number`].focus();
  },
});

form.addEventListener('focusin', ({ target }) => {
  const index = target.closest('tr')?.dataset.index;
  for (const hole of document.querySelectorAll('.preview-hole')) {
    hole.classList.toggle('selected', hole.dataset.index === index);
  }
});

// Renaming a course in the table renames it in the list of courses to import.
form.addEventListener('change', ({ target }) => {
  if (!target.name.endsWith('.course')) return;
  const { course: select } = form.elements;
  const names = new Set([...form.querySelectorAll('[name$=".course"]')].map(({ value }) => value));
  const options = [...names]
    .filter(Boolean)
    .map((name) => new Option(name, name, false, name === select.value));
  select.replaceChildren(select.options[0], ...options);
});
