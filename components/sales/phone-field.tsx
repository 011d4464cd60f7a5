import { type CountryCode, getCountryCallingCode } from 'libphonenumber-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFormInputs, useFieldContext } from '@/components/form/form-context';
import { FormTextField } from '@/components/form/form-text-field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import { type PhoneInput, toPhoneInput } from '@/utils/phone';
import { CountrySheet } from './country-sheet';

/** A country selector and a number, bound to the enclosing `form.AppField`. No country is preselected. */
export function PhoneField({ nextField }: { nextField: string }) {
  const { t } = useTranslation();
  const field = useFieldContext<PhoneInput>();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { country, text } = field.state.value;
  const countryLabel = country
    ? `${country} +${getCountryCallingCode(country)}`
    : t('sales.form.country');

  function selectCountry(code: CountryCode) {
    setSheetOpen(false);
    field.handleChange({ country: code, text });
    getFormInputs(field.form).get(field.name)?.focus();
  }

  return (
    <>
      <FormTextField
        label={t('common.phone')}
        keyboardType="phone-pad"
        autoComplete="off"
        placeholder={country ? undefined : t('sales.form.phonePlaceholder')}
        nextField={nextField}
        value={text}
        onChangeText={(newText) => field.handleChange(toPhoneInput(newText, country))}
        prefix={
          <Touchable
            aria-label={`${t('sales.form.countryTitle')}: ${countryLabel}`}
            onPress={() => setSheetOpen(true)}
            style={styles.selector}
          >
            <Text variant="label" color={country ? 'text' : 'primary'}>
              {countryLabel}
            </Text>
            <Icon name="caret-down" size={12} color={country ? 'text' : 'primary'} />
          </Touchable>
        }
      />
      <CountrySheet
        isOpen={isSheetOpen}
        selectedCode={country}
        onSelect={selectCountry}
        onClose={() => setSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
});
