import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { parseEmail } from '@domain/input';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FormScreen } from '@/components/form/form-screen';
import {
  FORM_DEFAULTS,
  showSubmitError,
  useAppForm,
  validateWith,
} from '@/components/form/use-app-form';
import { OwnedTeamLoader } from '@/components/team/owned-team-loader';
import { PercentStepper } from '@/components/team/percent-stepper';
import { SplitBar } from '@/components/team/split-bar';
import { SplitRow } from '@/components/team/split-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PageTitle } from '@/components/ui/page-title';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { EMAIL_INPUT_PROPS } from '@/components/ui/text-field';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { type Team, useInvitePartner } from '@/store/api/team';
import { deductOffer, getMemberPercent } from '@/utils/team-splits';

const DEFAULT_OFFER_PERCENT = 20;

interface OfferEditorProps {
  team: Team;
  percent: number;
  error?: string;
  onChange: (percent: number) => void;
}

/** The offered percentage, above the split that accepting it would give. */
function OfferEditor({ team, percent, error, onChange }: OfferEditorProps) {
  const { t } = useTranslation();
  const memberSplits = deductOffer(team, percent);
  const inviteeSplit = { userId: 'invitee', name: t('team.invite.invitee'), splitPercent: percent };
  return (
    <Column gap="md">
      <Column>
        <SectionHeader title={t('team.invite.offerTitle')} />
        <Text color="textSecondary">
          {t('team.invite.offerHint', { percent: getMemberPercent(team, team.ownerId) })}
        </Text>
      </Column>
      <SplitBar splits={[...memberSplits, inviteeSplit]} />
      <Card>
        <SplitRow split={inviteeSplit} index={memberSplits.length}>
          <PercentStepper name={inviteeSplit.name} percent={percent} onChange={onChange} />
        </SplitRow>
        <FieldError error={error} />
      </Card>
      <Card>
        {memberSplits.map((split, index) => (
          <SplitRow key={split.userId} split={split} index={index} />
        ))}
      </Card>
    </Column>
  );
}

function InviteForm({ team }: { team: Team }) {
  const { t } = useTranslation();
  const { saveAndClose, isSaving } = useSaveAndClose(useInvitePartner(), t('team.invite.sent'));
  const ownerPercent = getMemberPercent(team, team.ownerId);
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: { email: '', splitPercent: Math.min(DEFAULT_OFFER_PERCENT, ownerPercent) },
    onSubmit: ({ value, formApi }) =>
      saveAndClose(value, (error) => showSubmitError(formApi, error)),
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  const validateOffer = ({ value }: { value: number }) =>
    value > ownerPercent ? t('fieldErrors.exceeds_owner_share') : undefined;

  return (
    <FormScreen
      header={<ScreenHeader title={t('team.invite.action')} />}
      footer={
        <Button label={t('team.invite.send')} isPending={isSaving} onPress={form.handleSubmit} />
      }
    >
      <OfflineBanner />
      <PageTitle title={t('team.invite.title')} subtitle={t('team.invite.message')} />
      <form.AppField name="email" validators={validateWith(parseEmail)}>
        {(field) => (
          <field.TextField {...EMAIL_INPUT_PROPS} label={t('common.email')} autoComplete="off" />
        )}
      </form.AppField>
      <form.Field name="splitPercent" validators={{ onChange: validateOffer }}>
        {(field) => (
          <OfferEditor
            team={team}
            percent={field.state.value}
            error={field.state.meta.errors[0]}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <DiscardGuard hasUnsavedInput={isEdited && !isSaving} />
    </FormScreen>
  );
}

export function TeamInviteScreen() {
  const { t } = useTranslation();
  return (
    <OwnedTeamLoader title={t('team.invite.action')}>
      {(team) => <InviteForm team={team} />}
    </OwnedTeamLoader>
  );
}
