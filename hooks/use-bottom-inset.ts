import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';

/** The distance from the screen's bottom edge to a bar that sits on it. */
export function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The padding that keeps scrolling content clear of the home bar and the floating tab bar. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBarOffset() + (isInsideTabs ? sizes.tabBar : 0) + spacing.lg;
}
