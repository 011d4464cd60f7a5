import { MAX_NAME_LENGTH } from '../domain/input.ts';
import { MAX_LEAD_PARTY_SIZE } from '../domain/lead.ts';
import type { Localized } from '../domain/locale.ts';

const es = {
  title: (partnerName: string) => `Pregúntale a ${partnerName}`,
  intro: 'Cuéntale tus planes y te escribirá con horarios y lugares. Hoy no pagas nada.',
  labels: {
    productId: 'Me interesa',
    name: 'Tu nombre',
    country: 'País de tu número',
    phone: 'WhatsApp o teléfono',
    email: 'Correo (opcional)',
    date: 'Fecha',
    partySize: 'Personas',
  },
  anyProduct: 'Ayúdame a elegir',
  chooseCountry: 'Elige un país',
  frequentCountries: 'Frecuentes',
  allCountries: 'Todos los países',
  phoneHint: 'Si empieza con +, no necesitas elegir el país.',
  consent: (partnerName: string, operatorName: string) =>
    `Acepto que ${partnerName} y ${operatorName} usen estos datos para responderme.`,
  privacyNotice: 'Aviso de privacidad',
  submit: 'Enviar solicitud',
  invalidForm: 'Aún no se envía. Revisa los datos marcados.',
  rateLimited: 'Aún no se envía: recibimos demasiadas solicitudes. Inténtalo en una hora.',
  offline: 'Estás sin conexión. Envía tu solicitud cuando vuelva la señal.',
  failed: 'No pudimos enviar tu solicitud. Inténtalo de nuevo.',
  errors: {
    productId: 'Esa experiencia ya no está disponible. Elige otra.',
    name: `Escribe tu nombre (hasta ${MAX_NAME_LENGTH} caracteres).`,
    country: 'Elige el país de tu número.',
    phone: 'Escribe un número completo y revisa el país.',
    email: 'Revisa tu correo o déjalo vacío.',
    date: 'Elige un día de los próximos 12 meses.',
    partySize: `Del 1 al ${MAX_LEAD_PARTY_SIZE}.`,
    consent: 'Marca la casilla para que podamos responderte.',
  },
  sentTitle: 'Solicitud enviada',
  sentMessage: (partnerName: string) =>
    `${partnerName} ya tiene tus datos. Tu lugar queda reservado al pagar.`,
  nextSteps: 'Qué sigue',
  generalInterest: 'Busca recomendaciones',
  repeatTitle: (travellerName: string) => `${travellerName} preguntó en tu página`,
};

const en: typeof es = {
  title: (partnerName) => `Ask ${partnerName}`,
  intro: 'Share your plans and get a reply with times and seats. You pay nothing today.',
  labels: {
    productId: 'I’m interested in',
    name: 'Your name',
    country: 'Country of your number',
    phone: 'WhatsApp or phone',
    email: 'Email (optional)',
    date: 'Date',
    partySize: 'People',
  },
  anyProduct: 'Help me choose',
  chooseCountry: 'Choose a country',
  frequentCountries: 'Frequent',
  allCountries: 'All countries',
  phoneHint: 'If it starts with +, you can skip the country.',
  consent: (partnerName, operatorName) =>
    `I agree that ${partnerName} and ${operatorName} may use these details to answer me.`,
  privacyNotice: 'Privacy notice',
  submit: 'Send request',
  invalidForm: 'Not sent yet. Check the marked fields.',
  rateLimited: 'Not sent yet: we have had too many requests. Try again in an hour.',
  offline: 'You’re offline. Send your request when your signal is back.',
  failed: 'We couldn’t send your request. Please try again.',
  errors: {
    productId: 'That experience is no longer available. Choose another.',
    name: `Enter your name (up to ${MAX_NAME_LENGTH} characters).`,
    country: 'Choose the country of your number.',
    phone: 'Enter a complete number, and check the country.',
    email: 'Check your email, or leave it empty.',
    date: 'Choose a day in the next 12 months.',
    partySize: `From 1 to ${MAX_LEAD_PARTY_SIZE}.`,
    consent: 'Tick the box so that we can answer you.',
  },
  sentTitle: 'Request sent',
  sentMessage: (partnerName) =>
    `${partnerName} has your details. Your seats are booked once you pay.`,
  nextSteps: 'What happens next',
  generalInterest: 'Looking for recommendations',
  repeatTitle: (travellerName) => `${travellerName} asked on your page`,
};

/** The inquiry form, and what the partner reads about an inquiry. */
export const inquiryText: Localized<typeof es> = { es, en };
