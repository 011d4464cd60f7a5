import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js';
import { describe, expect, it } from 'vitest';
import { createPhoneInputParser } from '../../src/domain/phone-input.ts';

const parsePhoneInput = createPhoneInputParser({
  getCountryCallingCode,
  parsePhoneNumberFromString,
});

describe('a number that starts with 011', () => {
  it.each([
    ['BR', '011 98355 4824', '+5511983554824'],
    ['AR', '(011) 4368-1140', '+541143681140'],
    ['MY', '011-2780 7519', '+601127807519'],
  ] as const)('is national when it is valid in the selected country %s', (country, text, value) => {
    expect(parsePhoneInput({ country, text })).toEqual({ value });
  });

  it.each(['US', 'MX', 'BR', null] as const)(
    'is international when it is not valid in the selected country %s',
    (country) => {
      expect(parsePhoneInput({ country, text: '011 44 7400 654321' })).toEqual({
        value: '+447400654321',
      });
    },
  );
});
