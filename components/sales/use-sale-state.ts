import { getEffectiveState, type SaleState } from '@domain/sale-state';
import { useNow } from '@/hooks/use-now';

/** A link that expires while it is on screen, or in the offline cache, shows as expired. */
export function useSaleState({
  state,
  expiresAt,
}: {
  state: SaleState;
  expiresAt?: string | null;
}): SaleState {
  const now = useNow();
  return expiresAt ? getEffectiveState({ state, expiresAt }, now) : state;
}

export function canEarnCommission(state: SaleState): boolean {
  return state === 'awaiting_payment' || state === 'paid' || state === 'checked_in';
}
