import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type BadgeColor, type ColorName, colors, radii, spacing } from '@/constants/theme';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Short text before the chevron. */
  value?: string;
  icon?: IconName;
  badgeColor?: BadgeColor;
  titleColor?: ColorName;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  badgeColor,
  titleColor,
  accessory,
  onPress,
  isSelected,
}: ListRowProps) {
  const isRadio = isSelected !== undefined;
  // A narrow row has no room for a badge, a title and a value on one line.
  const isValueStacked = useIsCompactWidth() && icon !== undefined && !subtitle;
  const detail = isValueStacked ? value : subtitle;
  const content = (
    <>
      {icon && <IconBadge icon={icon} color={badgeColor} />}
      <Column fill>
        <Text variant="input" color={titleColor} weight={isSelected ? 'semibold' : undefined}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {value && !isValueStacked ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {accessory}
      {isRadio && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      )}
      {onPress && !accessory && !isRadio && (
        <Icon name="chevron-forward" size={18} color="inputBorder" />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** Rows in one bordered card, with a line between them. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" weight="medium" color="neutral">
          {title}
        </Text>
      ) : null}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && styles.separator}>
            {child}
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '38%' },
  group: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  separator: { borderTopWidth: 1, borderTopColor: colors.neutralTint },
});
