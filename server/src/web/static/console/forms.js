// Progressive enhancements; every form also works without them.

// A refused form comes back with input that is still unsaved.
let hasUnsavedInput = document.querySelector('.form [aria-invalid="true"]') !== null;

document.addEventListener('input', (event) => {
  if (event.target.closest('.form')) hasUnsavedInput = true;
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput && document.body.classList.contains('console')) event.preventDefault();
});

document.addEventListener('submit', (event) => {
  if (!event.target.matches('.form')) return;
  hasUnsavedInput = false;
  event.target.querySelector('.form-footer button').disabled = true;
});

// The back button can restore a page with its submit button still disabled.
window.addEventListener('pageshow', () => {
  for (const button of document.querySelectorAll('.form-footer button')) button.disabled = false;
});

for (const select of document.querySelectorAll('.filters select')) {
  select.addEventListener('change', () => select.form.requestSubmit());
}

document.querySelector('[data-print]')?.addEventListener('click', () => window.print());
document
  .querySelector('.chips [aria-current="true"]')
  ?.scrollIntoView({ block: 'nearest', inline: 'center' });
document.querySelector('[aria-invalid="true"]')?.focus();
