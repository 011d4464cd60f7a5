import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ReportCheckInSheet } from '@/components/wallet/report-check-in-sheet';
import type { Sale } from '@/store/api/sales';

/** For a paid sale whose date has passed. */
export function MissingCheckInButton({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      {sale.missingCheckInReportedAt ? (
        <Banner tone="primary" message={t('sales.detail.missingCheckInReported')} />
      ) : (
        <Button
          variant="outline"
          icon="flag-outline"
          label={t('wallet.pending.report')}
          onPress={() => setSheetOpen(true)}
        />
      )}
      <ReportCheckInSheet
        saleId={sale.id}
        code={sale.code}
        isOpen={isSheetOpen}
        onClose={() => setSheetOpen(false)}
      />
    </>
  );
}
