// Not a module: it runs before the first paint, so that the other theme does not flash.
document.documentElement.dataset.theme = localStorage.getItem('theme') ?? 'dark';

// Before forms.js arrives, the browser would post the form itself and show the server's refusal.
document.addEventListener('submit', (event) => {
  if (event.target.method === 'post') event.preventDefault();
});

document.addEventListener('DOMContentLoaded', () => {
  const { dataset } = document.documentElement;
  const toggle = document.getElementById('theme-toggle');
  toggle.ariaPressed = String(dataset.theme === 'light');
  toggle.addEventListener('click', () => {
    dataset.theme = dataset.theme === 'light' ? 'dark' : 'light';
    toggle.ariaPressed = String(dataset.theme === 'light');
    localStorage.setItem('theme', dataset.theme);
  });
});
