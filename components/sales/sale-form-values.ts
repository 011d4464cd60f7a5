import { MAX_PARTY_SIZE } from '@domain/commission';
import type { Locale } from '@domain/locale';
import type { SalePrefill } from '@/app/navigation/routes';
import type { Product } from '@/store/api/catalog';
import type { FullSale, NewSale } from '@/store/api/sales';
import type { SaleFormValues } from '@/store/sale-drafts';
import { getCountryLocale } from '@/utils/countries';
import { parsePhoneInput, type PhoneInput, toPhoneInput } from '@/utils/phone';

/** A draft belongs to one product and, when the form was prefilled, to one customer. */
export function getDraftId(productId: string, prefill: SalePrefill): string {
  return `${productId}:${prefill.leadId ?? prefill.customerPhone ?? ''}`;
}

export function createFormValues(prefill: SalePrefill): SaleFormValues {
  const adults = Math.min(prefill.adults ?? 2, MAX_PARTY_SIZE);
  return {
    departure: null,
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

/** Whether the partner typed anything since `initialValues`. A departure or a party does not count. */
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

/** E.164, or the typed text while it is invalid. */
function toPhoneText(input: PhoneInput): string {
  const result = parsePhoneInput(input);
  return 'value' in result ? result.value : input.text;
}

export function toNewSale(product: Product, values: SaleFormValues, appLocale: Locale): NewSale {
  const { departure, party, ...fields } = values;
  if (!departure) throw new Error('values.departure must be set before the form is submitted');
  return {
    ...fields,
    ...departure,
    ...party,
    productId: product.id,
    customerPhone: toPhoneText(values.customerPhone),
    customerLocale: getCustomerLocale(values, appLocale),
    // A prefill can carry a flight number to a form that has no field for it.
    flightNumber: product.category === 'transfer' ? values.flightNumber : '',
  };
}

/** The prefill that moves a draft's input to another product. */
export function toDraftPrefill(values: SaleFormValues): SalePrefill {
  const { departure, party, ...fields } = values;
  return {
    ...fields,
    ...departure,
    ...party,
    customerPhone: toPhoneText(values.customerPhone),
    customerLocale: values.customerLocale ?? undefined,
    leadId: values.leadId ?? undefined,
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
