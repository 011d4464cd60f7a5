export const PRODUCT_CATEGORIES = [
  'tour',
  'catamaran',
  'cenote',
  'diving',
  'transfer',
  'nightlife',
  'restaurant',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

export const TRAVELLER_TAGS = [
  'families',
  'couples',
  'groups',
  'adults_only',
  'wheelchair_access',
] as const;
export type TravellerTag = (typeof TRAVELLER_TAGS)[number];

/** Selects the icon that is shown beside an inclusion. */
export const INCLUSION_KINDS = [
  'meal',
  'drinks',
  'snorkel',
  'beach',
  'transport',
  'guide',
  'ticket',
  'equipment',
  'photos',
  'music',
  'other',
] as const;
export type InclusionKind = (typeof INCLUSION_KINDS)[number];

/** `45 min`, `7 h` or `1 h 30 min`, which read the same in both languages. */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export function buildMapUrl({ lat, lng }: { lat: number; lng: number }): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}
