// Progressive enhancements of every page.

for (const select of document.querySelectorAll('.filters select')) {
  select.addEventListener('change', () => select.form.requestSubmit());
}

document.querySelector('[data-print]')?.addEventListener('click', () => window.print());
document
  .querySelector('.chips [aria-current="true"]')
  ?.scrollIntoView({ block: 'nearest', inline: 'center' });
document.querySelector('[aria-invalid="true"]')?.focus();
