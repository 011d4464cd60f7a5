import { describe, expect, it } from 'vitest';
import { formatCustomerMoney, formatMoney } from '../../src/domain/money.ts';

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
