import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { MAX_TEAM_NAME_LENGTH, parseTeamName } from '@domain/team';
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
import { useCreateTeam, useRenameTeam } from '@/store/api/team';

const TEXT_KEYS = {
  create: {
    title: 'team.name.createTitle',
    submit: 'team.intro.create',
    success: 'team.name.created',
  },
  rename: { title: 'team.name.renameTitle', submit: 'common.save', success: 'team.name.renamed' },
} as const;

/** Renames the team when it gets `currentName`; otherwise creates one. */
export function TeamNameScreen({ route }: ScreenProps<'TeamName'>) {
  const { t } = useTranslation();
  const { currentName = '' } = route.params;
  const mode = currentName ? 'rename' : 'create';
  const textKeys = TEXT_KEYS[mode];
  const mutations = { create: useCreateTeam(), rename: useRenameTeam() };
  const { saveAndClose, isSaving } = useSaveAndClose(mutations[mode], t(textKeys.success));
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: { name: currentName },
    onSubmit: ({ value, formApi }) =>
      saveAndClose(value.name, (error) => showSubmitError(formApi, error)),
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormScreen
      header={<ScreenHeader title={t('team.title')} />}
      footer={
        <Button label={t(textKeys.submit)} isPending={isSaving} onPress={form.handleSubmit} />
      }
    >
      <OfflineBanner />
      <PageTitle title={t(textKeys.title)} subtitle={t('team.name.message')} />
      <form.AppField name="name" validators={validateWith(parseTeamName)}>
        {(field) => (
          <field.TextField
            label={t('team.name.label')}
            placeholder={t('team.name.placeholder')}
            autoFocus
            autoCapitalize="words"
            maxLength={MAX_TEAM_NAME_LENGTH}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <DiscardGuard hasUnsavedInput={isEdited && !isSaving} />
    </FormScreen>
  );
}
