import type { AnyFormApi } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { getCurpBirthDate, parseCurpFormat } from '@domain/identity';
import { normalizeIdentifier } from '@domain/text';
import {
  focusFirstInvalidField,
  FORM_DEFAULTS,
  showSubmitError,
  useAppForm,
} from '@/components/form/use-app-form';
import { i18n } from '@/i18n';
import { type KycSubmission, type KycValues, useSubmitKyc } from '@/store/api/identity';
import { reportError } from '@/store/report-error';
import { getFieldErrorMessage } from '@/utils/error-message';
import { playSuccessHaptic } from '@/utils/haptics';
import { restoreOpenPick } from './open-pick';

const FIELD_ORDER = ['legalName', 'birthDate', 'curp', 'rfc', 'idPhoto', 'selfie', 'hasConsented'];

export function getCurpError({ curp, birthDate }: KycValues): string | undefined {
  const result = parseCurpFormat(curp);
  if ('value' in result) {
    const isMismatch = birthDate !== '' && getCurpBirthDate(result.value) !== birthDate;
    return isMismatch ? getFieldErrorMessage('curp_birth_date_mismatch') : undefined;
  }
  return result.errorCode === 'curp_length'
    ? i18n.t('identity.curpLength', { characterCount: normalizeIdentifier(curp).length })
    : getFieldErrorMessage(result.errorCode);
}

/** A resubmission starts from the rejected values, but takes new photos and a new consent. */
export function useIdentityForm(rejectedSubmission?: KycSubmission) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { submitKyc, isPending, uploadProgress } = useSubmitKyc();

  // Only a text input comes into view by being focused. The frame lets the errors render first.
  function revealFirstError({ formApi }: { formApi: AnyFormApi }) {
    const name = FIELD_ORDER.find((fieldName) => formApi.getFieldMeta(fieldName)?.errors.length);
    if (name === 'birthDate') scrollRef.current?.scrollTo({ y: 0 });
    else if (name === 'idPhoto' || name === 'selfie' || name === 'hasConsented') {
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    } else focusFirstInvalidField({ formApi });
  }

  const defaultValues: KycValues = {
    legalName: rejectedSubmission?.legalName ?? '',
    birthDate: rejectedSubmission?.birthDate ?? '',
    curp: rejectedSubmission?.curp ?? '',
    rfc: rejectedSubmission?.rfc ?? '',
    idPhoto: '',
    selfie: '',
    hasConsented: false,
  };
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues,
    onSubmitInvalid: revealFirstError,
    async onSubmit({ value, formApi }) {
      try {
        await submitKyc(value);
        playSuccessHaptic();
      } catch (error) {
        showSubmitError(formApi, error);
        revealFirstError({ formApi });
      }
    },
  });
  useEffect(() => {
    restoreOpenPick(form).catch(reportError);
  }, [form]);

  return { form, scrollRef, isPending, uploadProgress };
}
