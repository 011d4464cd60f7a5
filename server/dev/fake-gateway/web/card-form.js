/* global addEventListener, document, location, parent, ResizeObserver */
const { cardNumber, expiry, securityCode } = document.forms[0].elements;

function groupDigitsWhileTyping(input, groupPattern, separator, maxDigitCount) {
  input.addEventListener('input', () => {
    // Reformatting moves the caret to the end, which would disturb an edit in the middle.
    if (input.selectionStart < input.value.length) return;
    const digits = input.value.replace(/\D/g, '').slice(0, maxDigitCount);
    input.value = digits.match(groupPattern)?.join(separator) ?? '';
  });
}
groupDigitsWhileTyping(cardNumber, /\d{1,4}/g, ' ', 19);
groupDigitsWhileTyping(expiry, /^\d{1,2}|\d+/g, ' / ', 6);

for (const button of document.querySelectorAll('[data-card-number]')) {
  button.addEventListener('click', () => {
    cardNumber.value = button.dataset.cardNumber;
    expiry.value = '12 / 39';
    securityCode.value = '123';
  });
}

// The protocol's optional frame messages: the form reports its height, the page its language.
new ResizeObserver(() => {
  parent.postMessage({ height: document.body.offsetHeight }, '*');
}).observe(document.body);

addEventListener('message', ({ source, data }) => {
  if (source === parent && data.locale && data.locale !== document.documentElement.lang) {
    location.replace(`?lang=${encodeURIComponent(data.locale)}`);
  }
});
