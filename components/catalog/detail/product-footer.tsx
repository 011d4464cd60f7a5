import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Departure } from '@domain/availability';
import type { Party } from '@domain/commission';
import { formatCustomerMoney } from '@domain/money';
import { useFormatParty } from '@/components/sales/use-format-party';
import { Amount } from '@/components/ui/amount';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsOnline } from '@/hooks/use-is-online';

interface ProductFooterProps {
  totalMxn: number;
  party: Party;
  departure: Departure | undefined;
  onCreateSale: () => void;
}

export function ProductFooter({ totalMxn, party, departure, onCreateSale }: ProductFooterProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { isCommissionHidden } = useCommissionVisibility();
  const formatParty = useFormatParty();
  const isOnline = useIsOnline();

  return (
    <ScreenFooter>
      <Row gap="md">
        <Column fill>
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
        </Column>
        <Button
          label={t('common.createSale')}
          isDisabled={!isOnline}
          onPress={onCreateSale}
          style={styles.button}
        />
      </Row>
      {!isOnline && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('catalog.product.offlineSale')}
        </Text>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { width: '52%' } });
