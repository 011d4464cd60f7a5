import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaleState } from '@domain/sale-state';
import { formatBookingCode, getFirstName } from '@domain/text';
import type { IconName } from '@/components/ui/icon';
import type { BadgeColor } from '@/constants/theme';
import { useContactSupport } from '@/hooks/use-contact-support';
import { useStartSale } from '@/hooks/use-start-sale';
import type { FullSale } from '@/store/api/sales';
import { openWhatsApp } from '@/utils/external-actions';
import { toCustomerPrefill, toRepeatPrefill } from './sale-form-values';

type SaleActionName =
  | 'createAgain'
  | 'sellAnother'
  | 'messageCustomer'
  | 'resendVoucher'
  | 'requestChange'
  | 'openLead'
  | 'cancel';

export interface SaleAction {
  name: SaleActionName;
  label: string;
  icon: IconName;
  badgeColor: BadgeColor;
  run: () => void;
}

/** What the seller can do in each state, the most likely action first. */
const ACTIONS_BY_STATE: Record<SaleState, SaleActionName[]> = {
  awaiting_payment: ['sellAnother', 'openLead', 'cancel'],
  paid: ['sellAnother', 'messageCustomer', 'resendVoucher', 'requestChange', 'openLead'],
  checked_in: ['sellAnother', 'openLead'],
  no_show: ['sellAnother', 'openLead'],
  refunded: ['sellAnother', 'openLead'],
  cancelled: ['createAgain', 'sellAnother', 'openLead'],
  expired: ['createAgain', 'sellAnother', 'openLead'],
};

export function useSaleActions(sale: FullSale, state: SaleState) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSale = useStartSale();
  const contactSupport = useContactSupport();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'resendVoucher'>();
  const { leadId, productId } = sale;
  const code = formatBookingCode(sale.code);
  const customerMessage = t('sales.message.aboutBooking', {
    lng: sale.customerLocale,
    name: getFirstName(sale.customerName),
    product: sale.customerProductName,
    code,
  });

  const definitions: Record<SaleActionName, Omit<SaleAction, 'name' | 'label'>> = {
    createAgain: {
      icon: 'refresh',
      badgeColor: 'blue',
      run: () => startSale({ productId, prefill: toRepeatPrefill(sale) }),
    },
    sellAnother: {
      icon: 'add',
      badgeColor: 'green',
      run: () => startSale({ prefill: toCustomerPrefill(sale) }),
    },
    messageCustomer: {
      icon: 'logo-whatsapp',
      badgeColor: 'green',
      run: () => openWhatsApp(sale.customerPhone, customerMessage),
    },
    resendVoucher: { icon: 'mail', badgeColor: 'blue', run: () => setOpenSheet('resendVoucher') },
    requestChange: {
      icon: 'chatbubbles',
      badgeColor: 'pink',
      run: () => contactSupport(t('sales.message.requestChange', { code })),
    },
    openLead: {
      icon: 'person',
      badgeColor: 'blue',
      run: () => leadId && navigation.navigate('Lead', { leadId }, { pop: true }),
    },
    cancel: { icon: 'close', badgeColor: 'orange', run: () => setOpenSheet('cancel') },
  };
  const actions = (sale.isOwnSale ? ACTIONS_BY_STATE[state] : [])
    .filter((name) => name !== 'openLead' || leadId !== null)
    .map((name): SaleAction => ({ name, label: t(`sales.action.${name}`), ...definitions[name] }));

  return { actions, openSheet, closeSheet: () => setOpenSheet(undefined) };
}
