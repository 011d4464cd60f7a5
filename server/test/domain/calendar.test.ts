import { describe, expect, it } from 'vitest';
import { getPayDate, listMonths, toCancunDate, toInstant } from '../../src/domain/calendar.ts';
import { formatDate } from '../../src/domain/date-format.ts';

describe('the calendar', () => {
  it("keeps Cancún's date after midnight UTC", () => {
    expect(toCancunDate('2027-01-12T01:30:00Z')).toBe('2027-01-11');
  });

  it('places a summer slot at UTC−5', () => {
    expect(toInstant('2027-07-01', '22:00').toISOString()).toBe('2027-07-02T03:00:00.000Z');
  });

  it.each([
    ['2027-01-13', '2027-01-22'],
    ['2027-01-17', '2027-01-22'],
    ['2027-01-18', '2027-01-29'],
  ])('pays a check-in of %s on %s', (date, expected) => {
    expect(getPayDate(date)).toBe(expected);
  });

  it('lists months across the end of a year, latest first', () => {
    expect(listMonths('2026-11-30', '2027-01-31')).toEqual(['2027-01', '2026-12', '2026-11']);
  });

  it.each([
    ['es', '15 de enero de 2027'],
    ['en', '15 January 2027'],
  ])('writes a date in %s', (locale, expected) => {
    expect(formatDate('2027-01-15', locale, 'long')).toBe(expected);
  });
});
