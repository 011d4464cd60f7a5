import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { z } from 'zod';
import { parseEmail } from '../../domain/input.ts';
import { MAX_LEAD_PARTY_SIZE } from '../../domain/lead.ts';
import { getInquiryWindow } from '../../domain/partner-page.ts';
import { createPhoneInputParser } from '../../domain/phone-input.ts';
import {
  dateSchema,
  fromOptionalParser,
  fromParser,
  nameSchema,
} from '../../http/field-schemas.ts';
import { parseInput } from '../../http/parse-input.ts';
import type { ProductDetails } from '../catalog/product-views.ts';

const textSchema = z.string().catch('');

/** The form as it was typed. A missing or repeated field reads as empty. */
export const inquiryFormSchema = z.object({
  productId: textSchema,
  name: textSchema,
  country: textSchema,
  phone: textSchema,
  email: textSchema,
  date: textSchema,
  partySize: textSchema,
  consent: textSchema,
});
export type InquiryForm = z.output<typeof inquiryFormSchema>;

const parsePhoneInput = createPhoneInputParser({
  getCountryCallingCode,
  parsePhoneNumberFromString,
});

/** Throws a 422 that lists every invalid field. An empty `productId` asks for advice. */
export function parseInquiry(
  form: InquiryForm,
  activeProductsById: Map<string, ProductDetails>,
  now: Date,
) {
  const country = isSupportedCountry(form.country) ? form.country : null;
  const { from, to } = getInquiryWindow(now);
  const schema = z.object({
    productId: z
      .string()
      .refine((id) => id === '' || activeProductsById.has(id), 'must be an active product'),
    name: nameSchema,
    phone: fromParser((text) => parsePhoneInput({ country, text }), 'must be a phone number'),
    email: fromOptionalParser(parseEmail, 'must be an email address'),
    date: dateSchema.refine((date) => date >= from && date <= to, `must be from ${from} to ${to}`),
    partySize: z.coerce.number().int().min(1).max(MAX_LEAD_PARTY_SIZE),
    consent: z.literal('on'),
  });
  const { productId, name, phone, email, date, partySize } = parseInput(schema, form);
  const product = activeProductsById.get(productId);
  return { product, name, phone, email, arrivalDate: date, partySize };
}
