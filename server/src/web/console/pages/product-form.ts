import { getWeekdayName } from '../../../domain/date-format.ts';
import { LOCALES, type Localized } from '../../../domain/locale.ts';
import { formatMoney } from '../../../domain/money.ts';
import { capitalizeText } from '../../../domain/text.ts';
import { getCatalog } from '../../../modules/catalog/catalog-cache.ts';
import type { ProductDetails } from '../../../modules/catalog/product-views.ts';
import { createOptions } from '../blocks.ts';
import type { BaseContext } from '../define-page.ts';
import type { Field, FormBlock } from '../view.ts';

type Product = Partial<ProductDetails>;
type FieldName = keyof BaseContext['text']['products']['fields'];

export const MAX_INCLUSION_COUNT = 12;
const BLANK_INCLUSION_ROW_COUNT = 3;
const DAYS_OF_WEEK = [1, 2, 3, 4, 5, 6, 7];
const COMMON_LANGUAGES = ['es', 'en', 'fr', 'de', 'it', 'pt'];

const NUMBER_OPTIONS = { columnSpan: 2, attributes: { inputmode: 'numeric' } } as const;
const AMOUNT_OPTIONS = { columnSpan: 3, attributes: { inputmode: 'decimal' } } as const;

function createField({ text }: BaseContext, name: FieldName, options: Partial<Field>): Field {
  return { name, ...text.products.fields[name], ...options };
}

/** One field per language, side by side. A list shows one item per line. */
function createLocalizedFields(
  context: BaseContext,
  name: FieldName,
  value: Localized | Localized[] | null | undefined,
  options: Partial<Field> = {},
): Field[] {
  const field = createField(context, name, { columnSpan: 3, ...options });
  return LOCALES.map((locale) => ({
    ...field,
    name: `${name}.${locale}`,
    label: `${field.label} · ${context.text.common.languages[locale]}`,
    value: [value ?? []]
      .flat()
      .map((item) => item[locale])
      .join('\n'),
    attributes: { lang: locale },
  }));
}

function createBasicFields(context: BaseContext, product: Product, zones: string[]): Field[] {
  const { products } = context.text;
  return [
    ...createLocalizedFields(context, 'name', product.name),
    ...createLocalizedFields(context, 'description', product.description, { control: 'textarea' }),
    createField(context, 'category', {
      control: 'select',
      value: product.category,
      options: createOptions(products.categories),
      columnSpan: 2,
    }),
    createField(context, 'zone', { value: product.zone, suggestions: zones, columnSpan: 2 }),
    createField(context, 'active', {
      control: 'select',
      value: String(product.active ?? true),
      options: createOptions({ true: products.states.active, false: products.states.inactive }),
      columnSpan: 2,
    }),
    ...createLocalizedFields(context, 'meetingPoint', product.meetingPoint),
    createField(context, 'coordinates', {
      value: product.id && `${product.lat}, ${product.lng}`,
      columnSpan: 3,
    }),
  ];
}

function createPriceFields(context: BaseContext, product: Product): Field[] {
  const formatAmount = (amountMxn?: number) =>
    amountMxn === undefined ? '' : formatMoney(amountMxn);
  const { commissionType, commissionValue } = product;
  return [
    createField(context, 'priceAdultMxn', {
      ...AMOUNT_OPTIONS,
      value: formatAmount(product.priceAdultMxn),
    }),
    createField(context, 'priceChildMxn', {
      ...AMOUNT_OPTIONS,
      value: formatAmount(product.priceChildMxn),
    }),
    createField(context, 'commissionType', {
      control: 'select',
      value: commissionType,
      options: createOptions(context.text.products.commissionTypes),
      columnSpan: 3,
    }),
    createField(context, 'commissionValue', {
      ...AMOUNT_OPTIONS,
      value: commissionType === 'fixed' ? formatAmount(commissionValue) : commissionValue,
    }),
  ];
}

const toDayFirstDate = (date: string) => date.split('-').reverse().join('/');

function createScheduleFields(context: BaseContext, product: Product): Field[] {
  const numberOptions = { ...NUMBER_OPTIONS, isOptional: true };
  return [
    createField(context, 'operatingDaysOfWeek', {
      control: 'checkboxes',
      value: product.operatingDaysOfWeek ?? DAYS_OF_WEEK,
      options: DAYS_OF_WEEK.map((day) => ({
        value: String(day),
        label: capitalizeText(getWeekdayName(day, context.locale)).slice(0, 3),
      })),
    }),
    createField(context, 'slots', { value: product.slots?.join(', '), columnSpan: 3 }),
    createField(context, 'closedDates', {
      control: 'textarea',
      value: product.closedDates?.map(toDayFirstDate).join(', '),
      columnSpan: 3,
      isOptional: true,
    }),
    createField(context, 'slotCapacity', { ...numberOptions, value: product.slotCapacity }),
    createField(context, 'cutoffMinutes', { ...numberOptions, value: product.cutoffMinutes }),
    createField(context, 'durationMinutes', { ...numberOptions, value: product.durationMinutes }),
  ];
}

function createAudienceFields(context: BaseContext, product: Product): Field[] {
  const { text, locale } = context;
  const languageNames = new Intl.DisplayNames(locale, { type: 'language' });
  const languages = [...new Set([...COMMON_LANGUAGES, ...(product.languages ?? [])])];
  const ageOptions = { ...NUMBER_OPTIONS, columnSpan: 3, isOptional: true } as const;
  return [
    createField(context, 'partnerTypes', {
      control: 'checkboxes',
      value: product.partnerTypes,
      options: createOptions(text.partners.types),
    }),
    createField(context, 'tags', {
      control: 'checkboxes',
      value: product.tags,
      options: createOptions(text.products.tags),
    }),
    createField(context, 'languages', {
      control: 'checkboxes',
      value: product.languages,
      options: languages.map((value) => ({
        value,
        label: capitalizeText(languageNames.of(value) ?? value),
      })),
    }),
    createField(context, 'minimumAge', { ...ageOptions, value: product.minimumAge }),
    createField(context, 'maximumChildAge', { ...ageOptions, value: product.maximumChildAge }),
  ];
}

function createInclusionFields({ text }: BaseContext, { inclusions = [] }: Product): Field[] {
  const { products, common } = text;
  const rowCount = Math.min(MAX_INCLUSION_COUNT, inclusions.length + BLANK_INCLUSION_ROW_COUNT);
  return Array.from({ length: rowCount }, (_, index): Field[] => [
    {
      name: `inclusions.${index}.kind`,
      control: 'select',
      label: products.inclusionKind(index + 1),
      value: inclusions[index]?.kind ?? 'other',
      options: createOptions(products.inclusionKinds),
      columnSpan: 2,
    },
    ...LOCALES.map((locale): Field => ({
      name: `inclusions.${index}.label.${locale}`,
      label: common.languages[locale],
      value: inclusions[index]?.label[locale],
      columnSpan: 2,
    })),
  ]).flat();
}

export async function createProductForm(
  context: BaseContext,
  product: Product,
  submitLabel: string,
): Promise<FormBlock> {
  const { zones } = await getCatalog(context.dependencies);
  const { groups } = context.text.products;
  const detailFields = (
    ['exclusions', 'whatToBring', 'sellingTips', 'instructions', 'cancellationPolicy'] as const
  ).flatMap((name) =>
    createLocalizedFields(context, name, product[name], { control: 'textarea', isOptional: true }),
  );
  return {
    type: 'form',
    groups: [
      { title: groups.basics, fields: createBasicFields(context, product, zones) },
      { title: groups.price, fields: createPriceFields(context, product) },
      { title: groups.schedule, fields: createScheduleFields(context, product) },
      { title: groups.audience, fields: createAudienceFields(context, product) },
      { title: groups.inclusions, fields: createInclusionFields(context, product) },
      { title: groups.details, fields: detailFields },
    ],
    submitLabel,
    cancelUrl: '/console/products',
  };
}
