import { normalizeLine, normalizeMultilineText } from './text.ts';

/** The app's forms and the server's schemas share parsers. The app translates `errorCode`. */
export type ParseResult<Value = string> = { value: Value } | { errorCode: string };
export type Parser<Value = string> = (input: string) => ParseResult<Value>;

export const MAX_NAME_LENGTH = 120;
const MAX_EMAIL_LENGTH = 254;
export const MAX_SEARCH_LENGTH = 100;

const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z]{2,}$/;

function checkLength(value: string, maxLength: number): ParseResult {
  if (value === '') return { errorCode: 'required' };
  return value.length > maxLength ? { errorCode: 'too_long' } : { value };
}

export function createLineParser(maxLength: number): Parser {
  return (input) => checkLength(normalizeLine(input), maxLength);
}

export function createMultilineParser(maxLength: number): Parser {
  return (input) => checkLength(normalizeMultilineText(input), maxLength);
}

/** Wraps `parse` so that blank input is `null` instead of an error. */
export function allowBlank<Value>(parse: Parser<Value>): Parser<Value | null> {
  return (input) => (normalizeLine(input) === '' ? { value: null } : parse(input));
}

export const parseName = createLineParser(MAX_NAME_LENGTH);

/** Accepts a bare address, a `mailto:` link and `Name <address>`. */
export function parseEmail(input: string): ParseResult {
  const result = checkLength(normalizeLine(input).toLowerCase(), MAX_EMAIL_LENGTH);
  if ('errorCode' in result) return result;
  const address = result.value.replace(/^[^<]*<(.+)>$/, '$1').replace(/^mailto:/, '');
  return EMAIL_PATTERN.test(address) ? { value: address } : { errorCode: 'invalid_email' };
}
