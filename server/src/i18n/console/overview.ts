import type { Localized } from '../../domain/locale.ts';
import { formatCount } from './format-count.ts';

const es = {
  guestUnit: (count: number): string => (count === 1 ? 'persona' : 'personas'),
  todaySummary: (bookingCount: number, checkedInCount: number) =>
    `${formatCount(bookingCount, 'reserva')} · ${formatCount(checkedInCount, 'persona')} con check-in`,
  scan: 'Escanear vouchers',
  departures: 'Salidas de hoy',
  needsAttention: 'Requiere atención',
  nothingPending: {
    title: 'Todo al día',
    message: 'Aquí verás las revisiones, ventas y pagos que te esperan.',
  },
  attention: {
    identityReviews: {
      label: 'Identidades por revisar',
      caption: 'No pueden vender hasta que las apruebes',
    },
    newLeads: { label: 'Prospectos sin contactar', caption: 'Su socio aún no les escribe' },
    past_date: {
      label: 'Ventas pasadas sin check-in',
      caption: 'Registra su check-in o su inasistencia',
    },
    reported_missing_check_in: {
      label: 'Check-ins reclamados',
      caption: 'El socio dice que el cliente sí asistió',
    },
    voucher_failed: {
      label: 'Vouchers sin entregar',
      caption: 'Revisa el correo del cliente y reenvía',
    },
    refund_failing: { label: 'Reembolsos que fallan', caption: 'La pasarela aún no los confirma' },
    capture_mismatch: {
      label: 'Cobros que no coinciden',
      caption: 'Reembolsados en los últimos 7 días',
    },
    failingJobs: { label: 'Tareas que fallan', caption: 'Llevan tres intentos o más' },
    duePayouts: { label: 'Pagos por exportar', caption: 'Ya llegó su fecha de pago' },
    processingPayouts: {
      label: 'Transferencias sin resultado',
      caption: 'Registra lo que respondió el banco',
    },
    heldPayouts: { label: 'Pagos retenidos', caption: 'Al socio le falta su CLABE' },
    dueCfdis: { label: 'CFDI por adjuntar', caption: 'De pagos ya exportados' },
  },
  jobs: {
    subtitle: 'Se reintentan solas. Revisa la conexión con el correo y con la pasarela de pagos.',
    task: 'Tarea y último error',
    jobCount: 'En espera',
    attemptCount: 'Intentos',
    empty: {
      title: 'Ninguna tarea está fallando',
      message: 'Los correos y reembolsos salen con normalidad.',
    },
  },
};

const en: typeof es = {
  guestUnit: (count) => (count === 1 ? 'guest' : 'guests'),
  todaySummary: (bookingCount, checkedInCount) =>
    `${formatCount(bookingCount, 'booking')} · ${formatCount(checkedInCount, 'guest')} checked in`,
  scan: 'Scan vouchers',
  departures: 'Today’s departures',
  needsAttention: 'Needs attention',
  nothingPending: {
    title: 'All caught up',
    message: 'Reviews, sales and payouts that wait for you appear here.',
  },
  attention: {
    identityReviews: {
      label: 'Identities to review',
      caption: 'They can’t sell until you approve them',
    },
    newLeads: { label: 'Leads not contacted', caption: 'Their partner hasn’t written yet' },
    past_date: { label: 'Past sales without check-in', caption: 'Record a check-in or a no-show' },
    reported_missing_check_in: {
      label: 'Check-ins reported missing',
      caption: 'The partner says the customer attended',
    },
    voucher_failed: {
      label: 'Undelivered vouchers',
      caption: 'Check the customer’s email and resend',
    },
    refund_failing: { label: 'Failing refunds', caption: 'The gateway hasn’t confirmed them' },
    capture_mismatch: { label: 'Mismatched charges', caption: 'Refunded in the last 7 days' },
    failingJobs: { label: 'Failing jobs', caption: 'Three attempts or more' },
    duePayouts: { label: 'Payouts to export', caption: 'Their pay date has come' },
    processingPayouts: { label: 'Transfers without a result', caption: 'Record the bank’s answer' },
    heldPayouts: { label: 'Held payouts', caption: 'The partner has no CLABE' },
    dueCfdis: { label: 'CFDIs to attach', caption: 'For payouts already exported' },
  },
  jobs: {
    subtitle:
      'They retry by themselves. Check the connection to the mail server and the payment gateway.',
    task: 'Task and last error',
    jobCount: 'Waiting',
    attemptCount: 'Attempts',
    empty: { title: 'No job is failing', message: 'Emails and refunds are going out normally.' },
  },
};

export const overviewText: Localized<typeof es> = { es, en };
