import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { MemberView } from '@/components/team/member-view';
import { OwnerView } from '@/components/team/owner-view';
import { ReceivedInvitations } from '@/components/team/received-invitations';
import { SplitBar } from '@/components/team/split-bar';
import { TeamIntro } from '@/components/team/team-intro';
import { TeamSkeleton } from '@/components/team/team-skeleton';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PageTitle } from '@/components/ui/page-title';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useMe } from '@/store/api/account';
import { refetchTeam, useTeam } from '@/store/api/team';

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { t } = useTranslation();
  const me = useMe();
  const teamQuery = useTeam();
  const team = teamQuery.data;

  return (
    <Screen>
      <ScreenHeader title={t('team.title')} />
      <ScreenScrollView onRefresh={refetchTeam}>
        {team === undefined ? (
          <QueryPlaceholder query={teamQuery} skeleton={<TeamSkeleton />} />
        ) : (
          <>
            <OfflineBanner query={teamQuery} />
            <ReceivedInvitations />
          </>
        )}
        {team === null && <TeamIntro />}
        {team && (
          <>
            <PageTitle
              title={team.name}
              subtitle={t(team.members.length > 1 ? 'team.poolingRule' : 'team.soloRule')}
            />
            <SplitBar splits={team.members} />
            {team.ownerId === me.id ? <OwnerView team={team} /> : <MemberView team={team} />}
          </>
        )}
      </ScreenScrollView>
      {team === null && (
        <ScreenFooter>
          {me.kycState === 'approved' ? (
            <Button
              label={t('team.intro.create')}
              onPress={() => navigation.navigate('TeamName', {})}
            />
          ) : (
            <>
              <Text variant="caption" color="textSecondary" align="center">
                {t('team.intro.verifyFirst')}
              </Text>
              <Button
                label={t('team.intro.verify')}
                onPress={() => navigation.navigate('Identity')}
              />
            </>
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}
