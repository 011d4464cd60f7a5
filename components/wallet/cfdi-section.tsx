import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { type Payout, useOpenCfdi } from '@/store/api/wallet';

const FORMATS = [
  { format: 'pdf', label: 'PDF', icon: 'document-text-outline' },
  { format: 'xml', label: 'XML', icon: 'code-slash-outline' },
] as const;

function CfdiCard({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const openCfdi = useOpenCfdi(payout.id);
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconBadge icon="receipt-outline" color="pink" size={36} />
        <Column fill>
          <Text weight="semibold">{t('wallet.cfdi.title')}</Text>
          <Text variant="chip" weight="regular" color="textSecondary" selectable>
            {payout.cfdiUuid}
          </Text>
        </Column>
      </Row>
      <Row>
        {FORMATS.map(({ format, label, icon }) => (
          <Button
            key={format}
            variant="outline"
            icon={icon}
            label={label}
            accessibilityLabel={t('wallet.cfdi.open', { format: label })}
            isPending={openCfdi.isPending && openCfdi.variables === format}
            onPress={() => openCfdi.mutate(format)}
            style={styles.button}
          />
        ))}
      </Row>
    </Card>
  );
}

export function CfdiSection({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (payout.cfdiStatus) {
    case 'issued':
      return <CfdiCard payout={payout} />;
    case 'pending':
      return <Banner tone="neutral" icon="receipt-outline" message={t('wallet.cfdi.pending')} />;
    case 'missing_tax_data':
      return (
        <Banner
          tone="warning"
          icon="receipt-outline"
          title={t('wallet.cfdi.missingTaxDataTitle')}
          message={t('wallet.cfdi.missingTaxData')}
          onPress={() => navigation.navigate('TaxData')}
        />
      );
    case 'not_requested':
      return null;
  }
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, button: { flex: 1 } });
