export type TeamParams = { Team: undefined };

export const teamScreens = {};
