import { createRequire } from 'node:module';
import type validateRfcModule from 'validate-rfc';
import type { ParseResult } from '../../domain/input.ts';
import { parseRfcFormat } from '../../domain/rfc.ts';
import { fromOptionalParser } from '../../http/field-schemas.ts';

// The package's types declare a default export, but its `module.exports` is the function itself.
const validateRfc: typeof validateRfcModule.default = createRequire(import.meta.url)(
  'validate-rfc',
);

function parseRfc(input: string): ParseResult {
  const result = parseRfcFormat(input);
  if ('errorCode' in result) return result;
  const { isValid } = validateRfc(result.value, { omitVerificationDigit: true });
  return isValid ? result : { errorCode: 'invalid_rfc' };
}

/** Optional wherever it is asked for: absent stays undefined, and null or blank is null. */
export const rfcSchema = fromOptionalParser(
  parseRfc,
  'must be an RFC of 12 or 13 characters that is not generic',
);
