import { useTranslation } from 'react-i18next';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useMe } from '@/store/api/account';

/** "Picked for drivers", or a title that a guest can read while commission is hidden. */
export function usePicksTitle(): string {
  const { t } = useTranslation();
  const { partnerType } = useMe();
  const { isCommissionHidden } = useCommissionVisibility();
  return t(`catalog.pickedFor.${isCommissionHidden || !partnerType ? 'guest' : partnerType}`);
}
