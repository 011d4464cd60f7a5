import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Wallet } from '@/store/api/wallet';
import { formatMoney } from '@domain/money';
import { sumAmounts } from '@domain/payout';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;

/** One bar per pay date. It renders nothing while every week is zero. */
export function WeeklyChart({ weeks }: { weeks: Wallet['recentWeeks'] }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useNavigation();
  const [firstWeek] = weeks;
  const lastWeek = weeks.at(-1);
  const maxMxn = Math.max(...weeks.map((week) => week.amountMxn));
  if (!firstWeek || !lastWeek || maxMxn === 0) return null;

  const openLines = (from: string, to: string) => navigation.navigate('PayoutLines', { from, to });
  const total = formatMoney(sumAmounts(weeks));
  const labelledWeeks = weeks.filter((_week, index) => index % 2 === 0);
  return (
    <Column gap="xs" style={styles.chart}>
      <SectionHeader
        title={t('wallet.recentWeeks', { weekCount: weeks.length })}
        action={{
          label: total,
          accessibilityLabel: t('wallet.recentWeeksTotal', {
            weekCount: weeks.length,
            amount: total,
          }),
          onPress: () => openLines(firstWeek.payDate, lastWeek.payDate),
        }}
      />
      <Row gap="none" style={styles.columns}>
        {weeks.map(({ payDate, amountMxn }) => (
          <Touchable
            key={payDate}
            aria-label={`${formatDate(payDate, 'long')}: ${formatMoney(amountMxn)}`}
            style={styles.barTarget}
            onPress={() => openLines(payDate, payDate)}
          >
            <View
              style={[
                styles.bar,
                { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * amountMxn) / maxMxn) },
                payDate === lastWeek.payDate && styles.lastBar,
                amountMxn === 0 && styles.emptyBar,
              ]}
            />
          </Touchable>
        ))}
      </Row>
      <Row gap="none" style={styles.columns} aria-hidden>
        {labelledWeeks.map(({ payDate }) => (
          <Text
            key={payDate}
            variant="chip"
            weight="regular"
            color="textSecondary"
            style={styles.label}
          >
            {formatDate(payDate, 'dayMonth')}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.xs },
  // The gaps belong to the touch targets, so the row reaches half a gap into each gutter.
  columns: { marginHorizontal: -spacing.xs },
  barTarget: {
    flex: 1,
    justifyContent: 'flex-end',
    height: MAX_BAR_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.primaryMuted },
  lastBar: { backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.neutralTint },
  label: { flex: 1, paddingLeft: spacing.xs },
});
