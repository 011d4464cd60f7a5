import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useReceivedInvitations } from '@/store/api/team';

/** The invitations to the partner's address. Renders nothing when there are none. */
export function ReceivedInvitations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: invitations, isLoadingError, refetch } = useReceivedInvitations();
  if (isLoadingError)
    return <Banner tone="warning" message={t('team.received.loadFailed')} onPress={refetch} />;
  if (!invitations?.length) return null;

  return (
    <ListGroup title={t('team.received.listTitle')}>
      {invitations.map(({ id, state, teamName, ownerName, splitPercent }) => (
        <ListRow
          key={id}
          icon={state === 'invited' ? 'mail' : 'close'}
          badgeColor={state === 'invited' ? 'green' : 'orange'}
          title={teamName}
          subtitle={
            state === 'invited'
              ? t('team.received.summary', { ownerName, percent: splitPercent })
              : t('team.received.closed')
          }
          onPress={() => navigation.navigate('TeamInvitation', { invitationId: id })}
        />
      ))}
    </ListGroup>
  );
}
