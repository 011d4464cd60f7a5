import { useTranslation } from 'react-i18next';
import { parseEmail } from '@domain/input';
import type { ScreenProps } from '@/app/navigation/routes';
import { FormScreen } from '@/components/form/form-screen';
import { FORM_DEFAULTS, useAppForm, validateWith } from '@/components/form/use-app-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { PageTitle } from '@/components/ui/page-title';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EMAIL_INPUT_PROPS } from '@/components/ui/text-field';
import { useRequestCode } from '@/store/api/account';
import { getErrorMessage } from '@/utils/error-message';

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: { email: '' },
    onSubmit({ value }) {
      const result = parseEmail(value.email);
      if ('errorCode' in result || requestCode.isPending) return;
      requestCode.mutate(result.value, {
        onSuccess: () => navigation.navigate('Code', { email: result.value }),
      });
    },
  });

  return (
    <FormScreen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.sendCode')}
          isPending={requestCode.isPending}
          onPress={form.handleSubmit}
        />
      }
    >
      <PageTitle title={t('auth.emailTitle')} subtitle={t('auth.emailMessage')} />
      <form.AppField name="email" validators={validateWith(parseEmail)}>
        {(field) => (
          <field.TextField
            {...EMAIL_INPUT_PROPS}
            label={t('common.email')}
            autoFocus
            autoComplete="email"
            returnKeyType="send"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      {requestCode.error && <Banner tone="danger" message={getErrorMessage(requestCode.error)} />}
    </FormScreen>
  );
}
