import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { describe, expect, it } from 'vitest';
import { getPayDate, toCancunDate, toInstant } from '../../src/domain/calendar.ts';
import { formatDate } from '../../src/domain/date-format.ts';
import { parseEmail } from '../../src/domain/input.ts';
import { formatCustomerMoney, formatMoney } from '../../src/domain/money.ts';
import { createPhoneParser } from '../../src/domain/phone.ts';

describe('money', () => {
  it.each([
    [150_000, '$1,500'],
    [42_750, '$427.50'],
    [5, '$0.05'],
    [-123_456_789, '−$1,234,567.89'],
  ])('formats %i centavos as %s', (amountMxn, expected) => {
    expect(formatMoney(amountMxn)).toBe(expected);
  });

  it('marks the currency for customers', () => {
    expect(formatCustomerMoney(150_000)).toBe('MX$1,500');
  });
});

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

  it.each([
    ['es', '15 de enero de 2027'],
    ['en', '15 January 2027'],
  ])('writes a date in %s', (locale, expected) => {
    expect(formatDate('2027-01-15', locale, 'long')).toBe(expected);
  });
});

describe('phone numbers', () => {
  const parsePhone = createPhoneParser(parsePhoneNumberFromString);

  it.each([
    ['+52 (984) 765.4321', '+529847654321'],
    ['+5219847654321', '+529847654321'],
    ['+52 045 984 765 4321', '+529847654321'],
    ['0052 984 765 4321', '+529847654321'],
    ['011 52 1 984 765 4321', '+529847654321'],
    ['tel:+529847654321', '+529847654321'],
    ['\u202d+1 (646) 555\u20110188\u202c', '+16465550188'],
    ['\u2066+52 984\u200b765 4321\u2069', '+529847654321'],
    ['+54 011 15 4321 9876', '+5491143219876'],
    ['+44 (0)7400 654321', '+447400654321'],
  ])('reads %j as %s', (input, expected) => {
    expect(parsePhone(input)).toEqual({ value: expected });
  });

  it.each([
    ['(646) 555-0188', 'missing_country_code'],
    ['044 984 765 4321', 'missing_country_code'],
    ['5219847654321', 'missing_country_code'],
    ['+52 984 765 432', 'invalid_phone'],
    ['+52 +52 984 765 4321', 'invalid_phone'],
    ['+999 987654321', 'invalid_phone'],
    [' ', 'required'],
  ])('refuses %j with %s', (input, errorCode) => {
    expect(parsePhone(input)).toEqual({ errorCode });
  });
});

describe('email addresses', () => {
  it.each([' Emily@Example.com ', 'mailto:emily@example.com', 'Emily Carter <emily@example.com>'])(
    'reads %j',
    (input) => {
      expect(parseEmail(input)).toEqual({ value: 'emily@example.com' });
    },
  );

  it.each([
    'emily@example',
    'a@example.com, b@example.com',
    'emily@example.com\nBcc: b@example.com',
  ])('refuses %j', (input) => {
    expect(parseEmail(input)).toEqual({ errorCode: 'invalid_email' });
  });
});
