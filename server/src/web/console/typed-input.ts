// Each function converts what a person typed to the API's format. It returns text that it cannot
// read unchanged, so that the operation's schema refuses it and the error can quote it.

import { normalizeLine } from '../../domain/text.ts';
import { dateSchema, slotSchema } from '../../http/field-schemas.ts';

const CURRENCY_PREFIX_PATTERN = /^(mxn?)? ?\$? ?/i;
const CURRENCY_SUFFIX_PATTERN = / ?\$? ?(mxn|m\.? ?n\.?|pesos?)?$/i;
const POINT_DECIMAL_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d{1,2}))?$/;
const COMMA_DECIMAL_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/;
const NUMBER_PATTERN = /^-?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;
const COORDINATES_PATTERN = /^\(?(-?[\d.]+)°? ?([ns])?[,; ] ?(-?[\d.]+)°? ?([ewo])?\)?$/i;
const TIME_PATTERN = /^(\d{1,2})(?:[:.](\d\d)(?::00)?)?(am|pm|h)?$/;
const DAY_FIRST_DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-](?:20)?(\d\d)$/;
const YEAR_FIRST_DATE_PATTERN = /^20(\d\d)[/.-](\d{1,2})[/.-](\d{1,2})$/;
const LIST_SEPARATOR_PATTERN = /[,;\n\t]| (?:y|and) /i;

const normalizeNumberText = (input: string) => normalizeLine(input).replace(/[−–]/g, '-');
const padNumber = (value: string | number) => String(value).padStart(2, '0');

/** Reads `$1,500.50`, `1500 MXN` or `1.500,50` as centavos. The ambiguous `1.500` is not read. */
export function toCentavos(input: string): number | string | undefined {
  if (input === '') return undefined;
  const text = normalizeLine(input)
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(CURRENCY_SUFFIX_PATTERN, '');
  const [, pesos, centavos = ''] =
    POINT_DECIMAL_PATTERN.exec(text) ?? COMMA_DECIMAL_PATTERN.exec(text) ?? [];
  if (pesos === undefined) return input;
  return Number(pesos.replace(/\D/g, '') + centavos.padEnd(2, '0'));
}

/** Reads `12`, `12 %` or `1,440`. */
export function toNumber(input: string): number | string | undefined {
  if (input === '') return undefined;
  const text = normalizeNumberText(input).replace(/ ?%$/, '');
  return NUMBER_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : input;
}

/** Reads `21.1441, -86.7874` or `21.1441° N, 86.7874° W`; Spanish maps write `O` for west. */
export function toCoordinates(input: string): { lat: number | string; lng: number | string } {
  const [, lat, northOrSouth = '', lng, eastOrWest = ''] =
    COORDINATES_PATTERN.exec(normalizeNumberText(input)) ?? [];
  if (!lat || !lng) return { lat: input, lng: input };
  const toDegrees = (text: string, hemisphere: string) =>
    /[swo]/i.test(hemisphere) ? -Math.abs(Number(text)) : Number(text);
  return { lat: toDegrees(lat, northOrSouth), lng: toDegrees(lng, eastOrWest) };
}

function parseSlot(word: string): string | undefined {
  const [, hour, minute = '00', suffix] = TIME_PATTERN.exec(word) ?? [];
  const isTwelveHourTime = suffix === 'am' || suffix === 'pm';
  if (hour === undefined || (isTwelveHourTime && Number(hour) > 12)) return undefined;
  const hourOfDay = isTwelveHourTime ? (Number(hour) % 12) + (suffix === 'pm' ? 12 : 0) : hour;
  return slotSchema.safeParse(`${padNumber(hourOfDay)}:${minute}`).data;
}

function parseDate(word: string): string | undefined {
  const [year, month, day] =
    YEAR_FIRST_DATE_PATTERN.exec(word)?.slice(1) ??
    DAY_FIRST_DATE_PATTERN.exec(word)?.slice(1).reverse() ??
    [];
  if (!year || !month || !day) return undefined;
  return dateSchema.safeParse(`20${year}-${padNumber(month)}-${padNumber(day)}`).data;
}

/** Spaces separate an item's words only if all are readable, so `25 de diciembre` stays whole. */
function parseList(input: string, parseWords: (item: string) => (string | undefined)[]): string[] {
  const items = input.split(LIST_SEPARATOR_PATTERN).map(normalizeLine).filter(Boolean);
  return items.flatMap((item) => {
    const values = parseWords(item);
    return values.every((value) => value !== undefined) ? values : [item];
  });
}

/** Reads `9, 9:30 hrs, 2 p. m.` as `09:00`, `09:30` and `14:00`. */
export function toSlots(input: string): string[] {
  return parseList(input, (item) =>
    item
      .toLowerCase()
      .replace(/ ?([ap])\.? ?m\.?/g, '$1m')
      .replace(/ ?h(oras?|rs?|s)?\.?/g, 'h')
      .split(' ')
      .map(parseSlot),
  );
}

/** Reads `2027-12-25`, `25/12/2027` and `25/12/27`. */
export function toDates(input: string): string[] {
  return parseList(input, (item) => item.split(' ').map(parseDate));
}
