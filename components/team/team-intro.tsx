import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list-row';

/** What a team does, for a partner without one. */
export function TeamIntro() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="people"
        accentIcons={['cash', 'pie-chart']}
        title={t('team.intro.title')}
        message={t('team.intro.message')}
      />
      <ListGroup>
        <ListRow
          icon="people"
          title={t('team.intro.poolTitle')}
          subtitle={t('team.intro.poolMessage')}
        />
        <ListRow
          icon="pie-chart"
          badgeColor="orange"
          title={t('team.intro.splitTitle')}
          subtitle={t('team.intro.splitMessage')}
        />
        <ListRow
          icon="cash"
          badgeColor="green"
          title={t('team.intro.payTitle')}
          subtitle={t('team.intro.payMessage')}
        />
      </ListGroup>
    </>
  );
}
