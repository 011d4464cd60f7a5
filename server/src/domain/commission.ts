export const COMMISSION_TYPES = ['percent', 'fixed'] as const;
export type CommissionType = (typeof COMMISSION_TYPES)[number];

export const MAX_PARTY_SIZE = 20;

export interface Party {
  adults: number;
  children: number;
}

/** Amounts are integer centavos. `commissionValue` is a whole percentage or centavos per person. */
export interface Pricing {
  priceAdultMxn: number;
  priceChildMxn: number;
  commissionType: CommissionType;
  commissionValue: number;
}

export function countSeats(party: Party): number {
  return party.adults + party.children;
}

/** Rounds down to the centavo. Multiplying first keeps the intermediate value an integer. */
export function calculatePercentage(amountMxn: number, percent: number): number {
  return Math.floor((amountMxn * percent) / 100);
}

export function calculateTotal(pricing: Pricing, party: Party): number {
  return pricing.priceAdultMxn * party.adults + pricing.priceChildMxn * party.children;
}

export function calculateCommission(pricing: Pricing, party: Party): number {
  const totalMxn = calculateTotal(pricing, party);
  if (pricing.commissionType === 'percent') {
    return calculatePercentage(totalMxn, pricing.commissionValue);
  }
  // A fixed commission also counts children who travel free, so it could exceed the total.
  return Math.min(pricing.commissionValue * countSeats(party), totalMxn);
}
