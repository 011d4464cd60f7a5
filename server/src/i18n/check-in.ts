import type { Localized } from '../domain/locale.ts';
import type { SaleLabels } from './sales.ts';

type Labels = Omit<SaleLabels, 'customerName'>;

const es = {
  checkedIn: ({ code, productName }: Labels, payDate: string) => ({
    title: 'Check-in confirmado',
    body: `${productName} · ${code}. Entra en el pago del ${payDate}.`,
  }),
  noShow: ({ code, productName }: Labels) => ({
    title: 'El cliente no se presentó',
    body: `${productName} · ${code}. Si sí asistió, avisa a soporte.`,
  }),
  rescheduled: ({ code, productName }: Labels, date: string) => ({
    title: 'Reserva reprogramada',
    body: `${productName} · ${code} ahora es el ${date}. Reenviamos el voucher.`,
  }),
  cancelledByClosure: ({ customerName, productName }: SaleLabels) => ({
    title: 'Se canceló una salida',
    body: `El enlace de ${customerName} para ${productName} ya no sirve. Ofrécele otra fecha.`,
  }),
};

const en: typeof es = {
  checkedIn: ({ code, productName }, payDate) => ({
    title: 'Check-in confirmed',
    body: `${productName} · ${code}. It counts towards the payout of ${payDate}.`,
  }),
  noShow: ({ code, productName }) => ({
    title: 'The customer didn’t show up',
    body: `${productName} · ${code}. If they did attend, tell support.`,
  }),
  rescheduled: ({ code, productName }, date) => ({
    title: 'Booking rescheduled',
    body: `${productName} · ${code} is now on ${date}. We sent the voucher again.`,
  }),
  cancelledByClosure: ({ customerName, productName }) => ({
    title: 'A departure was cancelled',
    body: `${customerName}’s link for ${productName} no longer works. Offer them another date.`,
  }),
};

export const checkInText: Localized<typeof es> = { es, en };
