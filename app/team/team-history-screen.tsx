import { useTranslation } from 'react-i18next';
import { TeamChangeCard } from '@/components/team/team-change-card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import { radii } from '@/constants/theme';
import { useMe } from '@/store/api/account';
import { type TeamChange, useTeamChanges } from '@/store/api/team';

const renderChange = (change: TeamChange) => <TeamChangeCard change={change} />;

export function TeamHistoryScreen() {
  const { t } = useTranslation();
  const changesQuery = useTeamChanges(useMe().teamId);
  return (
    <Screen>
      <ScreenHeader title={t('team.history.title')} />
      <PagedList
        query={changesQuery}
        renderItem={renderChange}
        skeleton={<SkeletonCards leadingSize={40} leadingRadius={radii.pill} />}
        emptyState={
          <EmptyState
            icon="time"
            title={t('team.history.emptyTitle')}
            message={t('team.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
