import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import type { SaleSummary } from '@/store/api/sales';
import { SaleOverview } from './sale-overview';

export const SaleRow = memo(function SaleRow({ sale }: { sale: SaleSummary }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Sale', { saleId: sale.id })} style={styles.card}>
      <SaleOverview sale={sale} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: spacing.md } });
