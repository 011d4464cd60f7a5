import type { PartnerType } from '@domain/partner';
import type { IconName } from '@/components/ui/icon';
import type { BadgeColor } from '@/constants/theme';

export const PARTNER_TYPE_BADGES: Record<PartnerType, { icon: IconName; color: BadgeColor }> = {
  concierge: { icon: 'bed', color: 'blue' },
  driver: { icon: 'car-sport', color: 'orange' },
  guide: { icon: 'map', color: 'green' },
  creator: { icon: 'camera', color: 'pink' },
  agency: { icon: 'business', color: 'green' },
  sales_team: { icon: 'people', color: 'blue' },
};
