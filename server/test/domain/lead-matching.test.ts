import { describe, expect, it } from 'vitest';
import { matchProducts } from '../../src/domain/lead-matching.ts';
import type { ProductCategory, TravellerTag } from '../../src/domain/product.ts';

const PRICING = {
  priceAdultMxn: 150_000,
  priceChildMxn: 90_000,
  commissionType: 'percent',
  commissionValue: 10,
} as const;

function buildProduct(
  title: string,
  category: ProductCategory,
  tags: TravellerTag[],
  slotCapacity: number | null = null,
) {
  return {
    ...PRICING,
    id: title,
    searchTitle: title,
    searchText: title,
    category,
    tags,
    slotCapacity,
  };
}

const PRODUCTS = [
  buildProduct('night cenote', 'cenote', ['adults_only', 'couples']),
  buildProduct('three cenotes', 'cenote', ['families']),
  buildProduct('chichen itza', 'tour', ['families']),
  buildProduct('lagoon terrace', 'restaurant', ['couples']),
  buildProduct('private sunset', 'catamaran', ['groups'], 8),
  buildProduct('isla mujeres', 'catamaran', ['groups']),
];

function matchIds(interest: string, partySize: number, productId: string | null = null) {
  return matchProducts(PRODUCTS, { interest, partySize, productId }).map((product) => product.id);
}

describe('matchProducts', () => {
  it('leaves out adults-only products for a family', () => {
    expect(matchIds('Cenotes with two kids', 4)).toEqual(['three cenotes']);
  });

  it('infers the category from a Spanish interest', () => {
    expect(matchIds('Cena de aniversario', 2)).toEqual(['lagoon terrace']);
  });

  it('matches a title whatever its accents', () => {
    expect(matchIds('Chichén Itzá', 3)).toEqual(['chichen itza']);
  });

  it('ranks a title match above its category', () => {
    expect(matchIds('Boat to Isla Mujeres', 6)).toEqual(['isla mujeres', 'private sunset']);
  });

  it('leaves out a product whose capacity is below the party size', () => {
    expect(matchIds('Private catamaran', 12)).toEqual(['isla mujeres']);
  });

  it('ranks equal matches by commission', () => {
    const lowerCommission = buildProduct('first cenote', 'cenote', []);
    const higherCommission = {
      ...buildProduct('second cenote', 'cenote', []),
      commissionValue: 15,
    };
    const lead = { interest: 'Cenotes', partySize: 3, productId: null };
    expect(matchProducts([lowerCommission, higherCommission], lead)[0]).toBe(higherCommission);
  });

  it('puts the requested product first', () => {
    expect(matchIds('Cenotes', 3, 'isla mujeres')[0]).toBe('isla mujeres');
  });

  it("falls back to the party's kind when the interest names nothing", () => {
    expect(matchIds('Surprise us', 2)).toEqual(['night cenote', 'lagoon terrace']);
  });

  it('returns nothing when neither the interest nor the party gives a hint', () => {
    expect(matchIds('(.*)', 1)).toEqual([]);
  });
});
