import type { Localized } from '../domain/locale.ts';

const es = {
  codeSubject: (code: string) => `${code} es tu código de Sacbé`,
  codeTitle: 'Tu código de acceso',
  codeInstructions: 'Escríbelo para continuar. Vence en 10 minutos.',
  codeWarning: 'Nadie de Sacbé te pedirá este código. Si no lo solicitaste, ignora este correo.',
};

const en: typeof es = {
  codeSubject: (code) => `${code} is your Sacbé code`,
  codeTitle: 'Your sign-in code',
  codeInstructions: 'Enter it to continue. It expires in 10 minutes.',
  codeWarning:
    'Nobody at Sacbé will ask you for this code. If you did not request it, ignore this email.',
};

export const accountsText: Localized<typeof es> = { es, en };
