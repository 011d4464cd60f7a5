import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { Row } from '@/components/ui/stack';
import { useDateFormat } from '@/hooks/use-date-format';
import type { PendingLine } from '@/store/api/wallet';
import { LineRow } from './line-row';

interface PendingLineRowProps {
  line: PendingLine;
  onReport: () => void;
}

export function PendingLineRow({ line, onReport }: PendingLineRowProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  if (!line.isOverdue) return <LineRow line={line} time={line.slot} />;
  return (
    <LineRow line={line} time={`${formatDay(line.date)} ${line.slot}`}>
      {line.missingCheckInReportedAt ? (
        <Row>
          <Pill tone="warning" icon="flag" label={t('wallet.pending.reported')} />
        </Row>
      ) : (
        <Button
          variant="tinted"
          icon="flag-outline"
          label={t('wallet.pending.report')}
          onPress={onReport}
        />
      )}
    </LineRow>
  );
}
