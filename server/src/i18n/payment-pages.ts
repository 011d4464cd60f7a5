import type { Localized } from '../domain/locale.ts';

const es = {
  recommendedBy: (name: string) => `Recomendado por ${name}`,
  cardForm: 'Formulario de pago con tarjeta',
  loadingForm: 'Cargando el pago seguro…',
  needsScript: 'Activa JavaScript en tu navegador para pagar con tarjeta.',
  unavailableTitle: 'No pudimos cargar el pago',
  unavailableMessage: 'Tu reserva sigue apartada. Revisa tu conexión o intenta en un momento.',
  paymentTerms: 'El cargo es en pesos mexicanos y tu voucher llega por correo.',
  validUntil: (instant: string) => `Este enlace vence el ${instant} (hora de Cancún).`,
  processingTitle: 'Estamos confirmando tu pago',
  processingMessage: 'Suele tardar unos segundos. Tu voucher aparecerá aquí y llegará a tu correo.',
  backToPayment: 'Aún no he pagado',
  expiredTitle: 'Este enlace venció',
  cancelledTitle: 'Este enlace se canceló',
  askForNewLink: (name: string) =>
    `Ya no se puede pagar con él. Si aún quieres ir, pídele uno nuevo a ${name || 'quien te lo envió'}.`,
  paymentReceipt: (amount: string, instant: string) =>
    `Pagaste ${amount} en pesos mexicanos el ${instant}. Tu reserva está pagada por completo.`,
  calendar: 'Calendario',
  print: 'Imprimir',
  checkedInTitle: (name: string) => `¡Que lo disfrutes, ${name}!`,
  checkedInMessage: (instant: string) => `Este voucher se usó el ${instant}`,
  noShowTitle: 'No registramos tu llegada',
  noShowMessage: 'Si es un error, escribe a soporte con tu código',
};

const en: typeof es = {
  recommendedBy: (name) => `Recommended by ${name}`,
  cardForm: 'Card payment form',
  loadingForm: 'Loading secure payment…',
  needsScript: 'Turn on JavaScript in your browser to pay by card.',
  unavailableTitle: 'We couldn’t load the card form',
  unavailableMessage: 'Your booking is still held. Check your connection or try again in a moment.',
  paymentTerms: 'Charged in Mexican pesos. Your voucher arrives by email.',
  validUntil: (instant) => `This link is valid until ${instant} Cancún time.`,
  processingTitle: 'Confirming your payment',
  processingMessage:
    'This usually takes a few seconds. Your voucher will appear here and by email.',
  backToPayment: 'I haven’t paid yet',
  expiredTitle: 'This link has expired',
  cancelledTitle: 'This link was cancelled',
  askForNewLink: (name) =>
    `It can no longer be paid. If you still want to go, ask ${name || 'the person who sent it'} for a new one.`,
  paymentReceipt: (amount, instant) =>
    `You paid ${amount} in Mexican pesos on ${instant}. Your booking is paid in full.`,
  calendar: 'Calendar',
  print: 'Print',
  checkedInTitle: (name) => `Enjoy it, ${name}`,
  checkedInMessage: (instant) => `This voucher was used on ${instant}`,
  noShowTitle: 'We didn’t see you check in',
  noShowMessage: 'If that is a mistake, message support with your code',
};

export const paymentPagesText: Localized<typeof es> = { es, en };
