import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { useBarOffset, useBottomInset } from '@/hooks/use-bottom-inset';
import { useRefreshControl } from '@/hooks/use-refresh-control';

/** The white page of a screen, clear of the status bar. */
export function Screen({ children }: { children: ReactNode }) {
  return <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

interface ScreenScrollViewProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content, with the gutter and a gap between its children. */
export function ScreenScrollView({ children, onRefresh }: ScreenScrollViewProps) {
  const paddingBottom = useBottomInset();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      contentContainerStyle={[screenContentStyle, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

/** The raised bar at the bottom that holds a screen's main action. */
export function ScreenFooter({
  children,
  onLayout,
}: {
  children: ReactNode;
  onLayout?: (event: LayoutChangeEvent) => void;
}) {
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: useBarOffset() + spacing.xs }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: 10,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.footer,
  },
});

export const screenContentStyle = styles.content;
