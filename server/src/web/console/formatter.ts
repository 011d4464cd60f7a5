import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { toCancunDate, toCancunTime } from '../../domain/calendar.ts';
import type { Party } from '../../domain/commission.ts';
import { formatDate } from '../../domain/date-format.ts';
import type { Locale } from '../../domain/locale.ts';
import { consoleText } from '../../i18n/console/console-text.ts';

/** Formats values for one page. A date shows its year only when it differs from `today`'s. */
export function createFormatter(locale: Locale, today: string) {
  const { common } = consoleText[locale];
  const formatShortDate = (date: string) => {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, locale, isCurrentYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
  };
  return {
    date: formatShortDate,
    instant: (instant: Date) =>
      `${formatShortDate(toCancunDate(instant))}, ${toCancunTime(instant)}`,
    departure: ({ date, slot }: { date: string; slot: string }) =>
      `${formatShortDate(date)} · ${slot}`,
    party: ({ adults, children }: Party) =>
      common.adultCount(adults) + (children > 0 ? `, ${common.childCount(children)}` : ''),
    phone: (phone: string) => parsePhoneNumberFromString(phone)?.formatInternational() ?? phone,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
