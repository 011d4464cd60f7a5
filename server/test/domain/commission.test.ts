import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateCommission, calculateTotal } from '../../src/domain/commission.ts';
import { splitCommission } from '../../src/domain/split.ts';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 2000 };
const amountArbitrary = fc.integer({ min: 0, max: 100_000_000 });
const partyArbitrary = fc.record({ adults: fc.integer({ min: 1, max: 10 }), children: fc.nat(10) });

describe('calculateCommission', () => {
  it.each([
    ['10% of two adults at 1,500', 'percent', 10, 150_000, { adults: 2, children: 0 }, 30_000],
    ['35% of 1,800.00', 'percent', 35, 180_000, { adults: 1, children: 0 }, 63_000],
    ['10% of 999.99', 'percent', 10, 99_999, { adults: 1, children: 0 }, 9_999],
    ['120 a person for three', 'fixed', 12_000, 150_000, { adults: 2, children: 1 }, 36_000],
    [
      'a fixed amount capped at the total',
      'fixed',
      12_000,
      20_000,
      { adults: 1, children: 3 },
      20_000,
    ],
  ])(
    'calculates %s',
    (_name, commissionType, commissionValue, priceAdultMxn, party, expectedMxn) => {
      const pricing = { commissionType, commissionValue, priceAdultMxn, priceChildMxn: 0 };
      expect(calculateCommission(pricing, party)).toBe(expectedMxn);
    },
  );

  it('equals exact integer arithmetic for any percentage', () => {
    const property = fc.property(
      amountArbitrary,
      amountArbitrary,
      fc.nat(100),
      partyArbitrary,
      (priceAdultMxn, priceChildMxn, commissionValue, party) => {
        const pricing = {
          priceAdultMxn,
          priceChildMxn,
          commissionType: 'percent',
          commissionValue,
        };
        const expectedMxn =
          (BigInt(calculateTotal(pricing, party)) * BigInt(commissionValue)) / 100n;
        expect(calculateCommission(pricing, party)).toBe(Number(expectedMxn));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never exceeds the total for any fixed amount', () => {
    const property = fc.property(
      amountArbitrary,
      amountArbitrary,
      amountArbitrary,
      partyArbitrary,
      (priceAdultMxn, priceChildMxn, commissionValue, party) => {
        const pricing = { priceAdultMxn, priceChildMxn, commissionType: 'fixed', commissionValue };
        expect(calculateCommission(pricing, party)).toBeLessThanOrEqual(
          calculateTotal(pricing, party),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('splitCommission', () => {
  // Sorted cut points on 0 to 100 give up to 50 percentages that total 100.
  const splitsArbitrary = fc.array(fc.nat(100), { maxLength: 49 }).map((cutPoints) => {
    const bounds = [0, ...cutPoints.sort((left, right) => left - right), 100];
    return bounds
      .slice(1)
      .map((bound, index) => ({ userId: `user-${index}`, splitPercent: bound - bounds[index] }));
  });

  it('assigns the rounding remainder to the seller', () => {
    const splits = [
      { userId: 'owner', splitPercent: 70 },
      { userId: 'seller', splitPercent: 30 },
    ];
    expect(splitCommission(9_999, splits, 'seller').map((share) => share.amountMxn)).toEqual([
      6_999, 3_000,
    ]);
  });

  it('refuses percentages that do not total 100', () => {
    expect(() => splitCommission(100, [{ userId: 'seller', splitPercent: 90 }], 'seller')).toThrow(
      'must total 100',
    );
  });

  it('yields shares that sum to the commission', () => {
    const property = fc.property(amountArbitrary, splitsArbitrary, (commissionMxn, splits) => {
      const shares = splitCommission(commissionMxn, splits, 'user-0');
      expect(shares.reduce((total, share) => total + share.amountMxn, 0)).toBe(commissionMxn);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("rounds every share but the seller's down", () => {
    const property = fc.property(amountArbitrary, splitsArbitrary, (commissionMxn, splits) => {
      for (const share of splitCommission(commissionMxn, splits, 'user-0').slice(1)) {
        expect(share.amountMxn).toBe(
          Number((BigInt(commissionMxn) * BigInt(share.percent)) / 100n),
        );
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
