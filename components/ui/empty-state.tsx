import { StyleSheet, View } from 'react-native';
import { type BadgeColor, colors, radii, spacing } from '@/constants/theme';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Column } from './stack';
import { Text } from './text';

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
  return (
    <Column gap="sm" align="center" justify="center" style={styles.container}>
      <View style={styles.illustration}>
        <IconBadge icon={icon} color={color} size={88} />
        {accentIcons && (
          <>
            <View style={styles.topAccent}>
              <IconBadge icon={accentIcons[0]} color="green" size={44} />
            </View>
            <View style={styles.bottomAccent}>
              <IconBadge icon={accentIcons[1]} color="orange" size={36} />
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
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 160,
    height: 160,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryWash,
  },
  topAccent: { position: 'absolute', top: 12, right: -4 },
  bottomAccent: { position: 'absolute', bottom: 12, left: 0 },
  action: { alignSelf: 'stretch', marginTop: spacing.md },
});
