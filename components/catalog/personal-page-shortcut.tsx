import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { usePartnerType } from '@/hooks/use-partner-type';
import { usePersonalPage } from '@/store/api/personal-page';

/**
 * For the partner types that sell through their page. It loads the page for every type, so the QR
 * card opens offline without an earlier visit.
 */
export function PersonalPageShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partnerType = usePartnerType();
  const { data: page } = usePersonalPage();
  const sellsThroughPage =
    partnerType === 'driver' || partnerType === 'guide' || partnerType === 'creator';
  if (!sellsThroughPage || !page?.isEnabled) return null;

  return (
    <ListGroup>
      <ListRow
        icon="qr-code"
        badgeColor="pink"
        title={t('profile.personalPage')}
        subtitle={t(`catalog.pageShortcut.${partnerType}`)}
        onPress={() => navigation.navigate('PersonalPage')}
      />
    </ListGroup>
  );
}
