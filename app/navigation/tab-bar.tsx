import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { useLeadBadgeCount } from '@/store/api/leads';
import type { TabParams } from './routes';
import { TabButton } from './tab-button';

const FADE_COLORS = [colors.transparentBackground, colors.background, colors.background] as const;

/** The floating capsule, on a gradient that fades out the content that scrolls under it. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const paddingBottom = useBarOffset();
  const leadCount = useLeadBadgeCount();

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <LinearGradient colors={FADE_COLORS} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.capsule}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as keyof TabParams}
            isSelected={index === state.index}
            badgeCount={name === 'Leads' ? leadCount : 0}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: 0, bottom: 0, left: 0, paddingHorizontal: spacing.md },
  capsule: {
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.tabBar,
  },
});
