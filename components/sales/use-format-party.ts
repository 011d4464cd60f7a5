import { useTranslation } from 'react-i18next';
import type { Party } from '@domain/commission';
import type { Locale } from '@domain/locale';

/** Returns a formatter for `2 adults, 1 child`, in `locale` or else the app's language. */
export function useFormatParty(locale?: Locale) {
  const { t } = useTranslation(undefined, { lng: locale });
  return ({ adults, children }: Party) =>
    [
      t('common.adults', { count: adults }),
      children > 0 && t('common.children', { count: children }),
    ]
      .filter(Boolean)
      .join(', ');
}
