import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useOpenStatement } from '@/store/api/wallet';
import { getErrorMessage } from '@/utils/error-message';
import { listMonths } from '@domain/calendar';
import { capitalizeText } from '@domain/text';

interface StatementSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  firstEarnedOn: string;
  today: string;
}

function MonthList({ firstEarnedOn, today, onClose }: Omit<StatementSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { mutate, isPending, variables: selectedMonth, error } = useOpenStatement();
  const openStatement = (month: string) => {
    if (!isPending) mutate(month, { onSuccess: onClose });
  };
  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <ListGroup>
        {listMonths(firstEarnedOn, today).map((month) => (
          <ListRow
            key={month}
            title={capitalizeText(formatDate(`${month}-01`, 'monthYear'))}
            subtitle={today.startsWith(month) ? t('wallet.statement.inProgress') : undefined}
            accessory={
              isPending && month === selectedMonth ? (
                <ActivityIndicator
                  color={colors.primary}
                  accessibilityLabel={t('common.loading')}
                />
              ) : (
                <Icon name="download-outline" color="primary" />
              )
            }
            onPress={() => openStatement(month)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function StatementSheet({ isOpen, ...props }: StatementSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={t('wallet.statement.title')}>
      <Text color="neutral">{t('wallet.statement.message')}</Text>
      <MonthList {...props} />
    </Sheet>
  );
}
