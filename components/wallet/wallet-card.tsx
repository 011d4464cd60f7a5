import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/ui/amount';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { UpcomingPayout, Wallet } from '@/store/api/wallet';
import { getPayDate } from '@domain/calendar';
import { formatAccount } from './format-account';
import { LabelledAmount } from './labelled-amount';
import { useOpenPayout } from './use-open-payout';

interface HeadlineProps {
  label: string;
  amountMxn: number;
  detail: string;
  /** Shows that the headline opens its lines. */
  hasChevron?: boolean;
}

function Headline({ label, amountMxn, detail, hasChevron }: HeadlineProps) {
  return (
    <>
      <Text weight="medium" color="onPrimary">
        {label}
      </Text>
      <Amount amountMxn={amountMxn} variant="amount" color="onPrimary" />
      <Row gap="xs">
        <Text variant="caption" color="onPrimary" style={styles.detail}>
          {detail}
        </Text>
        {hasChevron && <Icon name="chevron-forward" size={14} color="onPrimary" />}
      </Row>
    </>
  );
}

function NextPayout({ payout, today }: { payout: UpcomingPayout; today: string }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const openPayout = useOpenPayout();
  const destination = payout.account
    ? t('wallet.toAccount', { account: formatAccount(payout.account, t) })
    : t('wallet.noAccount');
  const isSent = payout.status === 'processing' || payout.status === 'failed';
  const details = [
    isSent ? t(`wallet.status.${payout.status}`) : t('wallet.sales', { count: payout.saleCount }),
    destination,
  ];
  return (
    <Touchable onPress={() => openPayout(payout)}>
      <Headline
        label={t(payout.payDate < today ? 'wallet.latePayout' : 'wallet.nextPayout', {
          date: formatDate(payout.payDate, 'longWeekdayDayMonth'),
        })}
        amountMxn={payout.amountMxn}
        detail={details.join(' · ')}
        hasChevron
      />
    </Touchable>
  );
}

export function WalletCard({
  wallet,
  nextPayout,
}: {
  wallet: Wallet;
  nextPayout?: UpcomingPayout;
}) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {nextPayout ? (
        <NextPayout payout={nextPayout} today={wallet.today} />
      ) : (
        <View accessible>
          <Headline
            label={t('wallet.noPayout')}
            amountMxn={0}
            detail={t('wallet.noPayoutHint', {
              date: formatDate(getPayDate(wallet.today), 'longWeekdayDayMonth'),
            })}
          />
        </View>
      )}
      <Touchable style={styles.pending} onPress={() => navigation.navigate('PendingCheckIns')}>
        <Icon name="hourglass-outline" size={18} color="onPrimary" />
        <LabelledAmount
          label={t('wallet.waitingForCheckIn')}
          labelColor="onPrimary"
          amountMxn={wallet.pendingCheckInMxn}
          amountColor="onPrimary"
          amountVariant="heading"
        />
        <Icon name="chevron-forward" size={16} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.wallet,
    backgroundColor: colors.primary,
  },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.highlightOnPrimary,
  },
  topCircle: { top: -70, right: -50, width: 190, height: 190 },
  bottomCircle: { bottom: -60, left: -40, width: 120, height: 120 },
  detail: { flexShrink: 1 },
  pending: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.shadeOnPrimary,
  },
});
