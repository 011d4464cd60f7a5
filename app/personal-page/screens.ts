import { DisplayNameScreen } from './display-name-screen';
import { PersonalPageScreen } from './personal-page-screen';

export type PersonalPageParams = {
  PersonalPage: undefined;
  DisplayName: { displayName: string };
};

export const personalPageScreens = {
  PersonalPage: PersonalPageScreen,
  DisplayName: DisplayNameScreen,
};
