import { useTranslation } from 'react-i18next';
import { PRODUCT_CATEGORIES } from '@domain/product';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { useFavouriteProductIds } from '@/store/api/catalog';
import { CATEGORY_ICONS } from '../catalog-icons';
import type { SearchState } from './search-state';
import { usePicksTitle } from './use-picks-title';

type Group = SearchState['group'];

export function GroupChips({
  group,
  onChange,
}: {
  group: Group;
  onChange: (group: Group) => void;
}) {
  const { t } = useTranslation();
  const picksTitle = usePicksTitle();
  const hasFavourites = !!useFavouriteProductIds().data?.length;

  const renderChip = (value: Group, label: string, icon?: IconName) => (
    <Chip
      key={value}
      label={label}
      icon={icon}
      isSelected={value === group}
      onPress={() => onChange(value === group ? 'all' : value)}
    />
  );
  return (
    <ChipRow>
      {renderChip('all', t('catalog.all'))}
      {group === 'recommended' && renderChip('recommended', picksTitle, 'sparkles-outline')}
      {(hasFavourites || group === 'favourites') &&
        renderChip('favourites', t('catalog.favourites'), 'heart-outline')}
      {PRODUCT_CATEGORIES.map((category) =>
        renderChip(category, t(`catalog.categories.${category}`), CATEGORY_ICONS[category]),
      )}
    </ChipRow>
  );
}
