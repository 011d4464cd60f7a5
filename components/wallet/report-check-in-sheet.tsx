import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useReportMissingCheckIn } from '@/store/api/wallet';
import { playSuccessHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/toast';
import { formatBookingCode } from '@domain/text';

interface ReportCheckInSheetProps {
  saleId: string;
  code: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportCheckInSheet({ saleId, code, isOpen, onClose }: ReportCheckInSheetProps) {
  const { t } = useTranslation();
  const report = useReportMissingCheckIn();
  const closeSheet = () => {
    report.reset();
    onClose();
  };
  const sendReport = () =>
    report.mutate(saleId, {
      onSuccess() {
        closeSheet();
        playSuccessHaptic();
        showToast({ tone: 'success', title: t('wallet.pending.reportSent') });
      },
    });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('wallet.pending.reportTitle')}
      message={t('wallet.pending.reportMessage', { code: formatBookingCode(code) })}
      confirmLabel={t('wallet.pending.reportConfirm')}
      isPending={report.isPending}
      error={report.error}
      onConfirm={sendReport}
      onClose={closeSheet}
    />
  );
}
