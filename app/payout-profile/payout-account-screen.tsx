import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseClabe } from '@domain/clabe';
import { normalizeIdentifier } from '@domain/text';
import { ReauthenticationSheet } from '@/components/auth/reauthentication-sheet';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FormScreen } from '@/components/form/form-screen';
import {
  FORM_DEFAULTS,
  showSubmitError,
  useAppForm,
  validateWith,
} from '@/components/form/use-app-form';
import { BankAccountCard } from '@/components/payout-profile/bank-account-card';
import { PayoutProfileLoader } from '@/components/payout-profile/payout-profile-loader';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PageTitle } from '@/components/ui/page-title';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { hasErrorCode } from '@/store/api/api-error';
import { type PayoutProfile, useBankName, useSavePayoutProfile } from '@/store/api/payout-profile';

function PayoutAccountForm({ profile }: { profile: PayoutProfile }) {
  const { t } = useTranslation();
  const { saveAndClose, isSaving } = useSaveAndClose(
    useSavePayoutProfile(),
    t('payoutAccount.saved'),
  );
  const [isReauthenticating, setReauthenticating] = useState(false);
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: { clabe: '' },
    onSubmit: ({ value, formApi }) =>
      saveAndClose(value, (error) => {
        if (hasErrorCode(error, 'reauthentication_required')) setReauthenticating(true);
        else showSubmitError(formApi, error);
      }),
  });
  const digits = useStore(form.store, (state) => normalizeIdentifier(state.values.clabe));
  const bankName = useBankName(digits);
  const digitCountText = t('payoutAccount.digitCount', { digitCount: digits.length });

  return (
    <FormScreen
      header={<ScreenHeader title={t('payoutAccount.title')} />}
      footer={
        <Button label={t('payoutAccount.save')} isPending={isSaving} onPress={form.handleSubmit} />
      }
    >
      <OfflineBanner />
      {profile.clabe ? (
        <>
          <BankAccountCard clabe={profile.clabe} bankName={profile.bankName} />
          <PageTitle
            title={t('payoutAccount.replaceTitle')}
            subtitle={t('payoutAccount.replaceMessage')}
          />
        </>
      ) : (
        <PageTitle title={t('payoutAccount.addTitle')} subtitle={t('payoutAccount.addMessage')} />
      )}
      <form.AppField name="clabe" validators={validateWith(parseClabe)}>
        {(field) => (
          <field.TextField
            label={t(profile.clabe ? 'payoutAccount.newClabe' : 'payoutAccount.clabe')}
            hint={bankName ? `${bankName} · ${digitCountText}` : digitCountText}
            keyboardType="number-pad"
            autoComplete="off"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <ListGroup>
        <ListRow
          icon="phone-portrait"
          title={t('payoutAccount.findTitle')}
          subtitle={t('payoutAccount.findMessage')}
        />
        <ListRow
          icon="lock-closed"
          badgeColor="green"
          title={t('payoutAccount.securityTitle')}
          subtitle={t('payoutAccount.securityMessage')}
        />
      </ListGroup>
      <ReauthenticationSheet
        isOpen={isReauthenticating}
        onClose={() => setReauthenticating(false)}
        onVerified={() => form.handleSubmit()}
      />
      <DiscardGuard hasUnsavedInput={digits !== '' && !isSaving} />
    </FormScreen>
  );
}

export function PayoutAccountScreen() {
  const { t } = useTranslation();
  return (
    <PayoutProfileLoader title={t('payoutAccount.title')}>
      {(profile) => <PayoutAccountForm profile={profile} />}
    </PayoutProfileLoader>
  );
}
