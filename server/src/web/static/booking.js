const FIRST_POLL_DELAY_MS = 1500;
const MAX_POLL_DELAY_MS = 10_000;
const REQUEST_TIMEOUT_MS = 15_000;

const { linkPath, polledState } = document.querySelector('[data-link-path]')?.dataset ?? {};
const frame = document.getElementById('card-form');
const skeleton = document.getElementById('form-skeleton');
const failure = document.getElementById('form-failure');

/** Resolves to `{}` when no complete JSON response arrives. */
async function postToLink(action) {
  try {
    const signal = AbortSignal.timeout?.(REQUEST_TIMEOUT_MS);
    const response = await fetch(`${linkPath}/${action}`, { method: 'POST', signal });
    return { status: response.status, body: await response.json() };
  } catch {
    return {};
  }
}

function reopenLink() {
  location.replace(linkPath + location.search);
}

/** Moves on once the sale leaves the state shown, for example when another phone pays it. */
async function pollState(delayMs = FIRST_POLL_DELAY_MS) {
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  const { status, body } = document.hidden ? {} : await postToLink('sync');
  if (status === 200 && body.state !== polledState) reopenLink();
  else void pollState(Math.min(delayMs * 1.5, MAX_POLL_DELAY_MS));
}

function showOnly(visibleElement) {
  for (const element of [frame, skeleton, failure]) element.hidden = element !== visibleElement;
}

async function loadCardForm() {
  showOnly(skeleton);
  const { status, body } = await postToLink('intent');
  if (status === 409) return reopenLink();
  if (status !== 200) return showOnly(failure);
  // A frame reports no error when its request stalls.
  const failureTimer = setTimeout(() => showOnly(failure), REQUEST_TIMEOUT_MS);
  frame.onload = () => {
    clearTimeout(failureTimer);
    showOnly(frame);
    // A decline appears at the top of the form, which a small phone has scrolled past.
    if (frame.getBoundingClientRect().top < 0) frame.scrollIntoView();
  };
  frame.src = body.cardFormUrl;
}

/** A card form may report its height; it is then told the page's language. */
function handleFrameMessage({ source, origin, data }) {
  if (source !== frame.contentWindow || !(data?.height > 0)) return;
  frame.style.height = `${data.height}px`;
  source.postMessage({ locale: document.documentElement.lang }, origin);
}

if (window !== top) {
  // The gateway sends the frame to the return page, which belongs in the whole window.
  document.body.hidden = true;
  top.location.replace(location.pathname + top.location.search);
} else {
  document.getElementById('print')?.addEventListener('click', () => print());
  if (polledState) void pollState();
  if (frame) {
    addEventListener('message', handleFrameMessage);
    failure.querySelector('button').addEventListener('click', loadCardForm);
    addEventListener('online', () => {
      if (!failure.hidden) void loadCardForm();
    });
    void loadCardForm();
  }
}
