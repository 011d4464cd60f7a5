import type { Party } from '@domain/commission';
import { i18n } from '@/i18n';

/** `2 adults` or `2 adults, 1 child`. */
export function formatParty({ adults, children }: Party): string {
  const adultsText = i18n.t('common.adults', { count: adults });
  return children > 0
    ? `${adultsText}, ${i18n.t('common.children', { count: children })}`
    : adultsText;
}
