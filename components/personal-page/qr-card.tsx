import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Brand } from '@/components/ui/brand';
import { QrCode } from '@/components/ui/qr-code';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { PersonalPage } from '@/store/api/personal-page';

const MAX_QR_SIZE = 260;
const MAX_QR_HEIGHT_RATIO = 0.32;

/** A traveller reads this: it is in both languages and shows no commission. */
export function QrCard({ page }: { page: PersonalPage }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Column gap="md" style={styles.card}>
      <Row gap="md" style={styles.header}>
        <Brand isInverse hasName={false} size={40} />
        <Column fill>
          <Text variant="label" color="onPrimary">
            {t('personalPage.cardPrompt', { lng: 'en' })}
          </Text>
          <Text color="onPrimary">{t('personalPage.cardPrompt', { lng: 'es' })}</Text>
        </Column>
      </Row>
      <Column align="center" style={styles.code}>
        <QrCode
          value={page.url}
          label={t('personalPage.qrLabel')}
          size={Math.min(MAX_QR_SIZE, height * MAX_QR_HEIGHT_RATIO)}
        />
        <Text role="heading" variant="price" align="center">
          {page.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {page.url.replace(/^https?:\/\//, '')}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radii.wallet, backgroundColor: colors.primary },
  header: { paddingHorizontal: spacing.xs },
  code: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.background },
});
