import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { useLeadBadgeCount } from '@/store/api/leads';
import { playSelectionHaptic } from '@/utils/haptics';
import type { TabParams } from './routes';

const TAB_ICONS = {
  Catalog: 'compass',
  Sales: 'receipt',
  Leads: 'people',
  Wallet: 'wallet',
  Profile: 'person',
} as const;

/** The floating capsule. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottom = useBarOffset();
  const leadCount = useLeadBadgeCount();

  return (
    <View role="tablist" style={[styles.capsule, { bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onPrimary';
        const label = t(`tabs.${name}`);
        const badgeCount = name === 'Leads' ? leadCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? t('tabs.withCount', { label, count: badgeCount }) : label}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => {
              playSelectionHaptic();
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <View style={styles.icon}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={21}
                color={color}
              />
              <CountBadge count={badgeCount} />
            </View>
            <Text
              variant="chip"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.tabBar,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.background },
  icon: { paddingHorizontal: 10 },
  label: { paddingHorizontal: 5, fontSize: 11.5 },
});
