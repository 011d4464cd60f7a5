import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { useFavouriteProductIds } from '@/store/api/catalog';
import { UNFILTERED_STATE } from './search-state';
import type { ProductSearch } from './use-product-search';

/** Says why the list is empty, and offers the step that fills it. */
export function NoResults({ search }: { search: ProductSearch }) {
  const { t } = useTranslation();
  const hasFavourites = !!useFavouriteProductIds().data?.length;
  const { state, update, isFiltered, otherZoneCount } = search;
  const clearFilters = () => update(UNFILTERED_STATE);
  const otherZonesAction =
    otherZoneCount > 0
      ? {
          label: t('catalog.otherZones', { count: otherZoneCount }),
          onPress: () => update({ zone: null }),
        }
      : undefined;

  if (!isFiltered) {
    return (
      <EmptyState
        icon="compass"
        accentIcons={['boat', 'sunny']}
        title={t('catalog.empty.zoneTitle')}
        message={t(otherZonesAction ? 'catalog.empty.zoneMessage' : 'catalog.empty.catalogMessage')}
        action={otherZonesAction}
      />
    );
  }
  if (state.group === 'favourites' && !hasFavourites) {
    return (
      <EmptyState
        icon="heart"
        color="pink"
        title={t('catalog.empty.favouritesTitle')}
        message={t('catalog.empty.favouritesMessage')}
        action={{ label: t('common.browseCatalog'), onPress: clearFilters }}
      />
    );
  }
  if (otherZonesAction) {
    return (
      <EmptyState
        icon="map"
        title={t('catalog.empty.matchInZoneTitle', { zone: state.zone })}
        message={t('catalog.empty.matchInZoneMessage')}
        action={otherZonesAction}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('catalog.empty.matchTitle')}
      message={t('catalog.empty.matchMessage')}
      action={{ label: t('catalog.filters.clear'), onPress: clearFilters }}
    />
  );
}
