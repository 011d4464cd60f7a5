export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\d{3}[ -]?\d{3}/;

/**
 * The digits to keep when the input changes from `previousCode` to `text`. A paste can be any part
 * of the mail, and its code replaces the digits typed so far.
 */
export function readCode(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = addedText.match(WHOLE_CODE_PATTERN)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
