import { mapLocales } from '../../../domain/locale.ts';
import { ApiError, createValidationError } from '../../../errors.ts';
import { parseInput } from '../../../http/parse-input.ts';
import { type NewProduct, newProductSchema } from '../../../modules/catalog/operator-schemas.ts';
import type { FormValues } from '../define-page.ts';
import { readFlag, readLines, readList, readText } from '../form-values.ts';
import { splitList, toCentavos, toDates, toNumber, toSlots } from '../typed-input.ts';
import { MAX_INCLUSION_COUNT } from './product-form.ts';

function readLocalized(form: FormValues, name: string) {
  return mapLocales((locale) => readText(form, `${name}.${locale}`));
}

function readOptionalLocalized(form: FormValues, name: string) {
  const value = readLocalized(form, name);
  return value.es || value.en ? value : null;
}

/** Pairs the lines of both languages; the schema refuses a line without its translation. */
function readLocalizedList(form: FormValues, name: string) {
  const lines = mapLocales((locale) => readLines(form, `${name}.${locale}`));
  const length = Math.max(lines.es.length, lines.en.length);
  return Array.from({ length }, (_, index) => mapLocales((locale) => lines[locale][index]));
}

function readInclusions(form: FormValues) {
  return Array.from({ length: MAX_INCLUSION_COUNT }, (_, rowIndex) => ({
    rowIndex,
    kind: readText(form, `inclusions.${rowIndex}.kind`),
    label: readOptionalLocalized(form, `inclusions.${rowIndex}.label`),
  })).filter(({ label }) => label);
}

function readProduct(form: FormValues) {
  const readNumber = (name: string) => toNumber(readText(form, name));
  const [lat = '', ...longitudeParts] = splitList(
    readText(form, 'coordinates').replace(/[()]/g, ''),
  );
  const commissionType = readText(form, 'commissionType');
  const toCommissionValue = commissionType === 'fixed' ? toCentavos : toNumber;
  return {
    name: readLocalized(form, 'name'),
    description: readLocalized(form, 'description'),
    meetingPoint: readLocalized(form, 'meetingPoint'),
    category: readText(form, 'category'),
    zone: readText(form, 'zone'),
    active: readFlag(form, 'active'),
    lat: toNumber(lat),
    lng: toNumber(longitudeParts.join(' ')),
    priceAdultMxn: toCentavos(readText(form, 'priceAdultMxn')),
    priceChildMxn: toCentavos(readText(form, 'priceChildMxn')),
    commissionType,
    commissionValue: toCommissionValue(readText(form, 'commissionValue')),
    operatingDaysOfWeek: readList(form, 'operatingDaysOfWeek').map(toNumber),
    slots: toSlots(readText(form, 'slots')),
    closedDates: toDates(readText(form, 'closedDates')),
    slotCapacity: readNumber('slotCapacity') ?? null,
    cutoffMinutes: readNumber('cutoffMinutes') ?? 0,
    durationMinutes: readNumber('durationMinutes') ?? null,
    partnerTypes: readList(form, 'partnerTypes'),
    tags: readList(form, 'tags'),
    languages: readList(form, 'languages'),
    minimumAge: readNumber('minimumAge') ?? null,
    maximumChildAge: readNumber('maximumChildAge') ?? null,
    inclusions: readInclusions(form),
    exclusions: readLocalizedList(form, 'exclusions'),
    whatToBring: readLocalizedList(form, 'whatToBring'),
    sellingTips: readLocalizedList(form, 'sellingTips'),
    instructions: readOptionalLocalized(form, 'instructions'),
    cancellationPolicy: readOptionalLocalized(form, 'cancellationPolicy'),
  };
}

/** Throws a 422 whose paths are the names of the form's fields. */
export function parseProductForm(form: FormValues): NewProduct {
  const product = readProduct(form);
  const toFieldName = (path: string) =>
    path
      .replace(/^(lat|lng)$/, 'coordinates')
      // Blank rows were skipped, so an inclusion's index can differ from its row's.
      .replace(/(?<=^inclusions\.)\d+/, (index) =>
        String(product.inclusions[Number(index)]?.rowIndex),
      );
  try {
    return parseInput(newProductSchema, product);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const fieldErrors = (error.extra.fieldErrors ?? []).map((fieldError) => ({
      ...fieldError,
      path: toFieldName(fieldError.path),
      // An empty list of slots or days is a missing value to the person who filled in the form.
      code:
        /^(slots|operatingDaysOfWeek)$/.test(fieldError.path) && fieldError.code === 'too_small'
          ? 'required'
          : fieldError.code,
    }));
    throw createValidationError(...fieldErrors);
  }
}
