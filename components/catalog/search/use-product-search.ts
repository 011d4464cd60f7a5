import { useState } from 'react';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { countFilters, type SearchState, UNFILTERED_STATE } from './search-state';
import { useMatchingProducts } from './use-matching-products';

/** The state of a product search and its results. `defaultZone` applies until another is chosen. */
export function useProductSearch(defaultZone: string | null) {
  const { isCommissionHidden } = useCommissionVisibility();
  const [choices, setChoices] = useState<Partial<SearchState>>({});

  const { sort = 'recommended' } = choices;
  const state: SearchState = {
    ...UNFILTERED_STATE,
    zone: defaultZone,
    ...choices,
    sort: isCommissionHidden && sort === 'commission' ? 'recommended' : sort,
  };
  return {
    state,
    update: (changes: Partial<SearchState>) =>
      setChoices((current) => ({ ...current, ...changes })),
    /** Whether anything but the zone narrows the results. */
    isFiltered: state.q.trim() !== '' || state.group !== 'all' || countFilters(state.filters) > 0,
    ...useMatchingProducts(state),
  };
}

export type ProductSearch = ReturnType<typeof useProductSearch>;
