import type { PartnerType } from '@domain/partner';
import { useMe } from '@/store/api/account';

/** The navigator shows the tabs and their screens only after the partner has chosen a type. */
export function usePartnerType(): PartnerType {
  const { partnerType } = useMe();
  if (!partnerType) throw new Error('usePartnerType must be called after onboarding');
  return partnerType;
}
