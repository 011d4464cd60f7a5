import { mapLocales } from '../../../domain/locale.ts';
import { formatMoney } from '../../../domain/money.ts';
import { type NewProduct, newProductSchema } from '../../../modules/catalog/operator-schemas.ts';
import type { FormValues } from '../define-page.ts';
import { readFlag, readLines, readList, readText } from '../form-values.ts';
import { type FormFieldError, parseForm } from '../parse-form.ts';
import { toCentavos, toCoordinates, toDates, toNumber, toSlots } from '../typed-input.ts';
import { MAX_INCLUSION_COUNT } from './product-form.ts';

type TypedProduct = ReturnType<typeof readProduct>;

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
  const commissionType = readText(form, 'commissionType');
  const toCommissionValue = commissionType === 'fixed' ? toCentavos : toNumber;
  return {
    name: readLocalized(form, 'name'),
    description: readLocalized(form, 'description'),
    meetingPoint: readLocalized(form, 'meetingPoint'),
    category: readText(form, 'category'),
    zone: readText(form, 'zone'),
    active: readFlag(form, 'active'),
    ...toCoordinates(readText(form, 'coordinates')),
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

/** The schema counts centavos, and the form shows pesos. */
function toAmountError(error: FormFieldError): FormFieldError {
  if (error.code === 'invalid_integer') return { ...error, code: 'invalid_amount' };
  return typeof error.value === 'number' ? { ...error, value: formatMoney(error.value) } : error;
}

function toTranslationError(error: FormFieldError): FormFieldError {
  return error.code === 'required' ? { ...error, code: 'missing_translation' } : error;
}

/** Restates an error of the schema in terms of the form's fields. */
function toProductFormError(product: TypedProduct, error: FormFieldError): FormFieldError {
  const [name, index, ...remainingPath] = error.path.split('.');
  switch (name) {
    case 'lat':
    case 'lng': {
      const code = error.code === 'required' ? 'required' : 'invalid_coordinates';
      return { ...error, path: 'coordinates', code };
    }
    case 'priceAdultMxn':
    case 'priceChildMxn':
      return toAmountError(error);
    case 'commissionValue':
      if (product.commissionType === 'fixed') return toAmountError(error);
      return error.code === 'required' ? error : { ...error, code: 'invalid_percent' };
    case 'inclusions': {
      // Blank rows were skipped, so an inclusion's index can differ from its row's.
      const rowIndex = product.inclusions[Number(index)]?.rowIndex;
      return toTranslationError({ ...error, path: [name, rowIndex, ...remainingPath].join('.') });
    }
    case 'exclusions':
    case 'whatToBring':
    case 'sellingTips':
    case 'instructions':
    case 'cancellationPolicy':
      return toTranslationError(error);
    default:
      return error;
  }
}

/** Throws a 422 whose paths are the names of the form's fields. */
export function parseProductForm(form: FormValues): NewProduct {
  const product = readProduct(form);
  return parseForm(newProductSchema, product, (error) => toProductFormError(product, error));
}
