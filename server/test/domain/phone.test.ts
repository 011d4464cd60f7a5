import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { describe, expect, it } from 'vitest';
import { createPhoneParser } from '../../src/domain/phone.ts';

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
