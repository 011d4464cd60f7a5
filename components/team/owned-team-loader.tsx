import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useMe } from '@/store/api/account';
import { type Team, useTeam } from '@/store/api/team';
import { TeamSkeleton } from './team-skeleton';

interface OwnedTeamLoaderProps {
  title: string;
  children: (team: Team) => ReactElement;
}

/** Renders an owner's screen, unless the team was transferred or dissolved from another device. */
export function OwnedTeamLoader({ title, children }: OwnedTeamLoaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const teamQuery = useTeam();
  if (teamQuery.data?.ownerId === me.id) return children(teamQuery.data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        {teamQuery.data === undefined ? (
          <QueryPlaceholder query={teamQuery} skeleton={<TeamSkeleton />} />
        ) : (
          <EmptyState
            icon="key"
            title={t('team.splits.ownerOnlyTitle')}
            message={t('team.splits.ownerOnlyMessage')}
            action={{
              label: t('team.viewTeam'),
              onPress: () => navigation.navigate('Team', undefined, { pop: true }),
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
