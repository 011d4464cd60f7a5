import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import {
  allowBlank,
  createLineParser,
  createMultilineParser,
  MAX_SEARCH_LENGTH,
  parseEmail,
  parseName,
  type Parser,
} from '../domain/input.ts';
import { LOCALES } from '../domain/locale.ts';
import { createPhoneParser } from '../domain/phone.ts';

/** A string field whose rules are a domain parser. `requirement` becomes the error message. */
export function fromParser<Value>(parse: Parser<Value>, requirement: string) {
  return z
    .string()
    .transform((input, context) => {
      const result = parse(input);
      if ('value' in result) return result.value;
      context.addIssue({
        code: 'custom',
        message: requirement,
        params: { code: result.errorCode },
      });
      return z.NEVER;
    })
    .meta({ description: requirement });
}

/** Like `fromParser`; an absent field stays undefined, and a null or blank one is null. */
export function fromOptionalParser<Value>(parse: Parser<Value>, requirement: string) {
  return fromParser(allowBlank(parse), requirement).nullish();
}

export function createLineSchema(maxLength: number) {
  return fromParser(createLineParser(maxLength), `must have 1 to ${maxLength} characters`);
}

export function createMultilineSchema(maxLength: number) {
  return fromParser(createMultilineParser(maxLength), `must have 1 to ${maxLength} characters`);
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const localeSchema = z.enum(LOCALES);
export const dateSchema = z.iso.date().regex(/^(19|20)/, 'year must be from 1900 to 2099');
export const slotSchema = z.iso.time({ precision: -1 });
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .regex(/^20/, 'year must be from 2000 to 2099')
  .transform((text) => new Date(text));
export const nameSchema = fromParser(parseName, 'must have 1 to 120 characters');
export const emailSchema = fromParser(parseEmail, 'must be an email address');
export const phoneSchema = fromParser(
  createPhoneParser(parsePhoneNumberFromString),
  'must be a phone number with a country code',
);
export const searchQuerySchema = z.string().max(MAX_SEARCH_LENGTH).optional();
