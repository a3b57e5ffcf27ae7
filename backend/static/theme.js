// Not a module: it runs before the first paint, so that the other theme does not flash.
document.documentElement.dataset.theme = localStorage.getItem('theme') ?? 'dark';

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
