import type { Localized } from '../domain/locale.ts';

const es = {
  clabeSavedTitle: 'Se guardó tu cuenta de depósito',
  clabeSavedAccount: (account: string) => `Tus próximos pagos irán a la CLABE ${account}.`,
  clabeSavedTime: (date: string, time: string) =>
    `El cambio se hizo el ${date} a las ${time}, hora de Cancún.`,
  clabeSavedWarning: (supportPhone: string) =>
    `Si no fuiste tú, vuelve a guardar tu CLABE en la app y llámanos de inmediato al ${supportPhone}.`,
};

const en: typeof es = {
  clabeSavedTitle: 'Your payout account was saved',
  clabeSavedAccount: (account) => `Your next payouts will go to the CLABE ${account}.`,
  clabeSavedTime: (date, time) => `The change was made on ${date} at ${time}, Cancún time.`,
  clabeSavedWarning: (supportPhone) =>
    `If this was not you, save your own CLABE in the app again and call us right away at ${supportPhone}.`,
};

export const payoutProfilesText: Localized<typeof es> = { es, en };
