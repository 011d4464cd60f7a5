import { MAX_PARTY_SIZE } from '@domain/commission';
import type { Locale } from '@domain/locale';
import type { SalePrefill } from '@/app/navigation/routes';
import type { FullSale, NewSale } from '@/store/api/sales';
import type { SaleFormValues } from '@/store/sale-drafts';
import { getCountryLocale } from '@/utils/countries';
import { parsePhoneInput, toPhoneInput } from '@/utils/phone';

/** A draft belongs to one product and, when the form was prefilled, to one customer. */
export function getDraftId(productId: string, prefill: SalePrefill): string {
  return `${productId}:${prefill.leadId ?? prefill.customerPhone ?? ''}`;
}

export function createFormValues(prefill: SalePrefill): SaleFormValues {
  const adults = Math.min(prefill.adults ?? 2, MAX_PARTY_SIZE);
  return {
    date: '',
    slot: '',
    party: { adults, children: Math.min(prefill.children ?? 0, MAX_PARTY_SIZE - adults) },
    customerName: prefill.customerName ?? '',
    customerPhone: toPhoneInput(prefill.customerPhone ?? ''),
    customerEmail: prefill.customerEmail ?? '',
    customerLocale: prefill.customerLocale ?? null,
    flightNumber: prefill.flightNumber ?? '',
    pickupLocation: prefill.pickupLocation ?? '',
    notes: prefill.notes ?? '',
    leadId: prefill.leadId ?? null,
  };
}

/** Whether the partner typed anything since `initialValues`. A date or a party is not worth a question. */
export function hasTypedInput(values: SaleFormValues, initialValues: SaleFormValues): boolean {
  const textFields = [
    'customerName',
    'customerEmail',
    'flightNumber',
    'pickupLocation',
    'notes',
  ] as const;
  return (
    values.customerPhone.text !== initialValues.customerPhone.text ||
    textFields.some((name) => values[name] !== initialValues[name])
  );
}

export function getCustomerLocale(
  { customerLocale, customerPhone }: SaleFormValues,
  appLocale: Locale,
): Locale {
  return (
    customerLocale ?? (customerPhone.country ? getCountryLocale(customerPhone.country) : appLocale)
  );
}

export function toNewSale(productId: string, values: SaleFormValues, appLocale: Locale): NewSale {
  const { party, customerPhone, ...fields } = values;
  const phone = parsePhoneInput(customerPhone);
  return {
    ...fields,
    ...party,
    productId,
    customerPhone: 'value' in phone ? phone.value : customerPhone.text,
    customerLocale: getCustomerLocale(values, appLocale),
  };
}

/** The prefill for another product for the customer of `sale`. */
export function toCustomerPrefill(sale: FullSale): SalePrefill {
  const { adults, children, customerName, customerPhone, customerEmail, customerLocale } = sale;
  return {
    adults,
    children,
    customerName,
    customerPhone,
    customerEmail,
    customerLocale,
    leadId: sale.leadId ?? undefined,
  };
}

/** The prefill that repeats `sale`. */
export function toRepeatPrefill(sale: FullSale): SalePrefill {
  return {
    ...toCustomerPrefill(sale),
    date: sale.date,
    slot: sale.slot,
    flightNumber: sale.flightNumber ?? undefined,
    pickupLocation: sale.pickupLocation ?? undefined,
    notes: sale.notes ?? undefined,
  };
}
