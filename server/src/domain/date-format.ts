import { getDayOfWeek } from './calendar.ts';
import type { Locale, Localized } from './locale.ts';

// prettier-ignore
const MONTH_NAMES: Localized<string[]> = {
  es: ['enero', 'febrero', 'marzo', 'abril', 'mayo', 'junio', 'julio', 'agosto', 'septiembre', 'octubre', 'noviembre', 'diciembre'],
  en: ['January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October', 'November', 'December'],
};

const WEEKDAY_NAMES: Localized<string[]> = {
  es: ['lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado', 'domingo'],
  en: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
};

/** `dayOfWeek` is 1 for Monday and 7 for Sunday. */
export function getWeekdayName(dayOfWeek: number, locale: Locale): string {
  return WEEKDAY_NAMES[locale][dayOfWeek - 1] ?? '';
}

export type DateStyle =
  | 'weekday' // Wed
  | 'month' // January
  | 'monthYear' // January 2027
  | 'dayMonth' // 13 Jan
  | 'weekdayDayMonth' // Wed 13 Jan
  | 'longWeekdayDayMonth' // Wednesday 13 Jan
  | 'weekdayDayMonthYear' // Wed 13 Jan 2027
  | 'long'; // 13 January 2027

/** Formats a `YYYY-MM-DD` date identically on the server and on every phone. */
export function formatDate(date: string, locale: Locale, style: DateStyle): string {
  const year = date.slice(0, 4);
  const day = Number(date.slice(8, 10));
  const month = MONTH_NAMES[locale][Number(date.slice(5, 7)) - 1] ?? '';
  const weekday = getWeekdayName(getDayOfWeek(date), locale);
  const dayMonth = `${day} ${month.slice(0, 3)}`;
  const separator = locale === 'es' ? ' de ' : ' ';
  return {
    weekday: weekday.slice(0, 3),
    month,
    monthYear: [month, year].join(separator),
    dayMonth,
    weekdayDayMonth: `${weekday.slice(0, 3)} ${dayMonth}`,
    longWeekdayDayMonth: `${weekday} ${dayMonth}`,
    weekdayDayMonthYear: `${weekday.slice(0, 3)} ${dayMonth} ${year}`,
    long: [day, month, year].join(separator),
  }[style];
}
