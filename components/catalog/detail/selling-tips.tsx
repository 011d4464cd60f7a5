import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { ListSection } from './product-section';

export function SellingTips({ tips }: { tips: string[] }) {
  const { t } = useTranslation();
  const { isCommissionHidden } = useCommissionVisibility();
  if (isCommissionHidden || tips.length === 0) return null;
  return (
    <View style={styles.panel}>
      <ListSection
        title={t('catalog.product.sellingTips')}
        items={tips}
        icon="bulb-outline"
        iconColor="primary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryWash,
  },
});
