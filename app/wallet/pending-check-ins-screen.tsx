import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { LineList } from '@/components/wallet/line-list';
import { PendingLineRow } from '@/components/wallet/pending-line-row';
import { ReportCheckInSheet } from '@/components/wallet/report-check-in-sheet';
import { useDateFormat } from '@/hooks/use-date-format';
import { type PendingLine, usePendingLines } from '@/store/api/wallet';
import type { ScreenProps } from '../navigation/routes';

export function PendingCheckInsScreen({ navigation }: ScreenProps<'PendingCheckIns'>) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const lines = usePendingLines();
  // The line outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [report, setReport] = useState<{ line: PendingLine; isOpen: boolean }>();

  const renderLine = useCallback(
    (line: PendingLine) => (
      <PendingLineRow line={line} onReport={() => setReport({ line, isOpen: true })} />
    ),
    [],
  );
  const getHeading = useCallback(
    (line: PendingLine) =>
      line.isOverdue ? t('wallet.pending.overdueHeading') : formatDay(line.date),
    [formatDay, t],
  );
  const urgentHeadings = useMemo(() => [t('wallet.pending.overdueHeading')], [t]);

  return (
    <Screen>
      <ScreenHeader title={t('wallet.pending.title')} />
      <LineList
        lines={lines}
        label={t('wallet.pending.label')}
        explanation={t('wallet.pending.message')}
        renderLine={renderLine}
        getHeading={getHeading}
        urgentHeadings={urgentHeadings}
        emptyState={
          <EmptyState
            icon="hourglass-outline"
            title={t('wallet.pending.emptyTitle')}
            message={t('wallet.pending.emptyMessage')}
            action={{
              label: t('common.browseCatalog'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Catalog' }),
            }}
          />
        }
      />
      {report && (
        <ReportCheckInSheet
          saleId={report.line.saleId}
          code={report.line.code}
          isOpen={report.isOpen}
          onClose={() => setReport({ ...report, isOpen: false })}
        />
      )}
    </Screen>
  );
}
