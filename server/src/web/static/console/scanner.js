// Reads QR codes from the camera and submits check-ins without a page load, which would stop it.

const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_WIDTH = 640;
const REQUEST_TIMEOUT_MS = 15_000;
/** A voucher that is still in front of the camera after its result is not scanned again. */
const REPEAT_DELAY_MS = 3000;
const TYPED_CODE_STORAGE_KEY = 'sacbe_typed_code';

const form = document.querySelector('#scanner');
const video = form.querySelector('video');
const startButton = form.querySelector('#start-camera');
const networkError = form.querySelector('#network-error');
const frameContext = document
  .createElement('canvas')
  .getContext('2d', { willReadFrequently: true });

let isSubmitting = false;
let lastPayload;
let lastActivityAtMs = 0;

function setSubmitting(value) {
  isSubmitting = value;
  form.querySelector('#pending-status').hidden = !value;
  form.querySelector('.code-entry button').disabled = value;
}

/** The banner moves the code's field down, where the tab bar could cover it. */
function showError(banner) {
  banner.hidden = false;
  form.querySelector('.code-entry').scrollIntoView({ block: 'nearest' });
}

function showResult(dialog) {
  document.querySelector('.scan-result')?.remove();
  dialog.removeAttribute('open');
  document.querySelector('main').append(dialog);
  dialog.showModal();
  navigator.vibrate?.(dialog.classList.contains('success') ? 80 : [200, 100, 200]);
}

async function submitCheckIn(formData) {
  if (isSubmitting) return;
  setSubmitting(true);
  networkError.hidden = true;
  document.querySelector('.scan-result')?.close();
  try {
    const response = await fetch(form.action, {
      method: 'POST',
      body: new URLSearchParams(formData),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const dialog = page.querySelector('.scan-result');
    if (dialog) {
      // An unknown code stays in its field to be corrected.
      if (dialog.dataset.outcome !== 'not_found') form.elements.code.value = '';
      showResult(dialog);
    } else if (response.redirected || response.status === 403) {
      // The session ended or was replaced; a reload leads to sign-in or renews the CSRF token.
      sessionStorage.setItem(TYPED_CODE_STORAGE_KEY, form.elements.code.value);
      location.reload();
    } else {
      throw new Error(`Check-in answered status ${response.status}`);
    }
  } catch {
    showError(networkError);
  } finally {
    setSubmitting(false);
  }
}

function decodeFrame() {
  const { canvas } = frameContext;
  canvas.width = Math.min(video.videoWidth, MAX_FRAME_WIDTH);
  canvas.height = (canvas.width * video.videoHeight) / video.videoWidth;
  frameContext.drawImage(video, 0, 0, canvas.width, canvas.height);
  const { data, width, height } = frameContext.getImageData(0, 0, canvas.width, canvas.height);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

function scanFrame() {
  if (isSubmitting || document.querySelector('.scan-result[open]')) {
    lastActivityAtMs = performance.now();
    return;
  }
  const payload = video.videoWidth > 0 && decodeFrame();
  if (!payload) return;
  const isRepeat =
    payload === lastPayload && performance.now() - lastActivityAtMs < REPEAT_DELAY_MS;
  if (isRepeat) return;
  lastPayload = payload;
  lastActivityAtMs = performance.now();
  const formData = new FormData(form);
  formData.set('code', payload);
  submitCheckIn(formData);
}

async function startCamera() {
  const cameraError = form.querySelector('#camera-error');
  try {
    video.srcObject = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment' },
    });
    await video.play();
  } catch {
    showError(cameraError);
    return;
  }
  cameraError.hidden = true;
  startButton.hidden = true;
  video.hidden = false;
  setInterval(scanFrame, FRAME_INTERVAL_MS);
}

form.elements.code.value ||= sessionStorage.getItem(TYPED_CODE_STORAGE_KEY) ?? '';
sessionStorage.removeItem(TYPED_CODE_STORAGE_KEY);

startButton.addEventListener('click', startCamera);

document.addEventListener('submit', (event) => {
  if (event.target.action !== form.action || event.target.method !== 'post') return;
  event.preventDefault();
  const formData = new FormData(event.target);
  if (formData.get('code').trim() === '') form.elements.code.focus();
  else submitCheckIn(formData);
});

// Keeps the chosen product across a reload.
form.elements.productId.addEventListener('change', (event) => {
  history.replaceState(null, '', `?${new URLSearchParams({ productId: event.target.value })}`);
});
