import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import type { ToastContent } from '@/utils/toast';
import { IconBadge } from './icon-badge';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const BADGES = {
  success: { icon: 'checkmark', color: 'green' },
  danger: { icon: 'alert', color: 'orange' },
  primary: { icon: 'notifications', color: 'blue' },
} as const;

function ToastCard({ title, message, tone = 'primary', onPress }: ToastContent) {
  return (
    <View style={styles.container}>
      <Touchable
        testID="toast"
        style={styles.card}
        onPress={() => {
          Toast.hide();
          onPress?.();
        }}
      >
        <IconBadge {...BADGES[tone]} size={36} />
        <Column fill>
          <Text weight="semibold">{title}</Text>
          {message ? (
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {message}
            </Text>
          ) : null}
        </Column>
      </Touchable>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  return (
    <Toast config={TOAST_CONFIG} type="message" topOffset={useSafeAreaInsets().top + spacing.sm} />
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', paddingHorizontal: spacing.gutter },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
});
