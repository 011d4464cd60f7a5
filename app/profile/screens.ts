export type ProfileParams = { Help: undefined };

export const profileScreens = {};
