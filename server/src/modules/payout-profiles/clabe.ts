import { clabe as clabeValidator } from 'clabe-validator';
import { BANK_CODE_LENGTH } from '../../domain/clabe.ts';

/** Banks that their customers know by a brand, not by the legal name that clabe-validator lists. */
const BRAND_NAMES: Record<string, string> = {
  '002': 'Banamex',
  '012': 'BBVA',
  '014': 'Santander',
  '019': 'Banjercito',
  '021': 'HSBC',
  '030': 'BanBajío',
  '036': 'Inbursa',
  '044': 'Scotiabank',
  '058': 'Banregio',
  '072': 'Banorte',
  '166': 'Banco del Bienestar',
  '638': 'Nu',
  '646': 'STP',
  '661': 'Klar',
  '722': 'Mercado Pago',
};

/** `clabe` may be only its three-digit bank code. Returns null for a code that is not listed. */
export function getBankName(clabe: string): string | null {
  const bankCode = clabe.slice(0, BANK_CODE_LENGTH);
  return BRAND_NAMES[bankCode] ?? clabeValidator.banksMap[Number(bankCode)]?.name ?? null;
}
