import { formatCustomerMoney, formatMoney } from '@domain/money';
import { definePartnerValue } from '@/store/partner-values';

const isCommissionHiddenValue = definePartnerValue('isCommissionHidden', false);

/** While commission is hidden a guest may be reading, so prices also name their currency. */
export function useCommissionVisibility() {
  const isCommissionHidden = isCommissionHiddenValue.useValue();
  return {
    isCommissionHidden,
    setCommissionHidden: isCommissionHiddenValue.set,
    formatPrice: isCommissionHidden ? formatCustomerMoney : formatMoney,
  };
}
