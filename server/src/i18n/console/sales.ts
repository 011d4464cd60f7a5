import type { Localized } from '../../domain/locale.ts';
import { formatCount } from './format-count.ts';

const es = {
  search: 'Cliente, teléfono o código',
  booking: 'Reserva',
  code: 'Código',
  customer: 'Cliente',
  departure: 'Salida',
  earnedCommission: 'Comisión ganada',
  unearnedCommission: 'Comisión sin ganar',
  flight: 'Vuelo',
  newDate: 'Nueva fecha',
  newSlot: 'Nuevo horario',
  notes: 'Notas',
  party: 'Grupo',
  pickup: 'Recoger en',
  product: 'Producto',
  refundCompleted: 'Devuelto',
  refundPending: 'En proceso',
  reported: 'Reclamado por el socio',
  seller: 'Vendió',
  shares: 'Reparto de la comisión',
  timeline: 'Historial',
  voucher: 'Voucher',
  anotherDate: (date: string) => `La reserva es del ${date}, no de hoy.`,
  empty: {
    title: 'Aún no hay ventas',
    message: 'Aparecen aquí en cuanto un socio crea un enlace de pago.',
  },
  states: {
    awaiting_payment: 'Por pagar',
    paid: 'Pagada',
    checked_in: 'Con check-in',
    no_show: 'No asistió',
    refunded: 'Reembolsada',
    cancelled: 'Cancelada',
    expired: 'Vencida',
  },
  events: {
    created: 'Venta creada',
    paid: 'Pagada',
    checked_in: 'Check-in',
    no_show: 'No asistió',
    cancelled: 'Cancelada',
    refunded: 'Reembolsada',
    expired: 'El enlace venció',
    rescheduled: 'Reprogramada',
  },
  voucherStates: { pending: 'Enviando', sent: 'Enviado', failed: 'No se entregó' },
  refundCauses: {
    operator: 'Decisión del operador',
    late_capture: 'El cobro llegó cuando la venta ya no era válida',
    capture_mismatch: 'El monto o la referencia del cobro no coinciden',
    gateway: 'Se reembolsó desde la pasarela',
  },
  warnings: {
    pastDate: 'La fecha ya pasó y no hay check-in. La comisión espera a que registres qué ocurrió.',
    reported: (time: string) =>
      `El socio reportó que el cliente sí asistió (${time}). Confirma el check-in o la inasistencia.`,
    refundFailing: (count: number) =>
      `El reembolso ha fallado ${formatCount(count, 'vez', 'veces')} en la pasarela. Lo seguimos intentando.`,
  },
  checkIn: {
    title: 'Registrar el check-in',
    action: 'Hacer check-in',
    warning: 'El voucher queda usado y el socio gana su comisión. No se puede deshacer.',
  },
  noShow: {
    title: 'Registrar la inasistencia',
    action: 'No asistió',
    warning:
      'El socio no gana comisión y el cliente no recibe reembolso. Si llega después, aún puedes hacer el check-in.',
  },
  reschedule: {
    title: 'Reprogramar la reserva',
    action: 'Reprogramar',
    warning: 'El precio y el QR no cambian. El cliente recibe su voucher con la nueva fecha.',
  },
  refund: {
    title: 'Reembolso',
    action: 'Reembolsar',
    warning:
      'Se devuelve el total a la tarjeta, y el voucher y la comisión se anulan. No se puede deshacer.',
  },
  resend: {
    title: 'Reenviar el voucher',
    action: 'Reenviar voucher',
    warning: 'Si corriges el correo, la venta se queda con el nuevo.',
  },
};

const en: typeof es = {
  search: 'Customer, phone or code',
  booking: 'Booking',
  code: 'Code',
  customer: 'Customer',
  departure: 'Departure',
  earnedCommission: 'Commission earned',
  unearnedCommission: 'Commission not earned',
  flight: 'Flight',
  newDate: 'New date',
  newSlot: 'New time',
  notes: 'Notes',
  party: 'Party',
  pickup: 'Pickup',
  product: 'Product',
  refundCompleted: 'Returned',
  refundPending: 'In progress',
  reported: 'Reported by the partner',
  seller: 'Sold by',
  shares: 'Commission split',
  timeline: 'Timeline',
  voucher: 'Voucher',
  anotherDate: (date) => `The booking is for ${date}, not today.`,
  empty: {
    title: 'No sales yet',
    message: 'They appear here as soon as a partner creates a payment link.',
  },
  states: {
    awaiting_payment: 'Awaiting payment',
    paid: 'Paid',
    checked_in: 'Checked in',
    no_show: 'No-show',
    refunded: 'Refunded',
    cancelled: 'Cancelled',
    expired: 'Expired',
  },
  events: {
    created: 'Sale created',
    paid: 'Paid',
    checked_in: 'Checked in',
    no_show: 'No-show',
    cancelled: 'Cancelled',
    refunded: 'Refunded',
    expired: 'Link expired',
    rescheduled: 'Rescheduled',
  },
  voucherStates: { pending: 'Sending', sent: 'Sent', failed: 'Not delivered' },
  refundCauses: {
    operator: 'The operator’s decision',
    late_capture: 'The charge arrived when the sale was no longer valid',
    capture_mismatch: 'The charge’s amount or reference doesn’t match',
    gateway: 'Refunded at the gateway',
  },
  warnings: {
    pastDate:
      'The date has passed without a check-in. The commission waits until you record what happened.',
    reported: (time) =>
      `The partner reported that the customer attended (${time}). Confirm a check-in or a no-show.`,
    refundFailing: (count) =>
      `The refund has failed ${formatCount(count, 'time')} at the gateway. We keep trying.`,
  },
  checkIn: {
    title: 'Record the check-in',
    action: 'Check in',
    warning: 'The voucher is used up and the partner earns their commission. This can’t be undone.',
  },
  noShow: {
    title: 'Record the no-show',
    action: 'No-show',
    warning:
      'The partner earns no commission and the customer gets no refund. If they arrive later, you can still check them in.',
  },
  reschedule: {
    title: 'Reschedule the booking',
    action: 'Reschedule',
    warning:
      'The price and the QR stay the same. The customer gets their voucher with the new date.',
  },
  refund: {
    title: 'Refund',
    action: 'Refund',
    warning:
      'The total goes back to the card, and the voucher and the commission are voided. This can’t be undone.',
  },
  resend: {
    title: 'Resend the voucher',
    action: 'Resend voucher',
    warning: 'If you correct the email, the sale keeps the new one.',
  },
};

export const saleText: Localized<typeof es> = { es, en };
