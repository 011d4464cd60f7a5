import type { CodePurpose } from '../db/schema/accounts.ts';
import type { Localized } from '../domain/locale.ts';

const es = {
  codeSubject: (code: string) => `${code} es tu código de Sacbé`,
  codePurposes: {
    sign_in: { title: 'Tu código de acceso', instructions: 'Escríbelo en la app para entrar.' },
    reauthentication: {
      title: 'Confirma que eres tú',
      instructions: 'Escríbelo en la app para cambiar tu CLABE o eliminar tu cuenta.',
    },
    console: {
      title: 'Tu código para la consola',
      instructions: 'Escríbelo en la consola de operación para entrar.',
    },
  } satisfies Record<CodePurpose, object>,
  codeLifetime: 'Vence en 10 minutos.',
  codeWarning: 'Nadie de Sacbé te pedirá este código. Si no lo solicitaste, ignora este correo.',
};

const en: typeof es = {
  codeSubject: (code) => `${code} is your Sacbé code`,
  codePurposes: {
    sign_in: { title: 'Your sign-in code', instructions: 'Enter it in the app to sign in.' },
    reauthentication: {
      title: 'Confirm it’s you',
      instructions: 'Enter it in the app to change your CLABE or delete your account.',
    },
    console: {
      title: 'Your console code',
      instructions: 'Enter it in the operator console to sign in.',
    },
  },
  codeLifetime: 'It expires in 10 minutes.',
  codeWarning:
    'Nobody at Sacbé will ask you for this code. If you didn’t request it, ignore this email.',
};

export const accountsText: Localized<typeof es> = { es, en };
