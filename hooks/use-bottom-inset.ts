import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';

/** iOS's inset includes a margin above the home bar; Android's ends at the navigation buttons. */
const SYSTEM_BAR_MARGIN = Platform.OS === 'android' ? spacing.sm : 0;

/** The distance from the screen's bottom edge to a bar that sits on it. */
export function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_MARGIN, spacing.md);
}

/** The padding that keeps scrolling content clear of the home bar and the floating tab bar. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBarOffset() + (isInsideTabs ? sizes.tabBar : 0) + spacing.lg;
}
