import type { TFunction } from 'i18next';
import type { MaskedAccount } from '@/store/api/wallet';

/** `BBVA ···· 7719`, with spaces that do not break the digits from their dots. */
export function formatAccount({ bankName, lastDigits }: MaskedAccount, t: TFunction): string {
  return `${bankName ?? t('wallet.accountFallback')} ····\u00a0${lastDigits}`;
}
