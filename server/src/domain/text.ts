// Bidirectional marks, zero-width spaces and control characters arrive with pasted text.
// U+200D stays because it joins emoji; lone surrogates go because PostgreSQL rejects them.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ud800-\udfff]/gu;

/** Removes invisible characters and outer whitespace; keeps line breaks. */
export function normalizeMultilineText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Like `normalizeMultilineText`, and collapses each run of whitespace to one space. */
export function normalizeLine(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Upper-cases a code and removes the spaces, dots and dashes that people group it with. */
export function normalizeIdentifier(text: string): string {
  return normalizeLine(text)
    .replace(/[\s.\-\u2010-\u2015]/g, '')
    .toUpperCase();
}

/** Lower-cases and removes accents, so that `catamaran` matches `Catamarán`. */
export function normalizeSearchText(text: string): string {
  return normalizeLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** `text` comes from `normalizeSearchText`, and `terms` from `splitSearchTerms`. */
export function containsTerms(text: string, terms: readonly string[]): boolean {
  return terms.every((term) => text.includes(term));
}

export function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? fullName;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `K7M4Q9XT` is shown as `K7M4-Q9XT`. */
export function formatBookingCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
