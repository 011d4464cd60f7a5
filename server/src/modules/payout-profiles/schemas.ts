import { z } from 'zod';
import { parseClabe } from '../../domain/clabe.ts';
import {
  CFDI_FIELDS,
  MAX_TAX_LEGAL_NAME_LENGTH,
  parsePostalCode,
  parseTaxLegalName,
  parseTaxRegime,
} from '../../domain/tax-data.ts';
import { fromOptionalParser } from '../../http/field-schemas.ts';
import { rfcSchema } from '../identity/rfc-schema.ts';

export const payoutProfileChangesSchema = z.object({
  clabe: fromOptionalParser(
    parseClabe,
    'must be a CLABE of 18 digits with its check digit, not a card number',
  ),
  rfc: rfcSchema,
  taxLegalName: fromOptionalParser(
    parseTaxLegalName,
    `must have 1 to ${MAX_TAX_LEGAL_NAME_LENGTH} characters`,
  ),
  taxRegime: fromOptionalParser(parseTaxRegime, 'must be the code of a SAT regime in force'),
  taxPostalCode: fromOptionalParser(parsePostalCode, 'must be five digits'),
  wantsCfdi: z.boolean().optional(),
});

export const payoutProfileSchema = z
  .object({
    userId: z.string(),
    clabe: z.string().nullable(),
    bankName: z.string().nullable(),
    rfc: z.string().nullable(),
    taxLegalName: z.string().nullable(),
    taxRegime: z.string().nullable(),
    taxPostalCode: z.string().nullable(),
    wantsCfdi: z.boolean(),
    missingCfdiFields: z.array(z.enum(CFDI_FIELDS)),
  })
  .meta({ id: 'PayoutProfile' });
