// A date is a `YYYY-MM-DD` string and a time an `HH:mm` string, both in Cancún (UTC−5 all year).

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CANCUN_OFFSET_MS = -5 * HOUR_MS;

function toCancunIsoString(instant: Date | string): string {
  return new Date(new Date(instant).getTime() + CANCUN_OFFSET_MS).toISOString();
}

export function toCancunDate(instant: Date | string): string {
  return toCancunIsoString(instant).slice(0, 10);
}

export function toCancunTime(instant: Date | string): string {
  return toCancunIsoString(instant).slice(11, 16);
}

/** The instant at which Cancún's clocks show `date` and `time`. */
export function toInstant(date: string, time = '00:00'): Date {
  return new Date(Date.parse(`${date}T${time}:00Z`) - CANCUN_OFFSET_MS);
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

export function addDays(date: string, dayCount: number): string {
  return toCancunDate(addMilliseconds(toInstant(date), dayCount * DAY_MS));
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** The ISO day of the week: Monday is 1 and Sunday is 7. */
export function getDayOfWeek(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getDayOfWeek(date));
}

/** The Friday on which commissions earned in the week of `date` are paid. */
export function getPayDate(date: string): string {
  return addDays(getWeekStart(date), 11);
}

/** `month` is `YYYY-MM`. */
export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** The `YYYY-MM` months from that of `lastDate` back to that of `firstDate`. */
export function listMonths(firstDate: string, lastDate: string): string[] {
  const months = [];
  for (
    let month = lastDate.slice(0, 7);
    month >= firstDate.slice(0, 7);
    month = addMonths(month, -1)
  ) {
    months.push(month);
  }
  return months;
}
