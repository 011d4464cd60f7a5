import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { ApprovedIdentity } from '@/components/identity/approved-identity';
import { IdentityForm } from '@/components/identity/identity-form';
import { PendingIdentity } from '@/components/identity/pending-identity';
import { RejectedIdentity } from '@/components/identity/rejected-identity';
import { StepHeader } from '@/components/onboarding/step-header';
import { Button } from '@/components/ui/button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useMe } from '@/store/api/account';

/** Follows `kycState`, so a decision changes the screen while it is open. */
export function IdentityScreen({ navigation, route }: ScreenProps<'Identity'>) {
  const { t } = useTranslation();
  const { kycState } = useMe();
  if (kycState === 'pending') return <PendingIdentity />;
  if (kycState === 'approved') return <ApprovedIdentity />;
  if (kycState === 'rejected') return <RejectedIdentity />;

  const laterButton = (
    <Button variant="text" label={t('onboarding.later')} onPress={navigation.goBack} />
  );
  const header = route.params?.isOnboarding ? (
    <StepHeader stepNumber={3}>{laterButton}</StepHeader>
  ) : (
    <ScreenHeader title={t('identity.header')}>{laterButton}</ScreenHeader>
  );
  return <IdentityForm header={header} />;
}
