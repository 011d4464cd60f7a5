import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { LineList } from '@/components/wallet/line-list';
import { renderPayoutLine } from '@/components/wallet/line-row';
import { useDateFormat } from '@/hooks/use-date-format';
import { usePayoutLines } from '@/store/api/wallet';
import { getPeriodEnd } from '@domain/payout';
import type { ScreenProps } from '../navigation/routes';

export function PayoutLinesScreen({ route, navigation }: ScreenProps<'PayoutLines'>) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const lines = usePayoutLines(route.params);
  const { from, to } = route.params;
  const label =
    from === to
      ? t('wallet.lines.payDate', { date: formatDate(to, 'longWeekdayDayMonth') })
      : t('wallet.lines.payDateRange', {
          from: formatDate(from, 'dayMonth'),
          to: formatDate(to, 'dayMonth'),
        });
  return (
    <Screen>
      <ScreenHeader title={t('wallet.lines.title')} />
      <LineList
        lines={lines}
        label={label}
        explanation={t('wallet.lines.checkInRange', {
          date: formatDate(getPeriodEnd(to), 'longWeekdayDayMonth'),
        })}
        renderLine={renderPayoutLine}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t('wallet.lines.emptyTitle')}
            message={t('wallet.lines.emptyMessage', {
              date: formatDate(to, 'longWeekdayDayMonth'),
            })}
            action={{ label: t('wallet.backToWallet'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
