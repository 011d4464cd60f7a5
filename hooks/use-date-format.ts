import type { ParseKeys } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, MINUTE_MS, toCancunDate, toCancunTime } from '@domain/calendar';
import { type DateStyle, formatDate } from '@domain/date-format';
import { capitalizeText } from '@domain/text';
import { useLocale } from './use-locale';

const RELATIVE_DAY_KEYS = new Map<number, ParseKeys>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);

/** Formatters in the app's language and in Cancún time. */
export function useDateFormat() {
  const { t } = useTranslation();
  const locale = useLocale();
  return useMemo(() => {
    /** `Today`, `Yesterday`, `Tomorrow`, or the capitalized date in `style`. */
    const formatDay = (date: string, style: DateStyle = 'weekdayDayMonth') => {
      const key = RELATIVE_DAY_KEYS.get(countDaysBetween(toCancunDate(new Date()), date));
      return key ? t(key) : capitalizeText(formatDate(date, locale, style));
    };
    /** `Today 09:41` or `13 Jan 09:41`. */
    const formatInstant = (instant: Date | string) =>
      `${formatDay(toCancunDate(instant), 'dayMonth')} ${toCancunTime(instant)}`;
    return {
      formatDay,
      formatDate: (date: string, style: DateStyle = 'weekdayDayMonth') =>
        formatDate(date, locale, style),
      formatInstant,
      /** `formatInstant` for the middle of a sentence: `today 09:41`. */
      formatInlineInstant: (instant: Date | string) =>
        formatInstant(instant).replace(/^./, (letter) => letter.toLowerCase()),
      /** The largest whole unit: `12 min`, `2 h` or `3 d`. */
      formatElapsed(instant: Date | string, now: Date) {
        const minuteCount = Math.max(
          1,
          Math.floor((now.getTime() - new Date(instant).getTime()) / MINUTE_MS),
        );
        if (minuteCount < 60) return `${minuteCount} min`;
        return minuteCount < 24 * 60
          ? `${Math.floor(minuteCount / 60)} h`
          : `${Math.floor(minuteCount / (24 * 60))} d`;
      },
    };
  }, [locale, t]);
}
