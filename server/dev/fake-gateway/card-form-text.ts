import type { Localized } from '../../src/domain/locale.ts';

const es = {
  title: 'Pago con tarjeta',
  labels: { cardNumber: 'Número de tarjeta', expiry: 'Vencimiento', securityCode: 'CVV' },
  expiryPlaceholder: 'MM / AA',
  errors: {
    cardNumber: 'Usa una de las tarjetas de prueba de abajo.',
    expiry: 'Escribe una fecha futura.',
    securityCode: 'Escribe 3 o 4 dígitos.',
  },
  pay: (amount: string) => `Pagar ${amount}`,
  failures: {
    declined: 'Tu banco rechazó la tarjeta. No se hizo ningún cargo; intenta con otra.',
    notAuthenticated: 'Tu banco no confirmó el pago. No se hizo ningún cargo; intenta de nuevo.',
  },
  testCardsTitle: 'Tarjetas de prueba · toca una para usarla',
  outcomes: { approved: 'Aprobada', declined: 'Rechazada', authenticated: 'Con verificación' },
  bankTitle: 'Confirma con tu banco',
  bankMessage: (amount: string) => `Tu banco necesita que autorices este pago de ${amount}.`,
  authorize: 'Autorizar el pago',
  refuse: 'No autorizar',
};

const en: typeof es = {
  title: 'Card payment',
  labels: { cardNumber: 'Card number', expiry: 'Expiry', securityCode: 'Security code' },
  expiryPlaceholder: 'MM / YY',
  errors: {
    cardNumber: 'Use one of the test cards below.',
    expiry: 'Enter a future date.',
    securityCode: 'Enter 3 or 4 digits.',
  },
  pay: (amount) => `Pay ${amount}`,
  failures: {
    declined: 'Your bank declined this card. You were not charged; try another card.',
    notAuthenticated: 'Your bank did not confirm the payment. You were not charged; try again.',
  },
  testCardsTitle: 'Test cards · tap one to use it',
  outcomes: { approved: 'Approved', declined: 'Declined', authenticated: 'Bank check' },
  bankTitle: 'Confirm with your bank',
  bankMessage: (amount) => `Your bank needs you to authorize this payment of ${amount}.`,
  authorize: 'Authorize payment',
  refuse: 'Don’t authorize',
};

export const cardFormText: Localized<typeof es> = { es, en };
