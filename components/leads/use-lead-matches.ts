import { useMemo } from 'react';
import { matchProducts } from '@domain/lead-matching';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useEarnings } from '@/hooks/use-earnings';
import { type Product, useCatalog } from '@/store/api/catalog';
import type { Lead } from '@/store/api/leads';
import { getLeadParty } from './sale-prefill';

export interface LeadMatch {
  product: Product;
  /** For the lead's whole party. `shareMxn` is absent while commission is hidden. */
  totalMxn: number;
  shareMxn?: number;
}

/** Matches against the cached catalog, so it works offline. `matches` is absent until that loads. */
export function useLeadMatches(lead: Lead) {
  const { data: products } = useCatalog();
  const calculateEarnings = useEarnings();
  const { isCommissionHidden } = useCommissionVisibility();

  return useMemo(() => {
    if (!products) return {};
    const matches = matchProducts(products, lead).map((product): LeadMatch => {
      const { totalMxn, shareMxn } = calculateEarnings(product, getLeadParty(lead));
      return { product, totalMxn, shareMxn: isCommissionHidden ? undefined : shareMxn };
    });
    return { matches, maxEarningMxn: Math.max(0, ...matches.map(({ shareMxn = 0 }) => shareMxn)) };
  }, [products, lead, calculateEarnings, isCommissionHidden]);
}
