import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { parseName } from '@domain/input';
import type { ScreenProps } from '@/app/navigation/routes';
import { FormScreen } from '@/components/form/form-screen';
import {
  focusFirstInvalidField,
  FORM_DEFAULTS,
  useAppForm,
  validateWith,
} from '@/components/form/use-app-form';
import { DisplayNameField } from '@/components/onboarding/display-name-field';
import { StepHeader } from '@/components/onboarding/step-header';
import { ZoneField } from '@/components/onboarding/zone-field';
import { Button } from '@/components/ui/button';
import { PageTitle } from '@/components/ui/page-title';
import { useSignOut } from '@/store/api/account';
import { useZones } from '@/store/api/catalog';

export function AboutYouScreen({ navigation }: ScreenProps<'AboutYou'>) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { data: zones = [] } = useZones();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: { name: '', zone: '' },
    onSubmitInvalid({ formApi }) {
      if (formApi.getFieldMeta('name')?.errors.length) focusFirstInvalidField({ formApi });
      else scrollRef.current?.scrollToEnd();
    },
    onSubmit: ({ value }) => navigation.navigate('PartnerType', value),
  });
  // Without zones to choose from, the partner continues and sets one in Profile later.
  const validateZone = ({ value }: { value: string }) =>
    value === '' && zones.length > 0 ? t('onboarding.zoneRequired') : undefined;

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <StepHeader stepNumber={1}>
          <Button
            variant="text"
            label={t('onboarding.exit')}
            accessibilityLabel={t('common.signOut')}
            isDisabled={signOut.isPending}
            onPress={signOut.mutate}
          />
        </StepHeader>
      }
      footer={<Button label={t('common.continue')} onPress={form.handleSubmit} />}
    >
      <PageTitle title={t('onboarding.aboutTitle')} subtitle={t('onboarding.aboutMessage')} />
      <form.AppField name="name" validators={validateWith(parseName)}>
        {() => <DisplayNameField />}
      </form.AppField>
      <form.Field name="zone" validators={{ onSubmit: validateZone }}>
        {({ state, handleChange }) => (
          <ZoneField value={state.value} error={state.meta.errors[0]} onChange={handleChange} />
        )}
      </form.Field>
    </FormScreen>
  );
}
