import type { LegalText } from './legal-document.ts';

export const accountDeletionText: LegalText = {
  es: () => ({
    title: 'Eliminar tu cuenta',
    summary:
      'Puedes eliminar tu cuenta de Sacbé desde la app. Es inmediato y no se puede deshacer.',
    sections: [
      {
        heading: 'Cómo hacerlo',
        paragraphs: [
          'Abre Perfil, toca «Ayuda y privacidad» y luego «Eliminar cuenta». Podemos pedirte un código que enviamos a tu correo.',
          'Si ya no tienes la app, escribe al teléfono de soporte al pie de esta página y te ayudamos.',
        ],
      },
      {
        heading: 'Antes de eliminarla',
        items: [
          'No debes tener comisiones en ventas que esperan pago o check-in.',
          'Debes haber recibido todo lo que te debemos, si es 1 MXN o más.',
          'Si diriges un equipo con integrantes, transfiérelo o disuélvelo.',
        ],
      },
      {
        heading: 'Qué borramos',
        items: [
          'Tu correo y las sesiones de todos tus dispositivos.',
          'Tu identificación, selfie, CURP y fecha de nacimiento.',
          'Tu CLABE guardada, favoritos, notificaciones y página personal.',
        ],
      },
      {
        heading: 'Qué conservamos',
        paragraphs: [
          'Tus ventas, comisiones, pagos y CFDI, con el nombre y los datos fiscales y bancarios que los respaldan, durante el plazo que exige la ley fiscal. Si nunca tuviste una comisión, también borramos tu nombre y tus datos fiscales.',
        ],
      },
    ],
  }),
  en: () => ({
    title: 'Delete your account',
    summary: 'You can delete your Sacbé account in the app. It is immediate and cannot be undone.',
    sections: [
      {
        heading: 'How to do it',
        paragraphs: [
          'Open Profile, tap “Help and privacy”, then “Delete account”. We may ask for a code that we send to your email.',
          'If you no longer have the app, message the support number at the foot of this page and we will help.',
        ],
      },
      {
        heading: 'Before you delete it',
        items: [
          'You must have no commission in a sale that is awaiting payment or check-in.',
          'You must have received everything we owe you, if it is 1 MXN or more.',
          'If you own a team with members, transfer or dissolve it.',
        ],
      },
      {
        heading: 'What we erase',
        items: [
          'Your email address and the sessions on all your devices.',
          'Your ID photo, selfie, CURP and date of birth.',
          'Your saved CLABE, favourites, notifications and personal page.',
        ],
      },
      {
        heading: 'What we keep',
        paragraphs: [
          'Your sales, commission, payouts and CFDIs, with the name, tax and bank details that support them, for as long as tax law requires. If you never had a commission, we erase your name and tax data too.',
        ],
      },
    ],
  }),
};
