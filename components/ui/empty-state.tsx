import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type BadgeColor, colors, radii, spacing } from '@/constants/theme';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Column } from './stack';
import { Text } from './text';

/** Below this window height the full illustration pushes the action under the tab bar. */
const MIN_REGULAR_HEIGHT = 700;
const COMPACT_SCALE = 0.6;

interface EmptyStateProps {
  icon: IconName;
  color?: BadgeColor;
  /** Two small badges around the main one. */
  accentIcons?: [IconName, IconName];
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, color, accentIcons, title, message, action }: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const scale = isCompact ? COMPACT_SCALE : 1;
  return (
    <Column
      gap="sm"
      align="center"
      justify="center"
      style={[styles.container, isCompact && styles.compactContainer]}
    >
      <View
        style={[
          styles.illustration,
          { width: 160 * scale, height: 160 * scale, marginBottom: spacing.md * scale },
        ]}
      >
        <IconBadge icon={icon} color={color} size={88 * scale} />
        {accentIcons && (
          <>
            <View style={styles.topAccent}>
              <IconBadge icon={accentIcons[0]} color="green" size={44 * scale} />
            </View>
            <View style={styles.bottomAccent}>
              <IconBadge icon={accentIcons[1]} color="orange" size={36 * scale} />
            </View>
          </>
        )}
      </View>
      <Text role="heading" variant="price" weight="semibold" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button variant="outline" {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xxl },
  compactContainer: { padding: spacing.sm, paddingBottom: spacing.lg },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryWash,
  },
  topAccent: { position: 'absolute', top: '7%', right: -4 },
  bottomAccent: { position: 'absolute', bottom: '7%', left: 0 },
  action: { alignSelf: 'stretch', marginTop: spacing.md },
});
