import { StyleSheet, View } from 'react-native';
import { type Split, sumSplitPercents } from '@domain/split';
import { colors, radii } from '@/constants/theme';
import { getMemberColors } from './member-colors';

/** One segment per member, and a grey one for the unassigned remainder. The rows give the numbers. */
export function SplitBar({ splits }: { splits: readonly Split[] }) {
  const segments = [
    ...splits.map((split, index) => ({
      percent: split.splitPercent,
      fill: getMemberColors(index).fill,
    })),
    { percent: 100 - sumSplitPercents(splits), fill: colors.border },
  ];
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(
        ({ percent, fill }, index) =>
          percent > 0 && <View key={index} style={{ flex: percent, backgroundColor: fill }} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 16, overflow: 'hidden', borderRadius: radii.pill },
});
