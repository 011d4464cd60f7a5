import type { Localized } from '../../domain/locale.ts';

const es = {
  partners: {
    partner: 'Socio',
    unnamed: 'Sin nombre',
    search: 'Nombre o correo',
    type: 'Tipo',
    allTypes: 'Todos los tipos',
    team: 'Equipo',
    account: 'Cuenta',
    owed: 'Por pagarle',
    hasClabe: 'Registrada',
    noClabe: 'Falta',
    createdAt: 'Se registró',
    suspendedAt: 'Suspendida desde',
    types: {
      concierge: 'Concierge',
      driver: 'Conductor',
      guide: 'Guía',
      creator: 'Creador de contenido',
      agency: 'Agencia',
      sales_team: 'Equipo de ventas',
    },
    states: { active: 'Activa', suspended: 'Suspendida', inactive: 'Eliminada' },
    filters: { active: 'Activos', suspended: 'Suspendidos' },
    empty: { title: 'Aún no hay socios', message: 'Aparecen aquí al crear su cuenta en la app.' },
    suspend: {
      title: 'Suspender la cuenta',
      action: 'Suspender',
      warning:
        'No podrá crear ventas ni recibir prospectos. Sus ventas y las comisiones que ganó se mantienen.',
    },
    restore: {
      title: 'Reactivar la cuenta',
      action: 'Reactivar',
      warning: 'Podrá vender y recibir prospectos de nuevo.',
    },
  },
  identity: {
    title: 'Revisión de identidad',
    declaredData: 'Datos declarados',
    legalName: 'Nombre legal',
    birthDate: 'Nacimiento',
    submittedAt: 'Enviada',
    decidedAt: 'Revisada',
    photos: { idPhoto: 'Identificación oficial', selfie: 'Selfie' },
    photosDeleted: 'Las fotos de esta solicitud ya se eliminaron.',
    checklist:
      'Comprueba que la identificación esté vigente, que sus datos coincidan y que la selfie sea de la misma persona.',
    reasonHint: (language: string) =>
      `El socio lo lee tal como lo escribas. Su idioma: ${language.toLowerCase()}.`,
    states: {
      none: 'Sin enviar',
      pending: 'Por revisar',
      approved: 'Aprobada',
      rejected: 'Rechazada',
    },
    filters: { pending: 'Por revisar', approved: 'Aprobadas', rejected: 'Rechazadas' },
    empty: {
      title: 'No hay solicitudes aquí',
      message: 'Llegan cuando un socio envía su identificación desde la app.',
    },
    approve: {
      title: 'Aprobar la identidad',
      action: 'Aprobar',
      warning: 'Podrá vender de inmediato. La aprobación no se puede deshacer.',
    },
    reject: {
      title: 'Rechazar la solicitud',
      action: 'Rechazar',
      warning: 'Dile qué debe corregir para que pueda enviarla de nuevo.',
    },
  },
};

const en: typeof es = {
  partners: {
    partner: 'Partner',
    unnamed: 'No name',
    search: 'Name or email',
    type: 'Type',
    allTypes: 'All types',
    team: 'Team',
    account: 'Account',
    owed: 'Owed',
    hasClabe: 'Saved',
    noClabe: 'Missing',
    createdAt: 'Joined',
    suspendedAt: 'Suspended since',
    types: {
      concierge: 'Concierge',
      driver: 'Driver',
      guide: 'Guide',
      creator: 'Creator',
      agency: 'Agency',
      sales_team: 'Sales team',
    },
    states: { active: 'Active', suspended: 'Suspended', inactive: 'Deleted' },
    filters: { active: 'Active', suspended: 'Suspended' },
    empty: {
      title: 'No partners yet',
      message: 'They appear here when they create an account in the app.',
    },
    suspend: {
      title: 'Suspend the account',
      action: 'Suspend',
      warning:
        'They won’t be able to create sales or receive leads. Their sales and the commission they earned stand.',
    },
    restore: {
      title: 'Restore the account',
      action: 'Restore',
      warning: 'They can sell and receive leads again.',
    },
  },
  identity: {
    title: 'Identity review',
    declaredData: 'Declared data',
    legalName: 'Legal name',
    birthDate: 'Date of birth',
    submittedAt: 'Submitted',
    decidedAt: 'Reviewed',
    photos: { idPhoto: 'Official ID', selfie: 'Selfie' },
    photosDeleted: 'This submission’s photos were deleted.',
    checklist:
      'Check that the ID is current, that its data matches, and that the selfie shows the same person.',
    reasonHint: (language) =>
      `The partner reads it exactly as you write it. Their language: ${language}.`,
    states: { none: 'Not sent', pending: 'To review', approved: 'Approved', rejected: 'Rejected' },
    filters: { pending: 'To review', approved: 'Approved', rejected: 'Rejected' },
    empty: {
      title: 'No submissions here',
      message: 'They arrive when a partner sends their ID from the app.',
    },
    approve: {
      title: 'Approve the identity',
      action: 'Approve',
      warning: 'They can sell at once. An approval can’t be undone.',
    },
    reject: {
      title: 'Reject the submission',
      action: 'Reject',
      warning: 'Tell them what to correct, so that they can send it again.',
    },
  },
};

export const partnerText: Localized<typeof es> = { es, en };
