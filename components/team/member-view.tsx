import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useMe } from '@/store/api/account';
import { type Team, useRemoveMember } from '@/store/api/team';
import { getMemberPercent } from '@/utils/team-splits';
import { HistoryRow } from './history-row';
import { MemberList } from './member-list';
import { MutationSheet } from './mutation-sheet';

/** The team as a member who does not own it sees it. */
export function MemberView({ team }: { team: Team }) {
  const { t } = useTranslation();
  const me = useMe();
  const removeMember = useRemoveMember();
  const [isLeaveOpen, setLeaveOpen] = useState(false);
  return (
    <>
      <MemberList team={team} />
      <ListGroup title={t('team.manage.title')}>
        <HistoryRow />
        <ListRow
          icon="exit"
          badgeColor="orange"
          titleColor="danger"
          title={t('team.manage.leave')}
          onPress={() => setLeaveOpen(true)}
        />
      </ListGroup>
      <MutationSheet
        isOpen={isLeaveOpen}
        title={t('team.manage.leaveTitle', { teamName: team.name })}
        message={t('team.manage.leaveMessage', { percent: getMemberPercent(team, me.id) })}
        confirmLabel={t('team.manage.leave')}
        isDestructive
        mutation={removeMember}
        variables={me.id}
        successMessage={t('team.manage.left')}
        onClose={() => setLeaveOpen(false)}
      />
    </>
  );
}
