import { StyleSheet, View } from 'react-native';
import { radii, type Tone, tones } from '@/constants/theme';
import { Text } from './text';

function getInitials(name: string): string {
  const words = name.split(' ').slice(0, 2);
  return words
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  size = 44,
  tone = 'primary',
}: {
  name: string;
  size?: number;
  tone?: Tone;
}) {
  const { text, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        variant={size > 48 ? 'label' : 'body'}
        weight="semibold"
        color={text}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
