import type { Localized } from '../domain/locale.ts';
import type { PayoutStatus } from '../domain/payout.ts';

const es = {
  scheduled: (amount: string, date: string) => ({
    title: 'Tu pago está programado',
    body: `Recibirás ${amount} el ${date}.`,
  }),
  held: (amount: string) => ({
    title: 'Agrega tu CLABE para cobrar',
    body: `Tienes ${amount} listos, pero falta la cuenta donde depositarlos.`,
  }),
  paid: (amount: string) => ({
    title: 'Pago depositado',
    body: `Transferimos ${amount} a tu cuenta.`,
  }),
  failed: (amount: string) => ({
    title: 'El banco rechazó tu pago',
    body: `Tus ${amount} están a salvo. Revisa tu CLABE y los enviaremos de nuevo.`,
  }),
  cfdiIssued: (date: string) => ({
    title: 'Tu CFDI está listo',
    body: `Descarga el PDF y el XML de tu pago del ${date}.`,
  }),
  statement: {
    fileName: (month: string) => `sacbe-estado-de-cuenta-${month}.csv`,
    columns: [
      'Fecha',
      'Tipo',
      'Código',
      'Experiencia',
      'Fecha de la experiencia',
      'Cliente',
      'Monto (MXN)',
      'Fecha de pago',
      'Estado del pago',
      'ID del pago',
      'Folio fiscal (CFDI)',
    ],
    kinds: { share: 'Comisión', adjustment: 'Ajuste por reembolso' },
    statuses: {
      scheduled: 'Programado',
      held: 'Retenido',
      processing: 'En camino',
      paid: 'Pagado',
      failed: 'Rechazado',
    } satisfies Record<PayoutStatus, string>,
    carriedOver: 'Pasa al siguiente pago',
  },
};

const en: typeof es = {
  scheduled: (amount, date) => ({
    title: 'Your payout is scheduled',
    body: `You will receive ${amount} on ${date}.`,
  }),
  held: (amount) => ({
    title: 'Add your CLABE to get paid',
    body: `${amount} is ready, but we have no account to send it to.`,
  }),
  paid: (amount) => ({
    title: 'Payout sent',
    body: `We transferred ${amount} to your account.`,
  }),
  failed: (amount) => ({
    title: 'The bank rejected your payout',
    body: `Your ${amount} is safe. Check your CLABE and we will send it again.`,
  }),
  cfdiIssued: (date) => ({
    title: 'Your CFDI is ready',
    body: `Download the PDF and XML for your payout of ${date}.`,
  }),
  statement: {
    fileName: (month) => `sacbe-statement-${month}.csv`,
    columns: [
      'Date',
      'Type',
      'Code',
      'Experience',
      'Experience date',
      'Customer',
      'Amount (MXN)',
      'Pay date',
      'Payout status',
      'Payout ID',
      'CFDI UUID',
    ],
    kinds: { share: 'Commission', adjustment: 'Refund adjustment' },
    statuses: {
      scheduled: 'Scheduled',
      held: 'On hold',
      processing: 'On its way',
      paid: 'Paid',
      failed: 'Failed',
    },
    carriedOver: 'Carried over',
  },
};

export const payoutsText: Localized<typeof es> = { es, en };
