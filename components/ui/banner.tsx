import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle-outline',
};

interface BannerProps {
  tone: Tone;
  /** A short lead-in, shown in bold before `message`. */
  title?: string;
  message: string;
  icon?: IconName;
  onPress?: () => void;
}

export function Banner({ tone, title, message, icon = DEFAULT_ICONS[tone], onPress }: BannerProps) {
  const { text: color, background } = tones[tone];
  const style = [styles.banner, { backgroundColor: background }];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Text color={color} style={styles.text}>
        {title ? <Text color={color} weight="semibold">{`${title} `}</Text> : null}
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} color={color} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
