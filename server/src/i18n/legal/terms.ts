import type { LegalText } from './legal-document.ts';

export const TERMS_VERSION = '2027-01-10';

export const termsText: LegalText = {
  es: ({ operatorName, operatorRfc }) => ({
    title: 'Términos',
    summary: `Sacbé es un servicio de ${operatorName} (RFC ${operatorRfc}). Al usar la app aceptas estos términos.`,
    sections: [
      {
        heading: 'Quién puede vender',
        paragraphs: [
          'Necesitas tener 18 años o más y verificar tu identidad. Cada persona puede tener una sola cuenta verificada. Vendes de forma independiente: estos términos no crean una relación laboral.',
        ],
      },
      {
        heading: 'Cómo se vende',
        items: [
          'Ofrece cada experiencia con el precio y las condiciones del catálogo.',
          'El viajero paga con tarjeta desde su enlace de pago. Nunca cobres en efectivo ni pidas los datos de su tarjeta.',
          'El enlace vence a las 24 horas o al empezar la experiencia, lo que ocurra primero.',
          'Usa los datos de un viajero solo para atender su solicitud o su reserva.',
        ],
      },
      {
        heading: 'Comisiones',
        items: [
          'La comisión queda fija al crear la venta y se gana cuando se confirma el check-in.',
          'Una venta cancelada, vencida, reembolsada o a la que el viajero no llega no genera comisión.',
          'Si se reembolsa una venta que ya te pagamos, su comisión se descuenta de tus siguientes pagos.',
          'En un equipo, cada comisión se reparte con los porcentajes vigentes al crear la venta.',
        ],
      },
      {
        heading: 'Pagos e impuestos',
        paragraphs: [
          'Cada viernes transferimos a tu CLABE las comisiones de los check-ins de la semana anterior, de lunes a domingo, hora de Cancún. Sin CLABE, el pago queda retenido hasta que la agregues. Un saldo menor a 1 MXN pasa a la semana siguiente.',
          'Eres responsable de tus obligaciones fiscales. Para tener CFDI, actívalo y completa tus datos fiscales.',
        ],
      },
      {
        heading: 'Suspensión y baja',
        paragraphs: [
          'Podemos suspender tus ventas si incumples estos términos o hay indicios de fraude; conservas las comisiones que ya ganaste. Puedes eliminar tu cuenta desde Perfil.',
        ],
      },
      {
        heading: 'Cambios y ley aplicable',
        paragraphs: [
          'Publicaremos aquí cualquier cambio, con su fecha. Estos términos se rigen por las leyes de México.',
        ],
      },
    ],
  }),
  en: ({ operatorName, operatorRfc }) => ({
    title: 'Terms',
    summary: `Sacbé is a service of ${operatorName} (RFC ${operatorRfc}). By using the app you accept these terms.`,
    sections: [
      {
        heading: 'Who can sell',
        paragraphs: [
          'You must be 18 or older and verify your identity. Each person can have one verified account. You sell independently: these terms create no employment relationship.',
        ],
      },
      {
        heading: 'How selling works',
        items: [
          'Offer each experience at the price and on the conditions shown in the catalog.',
          'The traveller pays by card through their payment link. Never take cash or ask for their card details.',
          'A link expires after 24 hours or when the experience starts, whichever comes first.',
          'Use a traveller’s details only to handle their request or booking.',
        ],
      },
      {
        heading: 'Commission',
        items: [
          'Commission is fixed when you create the sale, and earned when the check-in is confirmed.',
          'A cancelled, expired or refunded sale, or a no-show, earns no commission.',
          'If a sale is refunded after we have paid you, its commission is deducted from your next payouts.',
          'In a team, each commission is split by the percentages in force when the sale is created.',
        ],
      },
      {
        heading: 'Payouts and taxes',
        paragraphs: [
          'Every Friday we transfer to your CLABE the commission for the previous week’s check-ins, Monday to Sunday, Cancún time. Without a CLABE, the payout is held until you add one. A balance under 1 MXN carries over to the next week.',
          'You are responsible for your own taxes. To get a CFDI, turn it on and complete your tax data.',
        ],
      },
      {
        heading: 'Suspension and leaving',
        paragraphs: [
          'We may suspend your selling if you break these terms or there are signs of fraud; you keep the commission you have already earned. You can delete your account from Profile.',
        ],
      },
      {
        heading: 'Changes and governing law',
        paragraphs: [
          'We will publish any change here, with its date. These terms are governed by the laws of Mexico.',
        ],
      },
    ],
  }),
};
