import { StyleSheet, View } from 'react-native';
import { badgeColors, colors, radii, spacing } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';

export interface TimelineStep {
  title: string;
  /** A date or time, on the right. */
  time?: string;
  detail?: string;
  status: 'done' | 'current' | 'upcoming' | 'stopped';
  /** Replaces the status's icon. */
  icon?: IconName;
}

const STATUS_ICONS = {
  done: 'checkmark',
  current: 'ellipse',
  stopped: 'close',
  upcoming: undefined,
} as const;

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View>
      {steps.map(({ title, time, detail, status, icon = STATUS_ICONS[status] }, index) => {
        const isLast = index === steps.length - 1;
        const isUpcoming = status === 'upcoming';
        return (
          <Row key={index} gap="md" align="stretch" accessible>
            <Column align="center">
              <View style={[styles.marker, styles[status]]}>
                {icon && (
                  <Icon name={icon} size={status === 'current' ? 9 : 13} color="onPrimary" />
                )}
              </View>
              {!isLast && <View style={styles.line} />}
            </Column>
            <Column fill style={!isLast && styles.spaced}>
              <Row align="flex-start">
                <Text
                  weight={isUpcoming ? 'regular' : 'semibold'}
                  color={isUpcoming ? 'textSecondary' : 'text'}
                  style={styles.title}
                >
                  {title}
                </Text>
                {time ? (
                  <Text variant="caption" color="textSecondary">
                    {time}
                  </Text>
                ) : null}
              </Row>
              {detail ? <Text color="neutral">{detail}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: radii.pill,
  },
  done: { backgroundColor: badgeColors.green },
  current: { backgroundColor: colors.primary },
  stopped: { backgroundColor: colors.textSecondary },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md + 2 },
  title: { flex: 1 },
});
