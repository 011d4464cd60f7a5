import type { LegalText } from './legal-document.ts';

/** Change PRIVACY_NOTICE_VERSION in domain/identity.ts together with this text. */
export const privacyNoticeText: LegalText = {
  es: ({ operatorName, operatorRfc }) => ({
    title: 'Aviso de privacidad',
    summary: `${operatorName} (RFC ${operatorRfc}) es responsable de los datos personales que se tratan en Sacbé.`,
    sections: [
      {
        heading: 'Datos de quienes venden',
        items: [
          'Cuenta: correo, nombre, actividad, zona e idioma.',
          'Identidad: nombre legal, fecha de nacimiento, CURP, RFC si lo indicas, foto de tu identificación y selfie.',
          'Datos financieros: CLABE, datos fiscales, ventas, comisiones y pagos.',
          'Datos técnicos: dirección IP y reportes de fallas de la app.',
        ],
      },
      {
        heading: 'Datos de viajeros',
        paragraphs: [
          'Nombre, teléfono, correo, fechas, número de personas y, si hace falta, vuelo y lugar de recogida. La tarjeta se captura en la pasarela de pago y nunca llega a nuestros servidores.',
        ],
      },
      {
        heading: 'Para qué los usamos',
        items: [
          'Confirmar quién eres y prevenir fraudes.',
          'Atender solicitudes, cobrar reservas y enviar sus vouchers.',
          'Calcular y pagar comisiones, y cumplir obligaciones fiscales.',
          'Enviarte avisos de tu cuenta, ordenar tu catálogo y corregir fallas.',
        ],
      },
      {
        heading: 'Tus fotos',
        paragraphs: [
          'Las guardamos cifradas y sin metadatos, como la ubicación. Solo las ve el personal que verifica identidades, y cada consulta queda registrada. No usamos reconocimiento facial.',
        ],
      },
      {
        heading: 'Con quién los compartimos',
        paragraphs: [
          'No vendemos tus datos. Compartimos lo necesario con quien presta la experiencia, con quien atiende al viajero, con tu equipo si te unes a uno, con la pasarela de pago, los bancos, el proveedor de correo y las autoridades que lo requieran por ley. La app usa Firebase Crashlytics para reportar fallas y Mapbox para mostrar mapas.',
        ],
      },
      {
        heading: 'Tus derechos',
        paragraphs: [
          'Para acceder a tus datos, rectificarlos, cancelarlos u oponerte a su uso (derechos ARCO), o para revocar tu consentimiento, escribe al teléfono de soporte al pie de esta página. También puedes eliminar tu cuenta desde Perfil; conservamos solo los registros financieros que exige la ley.',
        ],
      },
      {
        heading: 'Cambios',
        paragraphs: [
          'Publicaremos aquí cada versión nueva. Al verificar tu identidad o enviar una solicitud, registramos la versión que aceptaste.',
        ],
      },
    ],
  }),
  en: ({ operatorName, operatorRfc }) => ({
    title: 'Privacy notice',
    summary: `${operatorName} (RFC ${operatorRfc}) is responsible for the personal data processed in Sacbé.`,
    sections: [
      {
        heading: 'Partners’ data',
        items: [
          'Account: email, name, line of work, zone and language.',
          'Identity: legal name, date of birth, CURP, RFC if you give it, a photo of your ID and a selfie.',
          'Financial data: CLABE, tax data, sales, commission and payouts.',
          'Technical data: IP address and the app’s crash reports.',
        ],
      },
      {
        heading: 'Travellers’ data',
        paragraphs: [
          'Name, phone, email, dates, party size and, where needed, flight and pickup location. Card details are entered in the payment gateway and never reach our servers.',
        ],
      },
      {
        heading: 'What we use it for',
        items: [
          'Confirming who you are and preventing fraud.',
          'Answering requests, charging for bookings and sending their vouchers.',
          'Calculating and paying commission, and meeting tax obligations.',
          'Sending you account notices, ordering your catalog and fixing faults.',
        ],
      },
      {
        heading: 'Your photos',
        paragraphs: [
          'We store them encrypted and without metadata such as location. Only the staff who verify identities can see them, and each view is logged. We use no facial recognition.',
        ],
      },
      {
        heading: 'Who we share it with',
        paragraphs: [
          'We do not sell your data. We share what is needed with the provider of the experience, the partner who looks after the traveller, your team if you join one, the payment gateway, banks, our email provider, and authorities that require it by law. The app uses Firebase Crashlytics to report crashes and Mapbox to show maps.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'To access, correct or erase your data or object to its use (ARCO rights), or to withdraw your consent, message the support number at the foot of this page. You can also delete your account from Profile; we keep only the financial records that the law requires.',
        ],
      },
      {
        heading: 'Changes',
        paragraphs: [
          'We will publish each new version here. When you verify your identity or send a request, we record the version you accepted.',
        ],
      },
    ],
  }),
};
