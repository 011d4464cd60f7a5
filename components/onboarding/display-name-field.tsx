import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/form-text-field';
import { NAME_INPUT_PROPS } from './name-input-props';

/** Bound to the enclosing `form.AppField`. */
export function DisplayNameField() {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...NAME_INPUT_PROPS}
      label={t('onboarding.name')}
      hint={t('onboarding.nameHint')}
    />
  );
}
