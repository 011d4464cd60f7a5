import { useTranslation } from 'react-i18next';
import { getFirstName } from '@domain/text';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { type FullSale, useCancelSale } from '@/store/api/sales';

export function CancelSaleSheet({ sale, onClose }: { sale: FullSale; onClose: () => void }) {
  const { t } = useTranslation();
  const cancelSale = useCancelSale(sale.id);
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('sales.cancel.title')}
      message={t('sales.cancel.message', { name: getFirstName(sale.customerName) })}
      confirmLabel={t('sales.cancel.confirm')}
      cancelLabel={t('sales.cancel.keep')}
      isPending={cancelSale.isPending}
      error={cancelSale.error}
      onConfirm={() => cancelSale.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
