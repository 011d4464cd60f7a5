import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MissingCfdiBanner } from '@/components/payout-profile/missing-cfdi-banner';
import { Banner } from '@/components/ui/banner';
import { useContactSupport } from '@/hooks/use-contact-support';
import { useMe } from '@/store/api/account';
import { usePayoutProfile } from '@/store/api/payout-profile';

/** What keeps the partner from selling or from getting a CFDI. Each banner opens its remedy. */
export function AccountBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactSupport = useContactSupport();
  const { email, kycState, isSuspended } = useMe();
  const { data: payoutProfile } = usePayoutProfile();
  const openIdentity = () => navigation.navigate('Identity');
  return (
    <>
      {isSuspended && (
        <Banner
          tone="danger"
          message={t('errors.account_suspended')}
          onPress={() => contactSupport(t('help.supportMessage', { email }))}
        />
      )}
      {kycState === 'none' && (
        <Banner
          tone="primary"
          icon="shield-checkmark"
          message={t('profile.verifyPrompt')}
          onPress={openIdentity}
        />
      )}
      {kycState === 'rejected' && (
        <Banner tone="danger" message={t('profile.resubmitPrompt')} onPress={openIdentity} />
      )}
      {payoutProfile?.wantsCfdi && (
        <MissingCfdiBanner
          missingFields={payoutProfile.missingCfdiFields}
          onPress={() => navigation.navigate('TaxData')}
        />
      )}
    </>
  );
}
