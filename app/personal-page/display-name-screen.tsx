import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { MAX_DISPLAY_NAME_LENGTH, parseDisplayName } from '@domain/partner-page';
import type { ScreenProps } from '@/app/navigation/routes';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FormScreen } from '@/components/form/form-screen';
import {
  FORM_DEFAULTS,
  showSubmitError,
  useAppForm,
  validateWith,
} from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PageTitle } from '@/components/ui/page-title';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useUpdatePersonalPage } from '@/store/api/personal-page';

export function DisplayNameScreen({ route }: ScreenProps<'DisplayName'>) {
  const { t } = useTranslation();
  const updatePage = useUpdatePersonalPage({ hasInlineError: true });
  const { saveAndClose, isSaving } = useSaveAndClose(updatePage, t('personalPage.nameSaved'));
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: { displayName: route.params.displayName },
    onSubmit: ({ value, formApi }) =>
      saveAndClose(value, (error) => showSubmitError(formApi, error)),
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormScreen
      header={<ScreenHeader title={t('personalPage.title')} />}
      footer={<Button label={t('common.save')} isPending={isSaving} onPress={form.handleSubmit} />}
    >
      <OfflineBanner />
      <PageTitle title={t('personalPage.nameTitle')} subtitle={t('personalPage.nameMessage')} />
      <form.AppField name="displayName" validators={validateWith(parseDisplayName)}>
        {(field) => (
          <field.TextField
            label={t('personalPage.displayName')}
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <DiscardGuard hasUnsavedInput={isEdited && !isSaving} />
    </FormScreen>
  );
}
