import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import type { FullSale, Sale } from '@/store/api/sales';
import { CancelSaleSheet } from './cancel-sale-sheet';
import { ResendVoucherSheet } from './resend-voucher-sheet';
import { SaleCommission } from './sale-commission';
import { SaleCustomerCard } from './sale-customer-card';
import { SaleProductLine } from './sale-product-line';
import { SaleStatusCard } from './sale-status-card';
import { SaleTimeline } from './sale-timeline';
import { useSaleActions } from './use-sale-actions';
import { useSaleState } from './use-sale-state';

/** What every holder of a share may read. */
function SaleProgress({ sale }: { sale: Sale }) {
  const state = useSaleState(sale);
  const { isCommissionHidden } = useCommissionVisibility();
  return (
    <>
      <SaleProductLine sale={sale} state={state} />
      <SaleTimeline sale={sale} state={state} />
      {!isCommissionHidden && <SaleCommission sale={sale} state={state} />}
    </>
  );
}

function FullSaleDetail({ sale }: { sale: FullSale }) {
  const { t } = useTranslation();
  const state = useSaleState(sale);
  const { actions, openSheet, closeSheet } = useSaleActions(sale, state);
  // While the sale awaits payment, the card holds the link's actions instead.
  const mainAction = state === 'awaiting_payment' ? undefined : actions[0];
  const otherActions = actions.filter((action) => action !== mainAction);
  const resendAction = actions.find((action) => action.name === 'resendVoucher');

  return (
    <>
      {resendAction && sale.voucher?.deliveryState === 'failed' && (
        <Banner
          tone="danger"
          title={t('sales.voucher.failedTitle')}
          message={t('sales.voucher.failedMessage')}
          onPress={resendAction.run}
        />
      )}
      <SaleStatusCard sale={sale} state={state} mainAction={mainAction} />
      <SaleProgress sale={sale} />
      <SaleCustomerCard sale={sale} state={state} />
      {otherActions.length > 0 && (
        <ListGroup>
          {otherActions.map(({ name, label, icon, badgeColor, run }) => (
            <ListRow
              key={name}
              title={label}
              titleColor={name === 'cancel' ? 'danger' : undefined}
              icon={icon}
              badgeColor={badgeColor}
              onPress={run}
            />
          ))}
        </ListGroup>
      )}
      {openSheet === 'cancel' && <CancelSaleSheet sale={sale} onClose={closeSheet} />}
      {openSheet === 'resendVoucher' && <ResendVoucherSheet sale={sale} onClose={closeSheet} />}
    </>
  );
}

export function SaleDetail({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  if (sale.visibility === 'full') return <FullSaleDetail sale={sale} />;
  return (
    <>
      <Banner tone="primary" icon="people" message={t('sales.detail.teammateSale')} />
      <SaleProgress sale={sale} />
    </>
  );
}
