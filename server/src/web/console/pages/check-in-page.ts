import { z } from 'zod';
import { normalizeIdentifier } from '../../../domain/text.ts';
import { ApiError } from '../../../errors.ts';
import { idSchema } from '../../../http/field-schemas.ts';
import { checkInSale } from '../../../modules/check-in/check-in-sale.ts';
import { checkInSchema } from '../../../modules/check-in/schemas.ts';
import { getBooking } from '../../../modules/check-in/select-bookings.ts';
import { definePage, type FormValues, type OperatorContext } from '../define-page.ts';
import { readFlag, readText } from '../form-values.ts';
import { parseForm } from '../parse-form.ts';
import type { Block, Field, IconName, Tone, View } from '../view.ts';
import { createProductField, describeBooking } from './booking-parts.ts';

/** Anything longer than a booking code with a typing mistake is a QR payload. */
const MAX_TYPED_CODE_LENGTH = 12;

/** Keyed by the error code of `checkInSale`, apart from `valid`. */
const OUTCOME_STYLES = {
  valid: { tone: 'success', iconName: 'checkmark' },
  already_checked_in: { tone: 'danger', iconName: 'repeat' },
  product_mismatch: { tone: 'warning', iconName: 'swapHorizontal' },
  date_mismatch: { tone: 'warning', iconName: 'calendar' },
  sale_not_paid: { tone: 'danger', iconName: 'card' },
  sale_refunded: { tone: 'danger', iconName: 'close' },
  not_found: { tone: 'danger', iconName: 'help' },
} satisfies Record<string, { tone: Tone; iconName: IconName }>;
type Outcome = keyof typeof OUTCOME_STYLES;

function isOutcome(code: string): code is Outcome {
  return code in OUTCOME_STYLES;
}

async function scanCode(
  { dependencies, operator }: OperatorContext,
  form: FormValues,
): Promise<{ outcome: Outcome; saleId?: string }> {
  const code = readText(form, 'code');
  const isBookingCode = normalizeIdentifier(code).length <= MAX_TYPED_CODE_LENGTH;
  try {
    const input = parseForm(checkInSchema, {
      [isBookingCode ? 'bookingCode' : 'qrPayload']: code,
      productId: readText(form, 'productId'),
      allowDateMismatch: readFlag(form, 'allowDateMismatch'),
    });
    return { outcome: 'valid', saleId: (await checkInSale(dependencies, operator, input)).id };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // A camera can read any QR code, including one that is too long to be a voucher's.
    if (error.code === 'validation_failed') return { outcome: 'not_found' };
    if (!isOutcome(error.code)) throw error;
    return { outcome: error.code, saleId: idSchema.optional().parse(error.extra.details?.saleId) };
  }
}

async function createResultBlock(context: OperatorContext, form: FormValues): Promise<Block> {
  const { dependencies, locale, text, format } = context;
  const { outcome, saleId } = await scanCode(context, form);
  const booking = saleId ? await getBooking(dependencies, saleId, locale) : undefined;
  const { title, message } = text.checkIn.outcomes[outcome];
  const firstScanTime = outcome === 'already_checked_in' && booking?.checkedInAt;
  const overrideFields: Field[] = [
    { name: 'code', control: 'hidden', value: booking?.code },
    { name: 'productId', control: 'hidden', value: readText(form, 'productId') },
    { name: 'allowDateMismatch', control: 'hidden', value: 'true' },
  ];
  return {
    type: 'scan-result',
    outcome,
    ...OUTCOME_STYLES[outcome],
    title,
    message: firstScanTime ? `${message} ${format.instant(firstScanTime)}.` : message,
    details: booking
      ? [...describeBooking(context, booking), [text.sales.notes, booking.notes]]
      : [],
    overrideFields: outcome === 'date_mismatch' ? overrideFields : undefined,
  };
}

async function renderScanner(
  context: OperatorContext,
  productId: string | undefined,
  resultBlock?: Block,
): Promise<View> {
  const { text } = context;
  const productField = await createProductField(context, {
    label: text.checkIn.product,
    blankLabel: text.checkIn.anyProduct,
    value: productId,
  });
  const codeField: Field = {
    name: 'code',
    label: text.checkIn.code,
    attributes: {
      class: 'code-input',
      placeholder: 'XXXX-XXXX',
      autocomplete: 'off',
      autocapitalize: 'characters',
      spellcheck: 'false',
      enterkeyhint: 'go',
    },
  };
  return {
    title: text.sections.checkIn,
    isNarrow: true,
    blocks: [{ type: 'scanner', productField, codeField }, resultBlock],
  };
}

export const checkInPage = definePage({
  path: '/check-in',
  access: 'scanner',
  query: z.object({ productId: idSchema.optional() }),
  render: (context) => renderScanner(context, context.query.productId),
  submit: async (context) => {
    const resultBlock = await createResultBlock(context, context.form);
    return renderScanner(context, readText(context.form, 'productId'), resultBlock);
  },
});
