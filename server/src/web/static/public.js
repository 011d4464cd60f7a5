// The pages work without this script; it only refines them.
const form = document.querySelector('.inquiry-form');
const inquiryCard = document.getElementById('ask');
const actionBar = document.querySelector('.action-bar');

document.getElementById('print')?.addEventListener('click', () => print());

if (form) {
  const submitButton = form.querySelector('button');
  form.querySelector('[aria-invalid]')?.focus();
  form.addEventListener('input', ({ target }) => {
    target.removeAttribute('aria-invalid');
    target.removeAttribute('aria-describedby');
    document.getElementById(`${target.id}-error`)?.remove();
  });
  form.addEventListener('submit', (event) => {
    // Without a connection the browser would replace the typed form with its own error page.
    if (!navigator.onLine) event.preventDefault();
    form.querySelector('.offline-notice').hidden = navigator.onLine;
    submitButton.disabled = navigator.onLine;
  });
  // The back button restores the page as it was left, with the button disabled.
  addEventListener('pageshow', () => (submitButton.disabled = false));
}

if (actionBar) {
  // The bar leads to the form, and must not cover it.
  const observer = new IntersectionObserver(([entry]) =>
    actionBar.classList.toggle('concealed', entry.isIntersecting),
  );
  observer.observe(inquiryCard);
}
