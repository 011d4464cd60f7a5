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
