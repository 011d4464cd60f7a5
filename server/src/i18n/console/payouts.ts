import type { Localized } from '../../domain/locale.ts';
import { formatCount } from './format-count.ts';

const es = {
  week: 'Semana',
  payDate: 'Fecha de pago',
  account: 'Cuenta',
  lines: 'Ventas y ajustes',
  heldWarning: 'El socio no tiene CLABE. El pago se libera en cuanto la guarde en su app.',
  accountDeleted: 'Cuenta eliminada',
  accountDeletedWarning:
    'El socio eliminó su cuenta, así que este pago no se puede liberar. El monto sigue a su favor: liquídalo fuera de Sacbé.',
  failedWarning:
    'El banco rechazó la transferencia. Saldrá en el próximo lote, con la CLABE que el socio tenga entonces.',
  lineKinds: { share: 'Check-in', adjustment: 'Ajuste por reembolso' },
  statuses: {
    scheduled: 'Programado',
    held: 'Retenido',
    processing: 'En el banco',
    paid: 'Pagado',
    failed: 'Falló',
  },
  filters: {
    due: 'Por exportar',
    scheduled: 'Programados',
    processing: 'En el banco',
    held: 'Retenidos',
    failed: 'Fallidos',
    cfdi_due: 'Falta CFDI',
    paid: 'Pagados',
  },
  transferStates: { pending: 'Sin resultado', paid: 'Pagada', failed: 'Falló' },
  empty: {
    title: 'Aún no hay pagos',
    message: 'Cada lunes se generan los de los check-ins de la semana anterior.',
  },
  runs: {
    tab: 'Semanas',
    preview: 'Calcular semana',
    submit: 'Generar los pagos',
    createdAt: 'Generada',
    carryOver: 'Saldos que se acumulan',
    viewPayouts: 'Ver sus pagos',
    paysOn: (date: string) => `Se paga el ${date}`,
    largest: (count: number) => `Los ${count} pagos más grandes`,
    warning:
      'Se crea un pago por socio, también de semanas anteriores pendientes. Aún no se envía dinero. No se puede deshacer.',
    notClosed: 'Esta semana aún no termina, así que los montos pueden cambiar.',
    alreadyRun: {
      title: 'Esta semana ya se generó',
      message: 'Exporta sus pagos en un lote cuando llegue su fecha de pago.',
    },
    empty: {
      title: 'Aún no se genera ninguna semana',
      message: 'Ocurre cada lunes, o antes si la calculas tú.',
    },
  },
  batches: {
    tab: 'Lotes',
    batch: 'Lote de pagos',
    export: 'Exportar lote',
    bankFile: 'CSV para el banco',
    excelFile: 'CSV para Excel',
    recordAll: 'Resultado del lote',
    createdAt: 'Exportado',
    beneficiary: 'Beneficiario',
    appliesTo: 'Aplica a',
    allPaid: 'Pagado',
    excludedHeld: 'Retenidos, no incluidos',
    pendingCount: (count: number) => `${count} sin resultado`,
    failedCount: (count: number) => formatCount(count, 'fallido'),
    warning:
      'Los montos quedan fijos y los pagos pasan a “En el banco” hasta que registres su resultado. No se puede deshacer.',
    resultWarning:
      'Si el banco rechazó algunas transferencias, regístralas primero una por una. Avisamos a los socios de inmediato y el resultado no se puede cambiar.',
    nothingDue: {
      title: 'No hay pagos por exportar',
      message: 'Un pago se exporta a partir de su viernes, si el socio tiene CLABE.',
    },
    empty: {
      title: 'Aún no hay lotes',
      message: 'Cada viernes, exporta un lote para obtener el archivo del banco.',
    },
  },
  result: {
    action: 'Registrar resultado',
    state: '¿Qué respondió el banco?',
    states: { paid: 'Se pagó', failed: 'Falló' },
    reason: 'Motivo del fallo',
    reasonHint: 'El socio lo lee en su app.',
    warning: 'Avisamos al socio de inmediato. El resultado no se puede cambiar.',
  },
  cfdi: {
    attach: 'Adjuntar CFDI',
    replace: 'Reemplazar CFDI',
    xml: 'Archivo XML',
    pdf: 'Archivo PDF',
    legalName: 'Razón social',
    regime: 'Régimen',
    postalCode: 'Código postal',
    partnerRfc: 'RFC del socio',
    operatorRfc: 'RFC del operador',
    warning: 'Debe ser un CFDI 4.0 timbrado, en MXN, con estos dos RFC y por este monto.',
    replaceWarning: (uuid: string) => `Sustituye al CFDI ${uuid}. No se puede deshacer.`,
    statuses: {
      issued: 'Emitido',
      pending: 'Pendiente',
      missing_tax_data: 'Faltan datos fiscales',
      not_requested: 'No solicitado',
    },
  },
};

const en: typeof es = {
  week: 'Week',
  payDate: 'Pay date',
  account: 'Account',
  lines: 'Sales and adjustments',
  heldWarning:
    'The partner has no CLABE. The payout is released as soon as they save one in the app.',
  accountDeleted: 'Account deleted',
  accountDeletedWarning:
    'The partner deleted their account, so this payout can’t be released. The amount is still owed: settle it outside Sacbé.',
  failedWarning:
    'The bank refused the transfer. It goes out in the next batch, to the CLABE that the partner has then.',
  lineKinds: { share: 'Check-in', adjustment: 'Refund adjustment' },
  statuses: {
    scheduled: 'Scheduled',
    held: 'Held',
    processing: 'At the bank',
    paid: 'Paid',
    failed: 'Failed',
  },
  filters: {
    due: 'To export',
    scheduled: 'Scheduled',
    processing: 'At the bank',
    held: 'Held',
    failed: 'Failed',
    cfdi_due: 'CFDI due',
    paid: 'Paid',
  },
  transferStates: { pending: 'No result', paid: 'Paid', failed: 'Failed' },
  empty: {
    title: 'No payouts yet',
    message: 'They are created each Monday from the previous week’s check-ins.',
  },
  runs: {
    tab: 'Weeks',
    preview: 'Preview a week',
    submit: 'Create the payouts',
    createdAt: 'Run',
    carryOver: 'Balances carried over',
    viewPayouts: 'See its payouts',
    paysOn: (date) => `Pays on ${date}`,
    largest: (count) => `The ${count} largest payouts`,
    warning:
      'This creates one payout per partner, for earlier open weeks too. No money is sent yet. It can’t be undone.',
    notClosed: 'This week hasn’t ended, so the amounts can still change.',
    alreadyRun: {
      title: 'This week was already run',
      message: 'Export its payouts in a batch when their pay date comes.',
    },
    empty: {
      title: 'No week has been run yet',
      message: 'It happens each Monday, or sooner if you run it yourself.',
    },
  },
  batches: {
    tab: 'Batches',
    batch: 'Payout batch',
    export: 'Export batch',
    bankFile: 'CSV for the bank',
    excelFile: 'CSV for Excel',
    recordAll: 'Whole batch’s result',
    createdAt: 'Exported',
    beneficiary: 'Beneficiary',
    appliesTo: 'Applies to',
    allPaid: 'Paid',
    excludedHeld: 'Held, not included',
    pendingCount: (count) => `${count} without a result`,
    failedCount: (count) => `${count} failed`,
    warning:
      'The amounts are frozen, and the payouts stay “At the bank” until you record their result. This can’t be undone.',
    resultWarning:
      'If the bank refused some transfers, record those one by one first. We tell the partners at once, and the result can’t be changed.',
    nothingDue: {
      title: 'No payouts to export',
      message: 'A payout can be exported from its Friday on, if the partner has a CLABE.',
    },
    empty: {
      title: 'No batches yet',
      message: 'Each Friday, export a batch to get the bank’s file.',
    },
  },
  result: {
    action: 'Record result',
    state: 'What did the bank answer?',
    states: { paid: 'It was paid', failed: 'It failed' },
    reason: 'Why it failed',
    reasonHint: 'The partner reads this in their app.',
    warning: 'We tell the partner at once. The result can’t be changed.',
  },
  cfdi: {
    attach: 'Attach CFDI',
    replace: 'Replace CFDI',
    xml: 'XML file',
    pdf: 'PDF file',
    legalName: 'Legal name',
    regime: 'Tax regime',
    postalCode: 'Postal code',
    partnerRfc: 'Partner’s RFC',
    operatorRfc: 'Operator’s RFC',
    warning: 'It must be a stamped CFDI 4.0 in MXN, with these two RFCs and for this amount.',
    replaceWarning: (uuid) => `This replaces CFDI ${uuid}. It can’t be undone.`,
    statuses: {
      issued: 'Issued',
      pending: 'Pending',
      missing_tax_data: 'Tax data missing',
      not_requested: 'Not requested',
    },
  },
};

export const payoutText: Localized<typeof es> = { es, en };
