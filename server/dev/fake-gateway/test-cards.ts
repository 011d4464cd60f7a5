export const TEST_CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  authenticated: '4000 0000 0000 3220',
};
type CardOutcome = keyof typeof TEST_CARDS;

export interface CardFields {
  cardNumber: string;
  expiry: string;
  securityCode: string;
}

const keepDigits = (text: string) => text.replace(/\D/g, '');

export function findCardOutcome(cardNumber: string): CardOutcome | undefined {
  const outcomes = Object.keys(TEST_CARDS) as CardOutcome[];
  return outcomes.find((outcome) => keepDigits(TEST_CARDS[outcome]) === keepDigits(cardNumber));
}

/** Accepts `MM / YY` and `MM / YYYY`. A card is valid through the end of its month. */
function isValidExpiry(expiry: string, now: Date): boolean {
  const [, month, year] = keepDigits(expiry).match(/^(0[1-9]|1[0-2])(?:20)?(\d\d)$/) ?? [];
  return year !== undefined && `20${year}-${month}` >= now.toISOString().slice(0, 7);
}

export function checkCardFields(card: CardFields, now: Date): Record<keyof CardFields, boolean> {
  return {
    cardNumber: findCardOutcome(card.cardNumber) !== undefined,
    expiry: isValidExpiry(card.expiry, now),
    securityCode: /^\d{3,4}$/.test(card.securityCode.trim()),
  };
}
