import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { sizes } from '@/constants/theme';
import { useContactSupport } from '@/hooks/use-contact-support';
import { useMe } from '@/store/api/account';
import { useKycSubmission } from '@/store/api/identity';
import { IdentityForm } from './identity-form';
import { IdentityStatus } from './identity-status';

const FORM_SKELETON = Array.from({ length: 5 }, (_value, index) => (
  <Column key={index} gap="sm">
    <SkeletonBlock height={14} width="40%" />
    <SkeletonBlock height={sizes.input} />
  </Column>
));

function ResubmissionForm() {
  const { t } = useTranslation();
  const query = useKycSubmission();
  const header = <ScreenHeader title={t('identity.header')} />;
  if (query.data) return <IdentityForm header={header} rejectedSubmission={query.data} />;
  return (
    <Screen>
      {header}
      <ScreenScrollView>
        <QueryPlaceholder query={query} skeleton={FORM_SKELETON} />
      </ScreenScrollView>
    </Screen>
  );
}

export function RejectedIdentity() {
  const { t } = useTranslation();
  const { email, kycRejectReason } = useMe();
  const contactSupport = useContactSupport();
  const [isResubmitting, setResubmitting] = useState(false);
  if (isResubmitting) return <ResubmissionForm />;

  return (
    <IdentityStatus
      icon="id-card"
      color="orange"
      title={t('identity.rejectedTitle')}
      message={t('identity.rejectedMessage')}
      footer={<Button label={t('identity.resubmit')} onPress={() => setResubmitting(true)} />}
    >
      <Column gap="sm">
        {kycRejectReason ? (
          <Banner tone="danger" title={t('identity.reason')} message={kycRejectReason} />
        ) : null}
        <Button
          variant="text"
          icon="logo-whatsapp"
          label={t('help.contactSupport')}
          onPress={() => contactSupport(t('identity.supportMessage', { email }))}
        />
      </Column>
    </IdentityStatus>
  );
}
