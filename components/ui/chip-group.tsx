import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';

interface ChipGroupProps {
  /** Names the choice, and makes the chips one radio group. */
  label?: string;
  children: ReactNode;
}

/** Wraps instead of scrolling: on Android a sheet's drag gesture blocks a horizontal scroll. */
export function ChipGroup({ label, children }: ChipGroupProps) {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already separates the rows.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
