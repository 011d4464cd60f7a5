import { addDays, addMilliseconds, HOUR_MS, toCancunDate, toInstant } from '@domain/calendar';

export const MORNING_TIME = '09:00';
const EVENING_TIME = '18:00';

/** Suggested reminder times in ascending order, each later than the one before it. */
export function listFollowUpPresets(arrivalDate: string, now: Date) {
  const today = toCancunDate(now);
  const presets = [
    { name: 'inOneHour', followUpAt: addMilliseconds(now, HOUR_MS) },
    { name: 'thisEvening', followUpAt: toInstant(today, EVENING_TIME) },
    { name: 'tomorrowMorning', followUpAt: toInstant(addDays(today, 1), MORNING_TIME) },
    { name: 'dayBeforeArrival', followUpAt: toInstant(addDays(arrivalDate, -1), MORNING_TIME) },
  ] as const;
  return presets.filter((preset, index) =>
    presets.slice(0, index).every((earlier) => earlier.followUpAt < preset.followUpAt),
  );
}
