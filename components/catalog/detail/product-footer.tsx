import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Departure } from '@domain/availability';
import type { Party } from '@domain/commission';
import { formatCustomerMoney, formatMoney } from '@domain/money';
import { useFormatParty } from '@/components/sales/use-format-party';
import { Amount } from '@/components/ui/amount';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Earnings } from '@/hooks/use-earnings';
import { useIsOnline } from '@/hooks/use-is-online';
import { OfflineSaleNote } from '../offline-sale-note';

/** In a lower window the footer covers the commission preview, so it shows the earning itself. */
const MIN_TALL_WINDOW_HEIGHT = 740;

interface ProductFooterProps {
  earnings: Earnings;
  party: Party;
  departure: Departure | undefined;
  onCreateSale: () => void;
}

export function ProductFooter({ earnings, party, departure, onCreateSale }: ProductFooterProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { isCommissionHidden } = useCommissionVisibility();
  const formatParty = useFormatParty();
  const isOnline = useIsOnline();
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const { totalMxn, shareMxn } = earnings;

  return (
    <ScreenFooter>
      <Row gap="md" justify="space-between">
        <Column style={styles.summary}>
          {isCommissionHidden ? (
            <Text variant="price" numberOfLines={1} adjustsFontSizeToFit>
              {formatCustomerMoney(totalMxn)}
            </Text>
          ) : (
            <Amount amountMxn={totalMxn} />
          )}
          <Text variant="caption" color="textSecondary">
            {formatParty(party)}
          </Text>
          {departure && (
            <Text variant="caption" color="textSecondary">
              {`${formatDay(departure.date)} · ${departure.slot}`}
            </Text>
          )}
          {isWindowShort && !isCommissionHidden && (
            <Text variant="caption" weight="semibold" color="success">
              {t('catalog.partyEarning', { amount: formatMoney(shareMxn) })}
            </Text>
          )}
        </Column>
        <Button
          label={t('common.createSale')}
          isDisabled={!isOnline}
          onPress={onCreateSale}
          style={styles.button}
        />
      </Row>
      <OfflineSaleNote />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1 },
  // The button gives way to a long total.
  button: { flex: 1, minWidth: 116, maxWidth: '52%' },
});
