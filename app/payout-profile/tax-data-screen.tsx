import { useStore } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { allowBlank } from '@domain/input';
import { parseRfcFormat } from '@domain/rfc';
import {
  getTaxpayerKind,
  isRegimeAllowed,
  listMissingCfdiFields,
  parsePostalCode,
  parseTaxLegalName,
} from '@domain/tax-data';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FormScreen } from '@/components/form/form-screen';
import {
  focusFirstInvalidField,
  FORM_DEFAULTS,
  showSubmitError,
  useAppForm,
  validateWith,
} from '@/components/form/use-app-form';
import { MissingCfdiBanner } from '@/components/payout-profile/missing-cfdi-banner';
import { PayoutProfileLoader } from '@/components/payout-profile/payout-profile-loader';
import { TaxRegimeField } from '@/components/payout-profile/tax-regime-field';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-row';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { type PayoutProfile, useSavePayoutProfile } from '@/store/api/payout-profile';

function toFormValues({ wantsCfdi, rfc, taxLegalName, taxRegime, taxPostalCode }: PayoutProfile) {
  return {
    wantsCfdi,
    rfc: rfc ?? '',
    taxLegalName: taxLegalName ?? '',
    taxRegime: taxRegime ?? '',
    taxPostalCode: taxPostalCode ?? '',
  };
}

function toValidRfc(input: string): string | null {
  const result = parseRfcFormat(input);
  return 'value' in result ? result.value : null;
}

function TaxDataForm({ profile }: { profile: PayoutProfile }) {
  const { t } = useTranslation();
  const { saveAndClose, isSaving } = useSaveAndClose(useSavePayoutProfile(), t('taxData.saved'));
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: toFormValues(profile),
    onSubmitInvalid({ formApi }) {
      // The regime's picker cannot take focus, which is what scrolls a text field into view.
      if (formApi.getFieldMeta('taxRegime')?.errors.length) scrollRef.current?.scrollToEnd();
      else focusFirstInvalidField({ formApi });
    },
    onSubmit: ({ value, formApi }) =>
      saveAndClose(value, (error) => showSubmitError(formApi, error)),
  });
  const values = useStore(form.store, (state) => state.values);
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  const rfc = toValidRfc(values.rfc);

  function validateRegime({ value }: { value: string }) {
    const isAllowed = value === '' || isRegimeAllowed(value, toValidRfc(form.state.values.rfc));
    return isAllowed ? undefined : t('fieldErrors.tax_regime_mismatch');
  }

  function revalidateRegime() {
    if (form.getFieldMeta('taxRegime')?.errors.length)
      void form.validateField('taxRegime', 'submit');
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('taxData.title')} />}
      footer={<Button label={t('taxData.save')} isPending={isSaving} onPress={form.handleSubmit} />}
    >
      <OfflineBanner />
      <form.Field name="wantsCfdi">
        {(field) => (
          <ListGroup>
            <SwitchRow
              icon="document-text"
              badgeColor="orange"
              title={t('taxData.wantsCfdi')}
              subtitle={t('taxData.wantsCfdiHint')}
              isOn={field.state.value}
              onChange={field.handleChange}
            />
          </ListGroup>
        )}
      </form.Field>
      <Text color="textSecondary">{t('taxData.instructions')}</Text>
      <form.AppField
        name="rfc"
        validators={validateWith(allowBlank(parseRfcFormat))}
        listeners={{ onChange: revalidateRegime }}
      >
        {(field) => (
          <field.TextField
            label={t('taxData.rfc')}
            hint={rfc ? t(`taxData.kinds.${getTaxpayerKind(rfc)}`) : t('taxData.rfcHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            nextField="taxLegalName"
          />
        )}
      </form.AppField>
      <form.AppField name="taxLegalName" validators={validateWith(allowBlank(parseTaxLegalName))}>
        {(field) => (
          <field.TextField
            label={t('taxData.legalName')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="name"
          />
        )}
      </form.AppField>
      <form.Field name="taxRegime" validators={{ onSubmit: validateRegime }}>
        {(field) => (
          <TaxRegimeField
            rfc={rfc}
            regimeCode={field.state.value}
            error={field.state.meta.errors[0]}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.AppField name="taxPostalCode" validators={validateWith(allowBlank(parsePostalCode))}>
        {(field) => (
          <field.TextField
            label={t('taxData.postalCode')}
            keyboardType="number-pad"
            autoComplete="postal-code"
          />
        )}
      </form.AppField>
      {values.wantsCfdi && <MissingCfdiBanner missingFields={listMissingCfdiFields(values)} />}
      <DiscardGuard hasUnsavedInput={isEdited && !isSaving} />
    </FormScreen>
  );
}

export function TaxDataScreen() {
  const { t } = useTranslation();
  return (
    <PayoutProfileLoader title={t('taxData.title')}>
      {(profile) => <TaxDataForm profile={profile} />}
    </PayoutProfileLoader>
  );
}
