import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { sumSplitPercents } from '@domain/split';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FormScreen } from '@/components/form/form-screen';
import { OwnedTeamLoader } from '@/components/team/owned-team-loader';
import { PendingInvitations } from '@/components/team/pending-invitations';
import { PercentStepper } from '@/components/team/percent-stepper';
import { SplitBar } from '@/components/team/split-bar';
import { SplitRow } from '@/components/team/split-row';
import { SplitTotalBanner } from '@/components/team/split-total-banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PageTitle } from '@/components/ui/page-title';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { type Team, useUpdateSplits } from '@/store/api/team';
import { getErrorMessage } from '@/utils/error-message';
import { getMemberPercent } from '@/utils/team-splits';
import { showToast } from '@/utils/toast';

/** A longer list or a shorter window would hide the total, so the footer shows it instead. */
const MAX_MEMBERS_ABOVE_TOTAL = 3;
const MIN_WINDOW_HEIGHT = 700;

function SplitsForm({ team }: { team: Team }) {
  const { t } = useTranslation();
  const { saveAndClose, isSaving } = useSaveAndClose(useUpdateSplits(), t('team.splits.saved'));
  // Only the edits are state, so a member who joins or leaves meanwhile shows up in the form.
  const [editedPercents, setEditedPercents] = useState<Record<string, number>>({});
  const splits = team.members.map(({ userId, name, splitPercent }) => ({
    userId,
    name,
    splitPercent: editedPercents[userId] ?? splitPercent,
  }));
  const isEdited = splits.some(
    (split) => split.splitPercent !== getMemberPercent(team, split.userId),
  );
  const totalPercent = sumSplitPercents(splits);
  const windowHeight = useWindowDimensions().height;
  const isTotalInFooter =
    splits.length > MAX_MEMBERS_ABOVE_TOTAL || windowHeight < MIN_WINDOW_HEIGHT;

  function submitSplits() {
    const showRefusal = (message: string) =>
      showToast({ tone: 'danger', title: t('team.splits.notSaved'), message });
    if (totalPercent !== 100) return showRefusal(t('team.splits.mustTotal'));
    saveAndClose(
      splits.map(({ userId, splitPercent }) => ({ userId, splitPercent })),
      (error) => showRefusal(getErrorMessage(error)),
    );
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('team.splits.title')} />}
      footer={
        <>
          {isTotalInFooter && <SplitTotalBanner totalPercent={totalPercent} />}
          <Button label={t('team.splits.save')} isPending={isSaving} onPress={submitSplits} />
        </>
      }
    >
      <OfflineBanner />
      <PageTitle title={team.name} subtitle={t('team.splits.message')} />
      <SplitBar splits={splits} />
      <Card>
        {splits.map((split, index) => (
          <SplitRow key={split.userId} split={split} index={index}>
            <PercentStepper
              name={split.name}
              percent={split.splitPercent}
              onChange={(percent) =>
                setEditedPercents((percents) => ({ ...percents, [split.userId]: percent }))
              }
            />
          </SplitRow>
        ))}
      </Card>
      {!isTotalInFooter && <SplitTotalBanner totalPercent={totalPercent} />}
      <PendingInvitations team={team} />
      <DiscardGuard hasUnsavedInput={isEdited && !isSaving} />
    </FormScreen>
  );
}

export function TeamSplitsScreen() {
  const { t } = useTranslation();
  return (
    <OwnedTeamLoader title={t('team.splits.title')}>
      {(team) => <SplitsForm team={team} />}
    </OwnedTeamLoader>
  );
}
