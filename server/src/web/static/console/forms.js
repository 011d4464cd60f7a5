// Keeps a form's input from being lost. Every form also works without this script.

const REQUEST_TIMEOUT_MS = 15_000;

// A refused form comes back with input that is still unsaved.
let hasUnsavedInput = document.querySelector('.console .form [aria-invalid="true"]') !== null;

/** Returns the current session's token, or undefined when there is no session. */
async function fetchCsrfToken() {
  const response = await fetch('/console/csrf-token', {
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.type === 'opaqueredirect') return undefined;
  if (!response.ok) throw new Error(`GET /console/csrf-token answered status ${response.status}`);
  return (await response.json()).csrfToken;
}

function setSubmitState(form, { isPending = false, errorName }) {
  form.querySelector('.form-footer button').disabled = isPending;
  for (const banner of form.querySelectorAll('[data-submit-error]')) {
    banner.hidden = banner.dataset.submitError !== errorName;
  }
  if (errorName) form.querySelector('.form-footer').scrollIntoView({ block: 'nearest' });
}

/** Leaves the page, with its text and chosen files, only once the server confirms a session. */
async function submitWithCurrentSession(form) {
  setSubmitState(form, { isPending: true });
  try {
    const csrfToken = await fetchCsrfToken();
    if (!csrfToken) return setSubmitState(form, { errorName: 'session' });
    form.elements.csrfToken.value = csrfToken;
    hasUnsavedInput = false;
    form.submit();
  } catch {
    setSubmitState(form, { errorName: 'network' });
  }
}

// The sign-in forms have no session to confirm and nothing to lose.
for (const form of document.querySelectorAll('.signed-out .form')) {
  form.addEventListener('submit', () => setSubmitState(form, { isPending: true }));
}

for (const form of document.querySelectorAll('.console .form')) {
  form.addEventListener('input', () => {
    hasUnsavedInput = true;
  });
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    submitWithCurrentSession(form);
  });
}

// The back button can restore a page with its submit button still disabled.
window.addEventListener('pageshow', (event) => {
  if (!event.persisted) return;
  for (const form of document.querySelectorAll('.form')) setSubmitState(form, { isPending: false });
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput) event.preventDefault();
});
