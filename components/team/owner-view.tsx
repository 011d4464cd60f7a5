import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import type { Team } from '@/store/api/team';
import { HistoryRow } from './history-row';
import { MemberList } from './member-list';
import { INITIAL_OWNER_SHEET_STATE, OwnerSheets, type OwnerSheetState } from './owner-sheets';
import { PendingInvitations } from './pending-invitations';
import { TeamWeekSection } from './team-week-section';

/** The team as its owner sees it. */
export function OwnerView({ team }: { team: Team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetState, setSheetState] = useState(INITIAL_OWNER_SHEET_STATE);
  const updateSheets = (changes: Partial<OwnerSheetState>) =>
    setSheetState((state) => ({ ...state, ...changes }));
  const hasTeammates = team.members.length > 1;

  return (
    <>
      <MemberList
        team={team}
        onSelect={
          hasTeammates ? (member) => updateSheets({ openSheet: 'memberMenu', member }) : undefined
        }
      />
      {hasTeammates && (
        <Button
          variant="tinted"
          icon="options-outline"
          label={t('team.splits.title')}
          onPress={() => navigation.navigate('TeamSplits')}
        />
      )}
      <PendingInvitations team={team} />
      <TeamWeekSection teamId={team.id} />
      <ListGroup title={t('team.manage.title')}>
        <HistoryRow />
        <ListRow
          icon="pencil"
          badgeColor="pink"
          title={t('team.name.renameTitle')}
          onPress={() => navigation.navigate('TeamName', { currentName: team.name })}
        />
        {hasTeammates && (
          <ListRow
            icon="key"
            badgeColor="green"
            title={t('team.manage.transfer')}
            onPress={() => updateSheets({ openSheet: 'ownerPicker' })}
          />
        )}
        <ListRow
          icon="trash"
          badgeColor="orange"
          titleColor="danger"
          title={t('team.manage.dissolve')}
          onPress={() => updateSheets({ openSheet: 'dissolve' })}
        />
      </ListGroup>
      <OwnerSheets team={team} {...sheetState} onChange={updateSheets} />
    </>
  );
}
