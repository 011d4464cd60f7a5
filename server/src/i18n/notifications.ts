import type { Localized } from '../domain/locale.ts';

const es = {
  mailFooter:
    'Encuentra los detalles en la app de Sacbé. Elige qué avisos recibes por correo en Perfil › Notificaciones.',
};

const en: typeof es = {
  mailFooter:
    'The details are in the Sacbé app. Choose which notices you get by email in Profile › Notifications.',
};

export const notificationsText: Localized<typeof es> = { es, en };
