// Each function converts what a person typed to the API's format. It returns text that it cannot
// read unchanged, so that the operation's schema refuses it.

const CURRENCY_PATTERN = /mxn|mx|pesos?|[$\s]/gi;
const POINT_DECIMAL_PATTERN = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/;
const COMMA_DECIMAL_PATTERN = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/;

/** Reads `$1,500.50`, `1500` or `1.500,50` as centavos. The ambiguous `1.500` is not read. */
export function toCentavos(input: string): number | string | undefined {
  if (input === '') return undefined;
  const text = input.replace(CURRENCY_PATTERN, '');
  const [, pesos, centavos = ''] =
    POINT_DECIMAL_PATTERN.exec(text) ?? COMMA_DECIMAL_PATTERN.exec(text) ?? [];
  if (pesos === undefined) return input;
  return Number(pesos.replace(/\D/g, '') + centavos.padEnd(2, '0'));
}

/** Reads a decimal number, with or without a percent sign. */
export function toNumber(input: string): number | string | undefined {
  if (input === '') return undefined;
  const text = input.replace('−', '-').replace(/\s*%$/, '');
  return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : input;
}

function toSlot(input: string): string {
  const [, hour, minute = '00', period] =
    /^(\d{1,2})(?:[:.](\d\d))?(?:([ap])m|h)?$/.exec(input) ?? [];
  if (hour === undefined || (period && Number(hour) > 12)) return input;
  const hourOfDay = period ? (Number(hour) % 12) + (period === 'p' ? 12 : 0) : Number(hour);
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

export function splitList(input: string): string[] {
  return input.split(/[\s,;]+/).filter(Boolean);
}

/** Reads `9, 9:30, 2 p. m.` as `09:00`, `09:30` and `14:00`. */
export function toSlots(input: string): string[] {
  return splitList(input.toLowerCase().replace(/\s*([ap])\.?\s?m\.?/g, '$1m')).map(toSlot);
}

/** Reads `2027-12-25` and `25/12/2027`. */
export function toDates(input: string): string[] {
  return splitList(input).map((text) => {
    const [, day = '', month = '', year] = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/.exec(text) ?? [];
    return year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text;
  });
}
