import { getClabeLastDigits } from '../../domain/clabe.ts';
import { getBankName } from '../payout-profiles/clabe.ts';

/** Enough to recognize an account, and safe to cache on a phone. */
export function maskAccount(clabe: string) {
  return { bankName: getBankName(clabe), lastDigits: getClabeLastDigits(clabe) };
}
