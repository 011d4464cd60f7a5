import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';

/** Decorative: text next to it must state the progress. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill, backgroundColor: colors.primaryMuted },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
});
