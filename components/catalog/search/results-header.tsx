import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PRODUCT_SORTS } from '@domain/catalog-filter';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SectionHeader } from '@/components/ui/section-header';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import type { ProductSearch } from './use-product-search';

interface ResultsHeaderProps {
  search: ProductSearch;
  /** The list leaves out the products featured above it. */
  omitsFeatured: boolean;
}

/** The list's title or result count, and the sort. */
export function ResultsHeader({ search, omitsFeatured }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const { isCommissionHidden } = useCommissionVisibility();
  const [isSortSheetOpen, setSortSheetOpen] = useState(false);
  const { state, update, products, isFiltered } = search;
  const sorts = PRODUCT_SORTS.filter((sort) => !isCommissionHidden || sort !== 'commission');
  const sortLabel = t(`catalog.sort.${state.sort}`);

  return (
    <>
      <SectionHeader
        title={
          isFiltered
            ? t('catalog.resultCount', { count: products.length })
            : t(omitsFeatured ? 'catalog.moreExperiences' : 'catalog.allExperiences')
        }
        action={{
          label: sortLabel,
          icon: 'swap-vertical',
          accessibilityLabel: t('catalog.sort.select', { sort: sortLabel }),
          onPress: () => setSortSheetOpen(true),
        }}
      />
      <OptionSheet
        isOpen={isSortSheetOpen}
        title={t('catalog.sort.title')}
        options={sorts.map((sort) => ({ value: sort, title: t(`catalog.sort.${sort}`) }))}
        selectedValue={state.sort}
        onSelect={(sort) => update({ sort })}
        onClose={() => setSortSheetOpen(false)}
      />
    </>
  );
}
