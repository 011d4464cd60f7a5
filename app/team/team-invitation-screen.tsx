import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { InvitationDetails } from '@/components/team/invitation-details';
import { TeamSkeleton } from '@/components/team/team-skeleton';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import {
  useAcceptInvitation,
  useDeclineInvitation,
  useReceivedInvitations,
} from '@/store/api/team';

export function TeamInvitationScreen({ navigation, route }: ScreenProps<'TeamInvitation'>) {
  const { t } = useTranslation();
  const { invitationId } = route.params;
  const invitationsQuery = useReceivedInvitations();
  const invitation = invitationsQuery.data?.find(({ id }) => id === invitationId);
  const isOpen = invitation?.state === 'invited';
  const acceptance = useSaveAndClose(
    useAcceptInvitation(),
    t('team.received.accepted', { teamName: invitation?.teamName }),
  );
  const refusal = useSaveAndClose(
    useDeclineInvitation(),
    t(isOpen ? 'team.received.declined' : 'team.received.dismissed'),
  );
  const isAnswering = acceptance.isSaving || refusal.isSaving;

  function renderContent() {
    if (isOpen) return <InvitationDetails invitation={invitation} />;
    if (invitation?.blockReason) {
      return (
        <EmptyState
          icon="mail-open"
          color="orange"
          title={invitation.teamName}
          message={t(`errors.${invitation.blockReason}`)}
        />
      );
    }
    // An answered invitation leaves the list just before this screen closes.
    if (!invitationsQuery.data || isAnswering)
      return <QueryPlaceholder query={invitationsQuery} skeleton={<TeamSkeleton />} />;
    return (
      <EmptyState
        icon="mail-open"
        title={t('team.received.goneTitle')}
        message={t('team.received.goneMessage')}
        action={{ label: t('team.viewTeam'), onPress: () => navigation.popTo('Team') }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('team.received.title')} />
      <ScreenScrollView onRefresh={invitationsQuery.refetch}>
        {invitation && <OfflineBanner query={invitationsQuery} />}
        {renderContent()}
      </ScreenScrollView>
      {invitation && (
        <ScreenFooter>
          {isOpen && (
            <Button
              label={t('team.received.accept')}
              isPending={acceptance.isSaving}
              isDisabled={invitation.blockReason !== null || refusal.isSaving}
              onPress={() => acceptance.saveAndClose(invitationId)}
            />
          )}
          <Button
            variant="outline"
            label={t(isOpen ? 'team.received.decline' : 'team.received.dismiss')}
            isPending={refusal.isSaving}
            isDisabled={acceptance.isSaving}
            onPress={() => refusal.saveAndClose(invitationId)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
