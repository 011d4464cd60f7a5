import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LeadFilter } from '@domain/lead';
import { EmptyState } from '@/components/ui/empty-state';

interface LeadsEmptyStateProps {
  cause: 'no_leads' | 'search' | LeadFilter;
  /** Clears the search and the filter. */
  onReset: () => void;
}

export function LeadsEmptyState({ cause, onReset }: LeadsEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const browseAction = {
    label: t('common.browseCatalog'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }),
  };
  const resetAction = { label: t('leads.showOpen'), onPress: onReset };

  if (cause === 'no_leads') {
    return (
      <EmptyState
        icon="people"
        accentIcons={['chatbubble-ellipses', 'airplane']}
        title={t('leads.emptyTitle')}
        message={t('leads.emptyMessage')}
        action={browseAction}
      />
    );
  }
  if (cause === 'search') {
    return (
      <EmptyState
        icon="search"
        title={t('leads.noResultsTitle')}
        message={t('leads.noResultsMessage')}
        action={resetAction}
      />
    );
  }
  return (
    <EmptyState
      icon={cause === 'won' ? 'trophy' : 'checkmark-done'}
      title={t(`leads.emptyFilter.${cause}.title`)}
      message={t(`leads.emptyFilter.${cause}.message`)}
      action={cause === 'open' ? browseAction : resetAction}
    />
  );
}
