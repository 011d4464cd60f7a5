import type { Localized } from '../domain/locale.ts';

const es = {
  otherLanguage: 'English',
  operatedBy: (operatorName: string) => `Operado por ${operatorName}`,
  contactSupport: 'Contactar a soporte',
  supportGreeting: 'Hola, necesito ayuda.',
  retry: 'Intentar de nuevo',
  notFound: {
    title: 'No encontramos este enlace',
    message: 'Revisa que esté completo o pide uno nuevo a quien te lo envió.',
  },
  failure: {
    title: 'No pudimos abrir esta página',
    message: 'Vuelve a intentarlo en un momento. Si sigue igual, escríbenos.',
  },
};

const en: typeof es = {
  otherLanguage: 'Español',
  operatedBy: (operatorName) => `Operated by ${operatorName}`,
  contactSupport: 'Contact support',
  supportGreeting: 'Hello, I need help.',
  retry: 'Try again',
  notFound: {
    title: 'We can’t find this link',
    message: 'Check that it is complete, or ask the person who sent it for a new one.',
  },
  failure: {
    title: 'We couldn’t open this page',
    message: 'Try again in a moment. If it keeps happening, message us.',
  },
};

export const customerLayoutText: Localized<typeof es> = { es, en };
