import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '@domain/money';
import { ProductRow } from '@/components/catalog/product-row';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useStartSale } from '@/hooks/use-start-sale';
import type { Product } from '@/store/api/catalog';
import type { Lead } from '@/store/api/leads';
import { getLeadParty, toSalePrefill } from './sale-prefill';
import type { LeadMatch } from './use-lead-matches';

interface MatchProps {
  lead: Lead;
  onSendProduct: (product: Product) => void;
}

function MatchCard({ lead, match, onSendProduct }: MatchProps & { match: LeadMatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSale = useStartSale();
  const { formatPrice } = useCommissionVisibility();
  const { product, totalMxn, shareMxn } = match;
  const saleParams = { productId: product.id, prefill: toSalePrefill(lead) };

  return (
    <View style={styles.card}>
      <ProductRow
        product={product}
        hasEarning={false}
        onPress={() => navigation.navigate('Product', saleParams)}
      />
      <Row style={styles.actions}>
        <Column fill accessible>
          {shareMxn !== undefined && (
            <Text weight="semibold" color="success">
              {t('catalog.partyEarning', { amount: formatMoney(shareMxn) })}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {`${t('leads.people', { count: getLeadParty(lead).adults })} · ${formatPrice(totalMxn)}`}
          </Text>
        </Column>
        <IconButton
          icon="paper-plane-outline"
          color="primary"
          label={t('leads.sendProductName', { name: product.name })}
          onPress={() => onSendProduct(product)}
        />
        <Button
          variant="tinted"
          label={t('leads.sellProduct')}
          accessibilityLabel={t('leads.sellProductName', { name: product.name })}
          onPress={() => startSale(saleParams)}
          style={styles.sellButton}
        />
      </Row>
    </View>
  );
}

export function LeadMatchesSection({ matches, ...props }: MatchProps & { matches: LeadMatch[] }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <SectionHeader title={t('leads.matches')} />
      {matches.map((match) => (
        <MatchCard key={match.product.id} match={match} {...props} />
      ))}
      {matches.length === 0 && <Text color="textSecondary">{t('leads.noMatches')}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  actions: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  sellButton: { minWidth: 72 },
});
