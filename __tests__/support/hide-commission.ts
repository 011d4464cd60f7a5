import { act, renderHook } from '@testing-library/react-native';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';

/** Turns guest view on. Call it before rendering a screen. */
export function hideCommission(): void {
  const { result, unmount } = renderHook(useCommissionVisibility);
  act(() => result.current.setCommissionHidden(true));
  unmount();
}
