import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { allowBlank, parseEmail, parseName } from '@domain/input';
import { LOCALES } from '@domain/locale';
import { parseFlightNumber, parsePickupLocation, parseSaleNotes } from '@domain/sale-input';
import { validateWith } from '@/components/form/use-app-form';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { EMAIL_INPUT_PROPS } from '@/components/ui/text-field';
import { useLocale } from '@/hooks/use-locale';
import { parsePhoneInput } from '@/utils/phone';
import { LeadField } from './lead-field';
import { PhoneField } from './phone-field';
import { getCustomerLocale } from './sale-form-values';
import type { SaleFormApi } from './use-sale-form';

function LanguageField({ form }: { form: SaleFormApi }) {
  const { t } = useTranslation();
  const appLocale = useLocale();
  const customerLocale = useStore(form.store, ({ values }) => getCustomerLocale(values, appLocale));
  return (
    <Column gap="xs">
      <Text weight="medium" color="neutral">
        {t('sales.form.language')}
      </Text>
      <form.Field name="customerLocale">
        {(field) => (
          <SegmentedControl
            label={t('sales.form.language')}
            options={LOCALES.map((value) => ({ value, label: t(`languages.${value}`) }))}
            value={customerLocale}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    </Column>
  );
}

/** Autofill is off because it would offer the partner's own details. */
export function CustomerFields({ form, isTransfer }: { form: SaleFormApi; isTransfer: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <form.AppField name="customerName" validators={validateWith(parseName)}>
        {(field) => (
          <field.TextField
            label={t('sales.form.customerName')}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            nextField="customerPhone"
          />
        )}
      </form.AppField>
      <form.AppField name="customerPhone" validators={validateWith(parsePhoneInput)}>
        {() => <PhoneField nextField="customerEmail" />}
      </form.AppField>
      <form.AppField name="customerEmail" validators={validateWith(parseEmail)}>
        {(field) => (
          <field.TextField
            {...EMAIL_INPUT_PROPS}
            label={t('common.email')}
            hint={t('sales.form.emailHint')}
            autoComplete="off"
          />
        )}
      </form.AppField>
      <LanguageField form={form} />
      {isTransfer && (
        <form.AppField name="flightNumber" validators={validateWith(allowBlank(parseFlightNumber))}>
          {(field) => (
            <field.TextField
              label={t('sales.form.flightNumber')}
              placeholder="AA 1234"
              autoCapitalize="characters"
              autoCorrect={false}
              nextField="pickupLocation"
            />
          )}
        </form.AppField>
      )}
      <form.AppField
        name="pickupLocation"
        validators={validateWith(allowBlank(parsePickupLocation))}
      >
        {(field) => (
          <field.TextField
            label={t('sales.form.pickupLocation')}
            placeholder={t('sales.form.pickupPlaceholder')}
            nextField="notes"
          />
        )}
      </form.AppField>
      <form.AppField name="notes" validators={validateWith(allowBlank(parseSaleNotes))}>
        {(field) => (
          <field.TextField
            label={t('sales.form.notes')}
            placeholder={t('sales.form.notesPlaceholder')}
            multiline
          />
        )}
      </form.AppField>
      <LeadField form={form} />
    </>
  );
}
