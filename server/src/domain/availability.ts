import {
  addDays,
  countDaysBetween,
  getDayOfWeek,
  MINUTE_MS,
  toCancunDate,
  toInstant,
} from './calendar.ts';

export const MAX_BOOKING_DAYS = 180;

export interface Schedule {
  slots: readonly string[];
  /** Monday is 1 and Sunday is 7. */
  operatingDaysOfWeek: readonly number[];
  closedDates: readonly string[];
  cutoffMinutes: number;
}

export interface Departure {
  date: string;
  slot: string;
}

export type ScheduleViolation =
  'date_past' | 'date_too_far' | 'date_closed' | 'slot_unknown' | 'cutoff_passed';

/** The first and the last date, inclusive, that a sale created at `now` may have. */
export function getBookingWindow(now: Date): { from: string; to: string } {
  const today = toCancunDate(now);
  return { from: today, to: addDays(today, MAX_BOOKING_DAYS) };
}

function isOperatingDate(schedule: Schedule, date: string): boolean {
  return (
    schedule.operatingDaysOfWeek.includes(getDayOfWeek(date)) &&
    !schedule.closedDates.includes(date)
  );
}

function isBeforeCutoff(schedule: Schedule, { date, slot }: Departure, now: Date): boolean {
  return now.getTime() < toInstant(date, slot).getTime() - schedule.cutoffMinutes * MINUTE_MS;
}

/** Why `schedule` forbids a sale of `departure` at `now`. Capacity and closed slots are not checked. */
export function findScheduleViolation(
  schedule: Schedule,
  departure: Departure,
  now: Date,
): ScheduleViolation | undefined {
  const { from, to } = getBookingWindow(now);
  if (departure.date < from) return 'date_past';
  if (departure.date > to) return 'date_too_far';
  if (!isOperatingDate(schedule, departure.date)) return 'date_closed';
  if (!schedule.slots.includes(departure.slot)) return 'slot_unknown';
  return isBeforeCutoff(schedule, departure, now) ? undefined : 'cutoff_passed';
}

/** The dates from `from` to `to`, inclusive, that lie in the booking window. */
export function listBookableDates(range: { from?: string; to?: string }, now: Date): string[] {
  const window = getBookingWindow(now);
  const from = range.from && range.from > window.from ? range.from : window.from;
  const to = range.to && range.to < window.to ? range.to : window.to;
  const dateCount = Math.max(0, countDaysBetween(from, to) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDays(from, index));
}

/** The departures on `dates` that the operating days, closed dates and cut-off allow. */
export function listScheduledDepartures(
  schedule: Schedule,
  dates: readonly string[],
  now: Date,
): Departure[] {
  return dates
    .filter((date) => isOperatingDate(schedule, date))
    .flatMap((date) => {
      const departures = schedule.slots.map((slot) => ({ date, slot }));
      // One check of midnight spares parsing the time of each slot on most dates.
      if (isBeforeCutoff(schedule, { date, slot: '00:00' }, now)) return departures;
      return departures.filter((departure) => isBeforeCutoff(schedule, departure, now));
    });
}

/** `remainingSeatCount` is null when the capacity is unlimited. */
export function hasSeatsFor(remainingSeatCount: number | null, seatCount: number): boolean {
  return remainingSeatCount === null || remainingSeatCount >= seatCount;
}

export function isAdultsOnly(product: { tags: readonly string[] }): boolean {
  return product.tags.includes('adults_only');
}
