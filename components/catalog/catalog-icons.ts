import type { InclusionKind, ProductCategory, TravellerTag } from '@domain/product';
import type { IconName } from '@/components/ui/icon';

export const CATEGORY_ICONS: Record<ProductCategory, IconName> = {
  tour: 'trail-sign-outline',
  catamaran: 'boat-outline',
  cenote: 'water-outline',
  diving: 'fish-outline',
  transfer: 'car-outline',
  nightlife: 'moon-outline',
  restaurant: 'restaurant-outline',
};

export const TAG_ICONS: Record<TravellerTag, IconName> = {
  families: 'happy-outline',
  couples: 'heart-outline',
  groups: 'people-outline',
  adults_only: 'wine-outline',
  wheelchair_access: 'accessibility-outline',
};

export const INCLUSION_ICONS: Record<InclusionKind, IconName> = {
  meal: 'restaurant',
  drinks: 'wine',
  snorkel: 'fish',
  beach: 'sunny',
  transport: 'bus',
  guide: 'flag',
  ticket: 'ticket',
  equipment: 'help-buoy',
  photos: 'camera',
  music: 'musical-notes',
  other: 'checkmark',
};
