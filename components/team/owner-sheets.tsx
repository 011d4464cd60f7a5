import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui/option-sheet';
import {
  type Team,
  useDissolveTeam,
  useRemoveMember,
  useTransferOwnership,
} from '@/store/api/team';
import { getMemberPercent, type NamedSplit } from '@/utils/team-splits';
import { MutationSheet } from './mutation-sheet';

export interface OwnerSheetState {
  openSheet: 'memberMenu' | 'ownerPicker' | 'transfer' | 'remove' | 'dissolve' | null;
  /** It outlives `openSheet`, so that a closing sheet keeps its text. */
  member: NamedSplit;
}

export const INITIAL_OWNER_SHEET_STATE: OwnerSheetState = {
  openSheet: null,
  member: { userId: '', name: '', splitPercent: 0 },
};

interface OwnerSheetsProps extends OwnerSheetState {
  team: Team;
  onChange: (changes: Partial<OwnerSheetState>) => void;
}

/** The owner's menus, and the confirmations that state each action's consequence. */
export function OwnerSheets({ team, openSheet, member, onChange }: OwnerSheetsProps) {
  const { t } = useTranslation();
  const transferOwnership = useTransferOwnership();
  const removeMember = useRemoveMember();
  const dissolveTeam = useDissolveTeam();
  const { name } = member;
  const teammates = team.members.filter(({ userId }) => userId !== team.ownerId);
  const closeSheet = () => onChange({ openSheet: null });

  function confirmTransfer(userId: string) {
    const newOwner = teammates.find((teammate) => teammate.userId === userId);
    if (newOwner) onChange({ openSheet: 'transfer', member: newOwner });
  }

  return (
    <>
      <OptionSheet
        isOpen={openSheet === 'memberMenu'}
        title={name}
        options={[
          {
            value: 'transfer',
            title: t('team.manage.makeOwner'),
            icon: 'key',
            badgeColor: 'green',
          },
          {
            value: 'remove',
            title: t('team.manage.remove'),
            icon: 'person-remove',
            badgeColor: 'orange',
            titleColor: 'danger',
          },
        ]}
        onSelect={(nextSheet) => onChange({ openSheet: nextSheet })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === 'ownerPicker'}
        title={t('team.manage.chooseOwner')}
        options={teammates.map((teammate) => ({
          value: teammate.userId,
          title: teammate.name,
          subtitle: teammate.email,
        }))}
        onSelect={confirmTransfer}
        onClose={closeSheet}
      />
      <MutationSheet
        isOpen={openSheet === 'transfer'}
        title={t('team.manage.transferTitle', { name })}
        message={t('team.manage.transferMessage', {
          percent: getMemberPercent(team, team.ownerId),
        })}
        confirmLabel={t('team.manage.transfer')}
        mutation={transferOwnership}
        variables={member.userId}
        successMessage={t('team.manage.transferred', { name })}
        onClose={closeSheet}
      />
      <MutationSheet
        isOpen={openSheet === 'remove'}
        title={t('team.manage.removeTitle', { name })}
        message={t('team.manage.removeMessage', { percent: member.splitPercent })}
        confirmLabel={t('team.manage.remove')}
        isDestructive
        mutation={removeMember}
        variables={member.userId}
        successMessage={t('team.manage.removed', { name })}
        onClose={closeSheet}
      />
      <MutationSheet
        isOpen={openSheet === 'dissolve'}
        title={t('team.manage.dissolveTitle', { teamName: team.name })}
        message={t('team.manage.dissolveMessage')}
        confirmLabel={t('team.manage.dissolve')}
        isDestructive
        mutation={dissolveTeam}
        variables={undefined}
        successMessage={t('team.manage.dissolved')}
        onClose={closeSheet}
      />
    </>
  );
}
