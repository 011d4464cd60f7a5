import { useTranslation } from 'react-i18next';
import { parseName } from '@domain/input';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FormScreen } from '@/components/form/form-screen';
import {
  FORM_DEFAULTS,
  showSubmitError,
  useAppForm,
  validateWith,
} from '@/components/form/use-app-form';
import { DisplayNameField } from '@/components/onboarding/display-name-field';
import { ZoneField } from '@/components/onboarding/zone-field';
import { PartnerTypeField } from '@/components/profile/partner-type-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePartnerType } from '@/hooks/use-partner-type';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useMe, useUpdateMe } from '@/store/api/account';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { name, zone, email } = useMe();
  const partnerType = usePartnerType();
  const updateMe = useUpdateMe({ hasInlineError: true });
  const { saveAndClose, isSaving } = useSaveAndClose(updateMe, t('profile.saved'));
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: { name, partnerType, zone: zone ?? '' },
    onSubmit: ({ value, formApi }) =>
      saveAndClose({ ...value, zone: value.zone || undefined }, (error) =>
        showSubmitError(formApi, error),
      ),
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('profile.edit')} />}
      footer={<Button label={t('common.save')} isPending={isSaving} onPress={form.handleSubmit} />}
    >
      <OfflineBanner />
      <form.AppField name="name" validators={validateWith(parseName)}>
        {() => <DisplayNameField />}
      </form.AppField>
      <form.Field name="partnerType">
        {({ state, handleChange }) => (
          <PartnerTypeField value={state.value} onChange={handleChange} />
        )}
      </form.Field>
      <form.Field name="zone">
        {({ state, handleChange }) => <ZoneField value={state.value} onChange={handleChange} />}
      </form.Field>
      <Banner tone="neutral" icon="mail-outline" message={t('profile.signedInAs', { email })} />
      <form.Subscribe selector={(state) => state.isDefaultValue}>
        {(isDefaultValue) => <DiscardGuard hasUnsavedInput={!isDefaultValue && !isSaving} />}
      </form.Subscribe>
    </FormScreen>
  );
}
