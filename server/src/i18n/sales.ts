import type { Localized } from '../domain/locale.ts';

export interface SaleLabels {
  code: string;
  productName: string;
  customerName: string;
}

const es = {
  paid: ({ customerName, productName, code }: SaleLabels) => ({
    title: `${customerName} ya pagó`,
    body: `${productName} · ${code}. Le enviamos su voucher por correo.`,
  }),
  expiring: ({ customerName, productName }: SaleLabels, time: string) => ({
    title: 'Un enlace de pago está por vencer',
    body: `${customerName} aún no paga ${productName}. Su enlace vence a las ${time}.`,
  }),
  expired: ({ customerName, productName }: SaleLabels) => ({
    title: 'Venció un enlace de pago',
    body: `La reserva de ${customerName} para ${productName} no se completó. Puedes crearla de nuevo.`,
  }),
  voucherFailed: ({ customerName, code }: SaleLabels) => ({
    title: 'No pudimos enviar un voucher',
    body: `Revisa el correo de ${customerName} y reenvíalo. La reserva ${code} sigue confirmada.`,
  }),
  refunded: ({ productName, code }: Omit<SaleLabels, 'customerName'>) => ({
    title: `Se reembolsó la venta ${code}`,
    body: `${productName}. El voucher ya no es válido.`,
  }),
};

const en: typeof es = {
  paid: ({ customerName, productName, code }) => ({
    title: `${customerName} has paid`,
    body: `${productName} · ${code}. We’re emailing their voucher.`,
  }),
  expiring: ({ customerName, productName }, time) => ({
    title: 'A payment link expires soon',
    body: `${customerName} hasn’t paid for ${productName} yet. The link expires at ${time}.`,
  }),
  expired: ({ customerName, productName }) => ({
    title: 'A payment link expired',
    body: `${customerName} didn’t complete the booking for ${productName}. You can create it again.`,
  }),
  voucherFailed: ({ customerName, code }) => ({
    title: 'We couldn’t send a voucher',
    body: `Check the email address of ${customerName} and resend it. Booking ${code} is still confirmed.`,
  }),
  refunded: ({ productName, code }) => ({
    title: `Sale ${code} was refunded`,
    body: `${productName}. The voucher is no longer valid.`,
  }),
};

export const salesText: Localized<typeof es> = { es, en };
