import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailRow } from '@/components/ui/detail-row';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import type { Amounts } from './use-sale-form';

interface PriceChangeSheetProps {
  shown: Amounts;
  current: Amounts;
  onConfirm: () => void;
  onClose: () => void;
}

export function PriceChangeSheet({ shown, current, ...sheet }: PriceChangeSheetProps) {
  const { t } = useTranslation();
  const { isCommissionHidden, formatPrice } = useCommissionVisibility();
  const describeChange = (name: keyof Amounts) =>
    shown[name] === current[name]
      ? formatPrice(current[name])
      : t('sales.form.changedAmount', {
          current: formatPrice(current[name]),
          previous: formatPrice(shown[name]),
        });
  return (
    <ConfirmSheet
      {...sheet}
      isOpen
      title={t('sales.form.priceChangedTitle')}
      message={t('sales.form.priceChangedMessage')}
      confirmLabel={t('sales.form.acceptAmounts')}
    >
      <Card>
        <DetailRow label={t('sales.total')} value={describeChange('totalMxn')} />
        {!isCommissionHidden && (
          <DetailRow
            label={t('sales.youEarn')}
            value={describeChange('shareMxn')}
            color="success"
          />
        )}
      </Card>
    </ConfirmSheet>
  );
}
