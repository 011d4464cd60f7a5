const encodeCursor = (sortKey: unknown[]) =>
  Buffer.from(JSON.stringify(sortKey)).toString('base64url');

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export const MALFORMED_TEXTS = [
  '',
  'a\u0000b',
  'x'.repeat(5000),
  `'"\\%_;<b>`,
  '__proto__',
  '-1',
  '1e400',
  '99999999999999999999',
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  UNKNOWN_ID,
];

/** Well-encoded cursors with the shapes of real ones and values that PostgreSQL would refuse. */
const MALFORMED_CURSORS = [
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  ['2027-02-30', UNKNOWN_ID],
  ['a\u0000b', UNKNOWN_ID],
  ['a\u0000b'],
  [1e300],
  [Number.MAX_SAFE_INTEGER],
  [1e300, UNKNOWN_ID],
  [Number.MAX_SAFE_INTEGER, UNKNOWN_ID],
].map(encodeCursor);

export const MALFORMED_JSON_VALUES: unknown[] = [
  ...MALFORMED_TEXTS,
  // An unpaired surrogate, which jsonb refuses.
  'a\ud800b',
  null,
  true,
  -1,
  1.5,
  2 ** 31,
  1e300,
  {},
  [],
  [null],
  ['a\u0000b'],
  [2 ** 31],
  { es: 'a\u0000b', en: 'a\ud800b' },
];

export function listMalformedTexts(name: string): string[] {
  return name === 'cursor' ? [...MALFORMED_TEXTS, ...MALFORMED_CURSORS] : MALFORMED_TEXTS;
}

/** Fills the `{name}` or `:name` parameters of `path`, and appends the values of `queryNames`. */
export function buildUrl(path: string, values: Record<string, unknown>, queryNames: string[] = []) {
  const filledPath = path.replace(/[{:](\w+)\}?/g, (_match, name: string) => {
    if (values[name] === undefined) throw new Error(`No value for ${name} in ${path}`);
    return encodeURIComponent(String(values[name]));
  });
  const query = queryNames
    .filter((name) => values[name] !== undefined)
    .map((name): [string, string] => [name, String(values[name])]);
  return `${filledPath}?${new URLSearchParams(query)}`;
}

export function listPathNames(path: string): string[] {
  return path.match(/(?<=[{:])\w+/g) ?? [];
}
