import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/stack';

/** Wraps instead of scrolling: on Android a sheet's drag gesture blocks a horizontal scroll. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return (
    <Row wrap style={styles.group}>
      {children}
    </Row>
  );
}

// A chip's touch target already separates the rows.
const styles = StyleSheet.create({ group: { rowGap: 0 } });
