import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii } from '@/constants/theme';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import { playSelectionHaptic } from '@/utils/haptics';
import type { TabParams } from './routes';

const TAB_ICONS = {
  Catalog: 'compass',
  Sales: 'receipt',
  Leads: 'people',
  Wallet: 'wallet',
  Profile: 'person',
} as const;

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const color = isSelected ? 'primary' : 'onPrimary';
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('tabs.withCount', { label, count: badgeCount }) : label}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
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
        style={isCompact ? styles.compactLabel : styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.background },
  icon: { paddingHorizontal: 12 },
  label: { paddingHorizontal: 5, fontSize: 11.5 },
  // Keeps the label inside the curve of the selected tab.
  compactLabel: { paddingHorizontal: 7, fontSize: 10.5 },
});
