import { parsePhoneInput, toPhoneInput } from '@/utils/phone';

describe('the phone field', () => {
  it.each([
    ['MX', '01 984 765 4321', '+529847654321'],
    ['MX', '52 984 765 4321', '+529847654321'],
    ['MX', '+1 646 555 0188', '+16465550188'],
    ['US', '1 (646) 555-0188', '+16465550188'],
    ['GB', '07400 654321', '+447400654321'],
    ['AR', '011 15 4321 9876', '+5491143219876'],
  ])('reads country %s with %j as %s', (country, text, expected) => {
    expect(parsePhoneInput({ country, text })).toEqual({ value: expected });
  });

  it('moves the country of a pasted number to the selector', () => {
    expect(toPhoneInput('\u202a+44 7400 654321\u202c', 'MX')).toEqual({
      country: 'GB',
      text: '7400 654321',
    });
  });

  it('keeps the selected country for a national number that starts with 011', () => {
    expect(toPhoneInput('011 98355 4824', 'BR')).toEqual({ country: 'BR', text: '011 98355 4824' });
  });

  it.each(['+5491143219876', '+390212345678', '+16465550188'])(
    'keeps the prefilled number %s',
    (phone) => {
      expect(parsePhoneInput(toPhoneInput(phone))).toEqual({ value: phone });
    },
  );
});
