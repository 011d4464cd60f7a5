import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { allowBlank, parseName } from '@domain/input';
import { parseRfcFormat } from '@domain/rfc';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FormScreen } from '@/components/form/form-screen';
import { validateWith } from '@/components/form/use-app-form';
import { NAME_INPUT_PROPS } from '@/components/onboarding/name-input-props';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PageTitle } from '@/components/ui/page-title';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { KycSubmission } from '@/store/api/identity';
import { BirthDateField } from './birth-date-field';
import { ConsentField } from './consent-field';
import { PhotoField } from './photo-field';
import { getCurpError, useIdentityForm } from './use-identity-form';

const PHOTO_NAMES = ['idPhoto', 'selfie'] as const;

const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

function requireValue(message: string) {
  return { onSubmit: ({ value }: { value: string | boolean }) => (value ? undefined : message) };
}

function UploadProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption" color="neutral" align="center">
        {t('identity.uploading', { percent: Math.round(fraction * 100) })}
      </Text>
      <ProgressBar fraction={fraction} />
    </>
  );
}

interface IdentityFormProps {
  header: ReactNode;
  rejectedSubmission?: KycSubmission;
}

export function IdentityForm({ header, rejectedSubmission }: IdentityFormProps) {
  const { t } = useTranslation();
  const { form, scrollRef, isPending, uploadProgress } = useIdentityForm(rejectedSubmission);

  function revalidateCurp() {
    if (form.getFieldMeta('curp')?.errors.length) void form.validateField('curp', 'submit');
  }

  return (
    <FormScreen
      header={header}
      scrollRef={scrollRef}
      footer={
        <>
          {isPending && <UploadProgress fraction={uploadProgress} />}
          <Button label={t('identity.submit')} isPending={isPending} onPress={form.handleSubmit} />
        </>
      }
    >
      <PageTitle title={t('identity.title')} subtitle={t('identity.message')} />
      <OfflineBanner />
      {rejectedSubmission?.rejectReason ? (
        <Banner
          tone="warning"
          title={t('identity.reason')}
          message={rejectedSubmission.rejectReason}
        />
      ) : null}
      <form.AppField name="legalName" validators={validateWith(parseName)}>
        {(field) => <field.TextField {...NAME_INPUT_PROPS} label={t('identity.legalName')} />}
      </form.AppField>
      <form.AppField
        name="birthDate"
        validators={requireValue(t('fieldErrors.required'))}
        listeners={{ onChange: revalidateCurp }}
      >
        {() => <BirthDateField />}
      </form.AppField>
      <form.AppField name="curp" validators={{ onSubmit: () => getCurpError(form.state.values) }}>
        {(field) => (
          <field.TextField {...IDENTIFIER_INPUT_PROPS} label={t('identity.curp')} nextField="rfc" />
        )}
      </form.AppField>
      <form.AppField name="rfc" validators={validateWith(allowBlank(parseRfcFormat))}>
        {(field) => <field.TextField {...IDENTIFIER_INPUT_PROPS} label={t('identity.rfc')} />}
      </form.AppField>
      <Row gap="md" align="flex-start">
        {PHOTO_NAMES.map((name) => (
          <form.AppField
            key={name}
            name={name}
            validators={requireValue(t('identity.photoRequired'))}
          >
            {() => <PhotoField photoName={name} />}
          </form.AppField>
        ))}
      </Row>
      <form.AppField
        name="hasConsented"
        validators={requireValue(t('fieldErrors.consent_required'))}
      >
        {() => <ConsentField />}
      </form.AppField>
      <form.Subscribe selector={(state) => state.isDefaultValue}>
        {(isDefaultValue) => <DiscardGuard hasUnsavedInput={!isDefaultValue} />}
      </form.Subscribe>
    </FormScreen>
  );
}
