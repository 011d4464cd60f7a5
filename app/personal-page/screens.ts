export type PersonalPageParams = { PersonalPage: undefined };

export const personalPageScreens = {};
