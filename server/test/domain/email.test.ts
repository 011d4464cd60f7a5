import { describe, expect, it } from 'vitest';
import { parseEmail } from '../../src/domain/input.ts';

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
