import type { Localized } from '../domain/locale.ts';

const es = {
  approved: {
    title: 'Verificamos tu identidad',
    body: 'Ya puedes crear ventas y ganar comisiones.',
  },
  rejected: (reason: string) => ({
    title: 'No pudimos verificar tu identidad',
    body: `Corrige tus datos y envíalos de nuevo. Motivo: ${reason}`,
  }),
};

const en: typeof es = {
  approved: {
    title: 'Your identity is verified',
    body: 'You can now create sales and earn commission.',
  },
  rejected: (reason) => ({
    title: 'We couldn’t verify your identity',
    body: `Correct your details and send them again. Reason: ${reason}`,
  }),
};

export const identityText: Localized<typeof es> = { es, en };
