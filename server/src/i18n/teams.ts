import type { Localized } from '../domain/locale.ts';
import type { TeamChangeType } from '../domain/team.ts';

interface ChangeNames {
  teamName: string;
  actorName: string;
  subjectName: string;
}

const esChangeTitles: Record<TeamChangeType, (names: ChangeNames) => string> = {
  created: ({ teamName, actorName }) => `${actorName} creó ${teamName}`,
  renamed: ({ teamName }) => `Tu equipo ahora se llama ${teamName}`,
  splits_changed: ({ teamName }) => `Cambió el reparto de ${teamName}`,
  member_joined: ({ teamName, actorName }) => `${actorName} se unió a ${teamName}`,
  member_left: ({ teamName, actorName }) => `${actorName} salió de ${teamName}`,
  member_removed: ({ teamName, subjectName }) => `${subjectName} ya no está en ${teamName}`,
  ownership_transferred: ({ teamName, subjectName }) => `${subjectName} ahora dirige ${teamName}`,
  dissolved: ({ teamName, actorName }) => `${actorName} disolvió ${teamName}`,
};

const es = {
  changeTitles: esChangeTitles,
  removedTitle: (teamName: string) => `Ya no estás en ${teamName}`,
  newOwnerTitle: (teamName: string) => `Ahora diriges ${teamName}`,
  shareChanged: (fromPercent: number, toPercent: number) =>
    `Tu parte pasa de ${fromPercent}% a ${toPercent}% en las ventas nuevas.`,
  shareUnchanged: (percent: number) => `Tu parte sigue en ${percent}%.`,
  membershipEnded: 'Conservas tu parte de las ventas anteriores. Las nuevas son 100% tuyas.',
  invitationTitle: (ownerName: string, teamName: string) => `${ownerName} te invita a ${teamName}`,
  invitationOffer: (percent: number) => `Te ofrece el ${percent}% de cada comisión del equipo.`,
  invitationPooling: (commission: string, share: string) =>
    `Todas las ventas del equipo se reparten, también las tuyas: de una comisión de ${commission} recibes ${share}, venda quien venda.`,
  invitationInstructions: (email: string) =>
    `Para responder, entra a la app de Sacbé con ${email} y abre Perfil › Equipo. Si aún no tienes cuenta, se crea al entrar.`,
  invitationWarning: 'Si no esperabas esta invitación, ignora este correo.',
  declinedTitle: (inviteeEmail: string) => `${inviteeEmail} rechazó tu invitación`,
  declinedBody: (teamName: string) => `El reparto de ${teamName} sigue igual.`,
};

const en: typeof es = {
  changeTitles: {
    created: ({ teamName, actorName }) => `${actorName} created ${teamName}`,
    renamed: ({ teamName }) => `Your team is now called ${teamName}`,
    splits_changed: ({ teamName }) => `The splits of ${teamName} changed`,
    member_joined: ({ teamName, actorName }) => `${actorName} joined ${teamName}`,
    member_left: ({ teamName, actorName }) => `${actorName} left ${teamName}`,
    member_removed: ({ teamName, subjectName }) => `${subjectName} is no longer in ${teamName}`,
    ownership_transferred: ({ teamName, subjectName }) => `${subjectName} now owns ${teamName}`,
    dissolved: ({ teamName, actorName }) => `${actorName} dissolved ${teamName}`,
  },
  removedTitle: (teamName) => `You are no longer in ${teamName}`,
  newOwnerTitle: (teamName) => `You now own ${teamName}`,
  shareChanged: (fromPercent, toPercent) =>
    `Your share goes from ${fromPercent}% to ${toPercent}% on new sales.`,
  shareUnchanged: (percent) => `Your share stays at ${percent}%.`,
  membershipEnded: 'You keep your share of earlier sales. New sales are 100% yours.',
  invitationTitle: (ownerName, teamName) => `${ownerName} invited you to ${teamName}`,
  invitationOffer: (percent) => `The offer is ${percent}% of every team commission.`,
  invitationPooling: (commission, share) =>
    `Every team sale is pooled, yours too: of a ${commission} commission you get ${share}, whoever sells.`,
  invitationInstructions: (email) =>
    `To answer, sign in to the Sacbé app with ${email} and open Profile › Team. If you have no account yet, signing in creates one.`,
  invitationWarning: 'If you did not expect this invitation, ignore this email.',
  declinedTitle: (inviteeEmail) => `${inviteeEmail} declined your invitation`,
  declinedBody: (teamName) => `The splits of ${teamName} stay the same.`,
};

export const teamsText: Localized<typeof es> = { es, en };
