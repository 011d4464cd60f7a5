import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Text } from './text';

/** Sits on the top right corner of its parent. The parent's label must state the count. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.badge} aria-hidden>
      <Text variant="chip" color="onPrimary" maxFontSizeMultiplier={1} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 19,
    height: 19,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.counter,
  },
});
