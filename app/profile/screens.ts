import { DeleteAccountScreen } from './delete-account-screen';
import { EditProfileScreen } from './edit-profile-screen';
import { HelpScreen } from './help-screen';

export type ProfileParams = { EditProfile: undefined; Help: undefined; DeleteAccount: undefined };

export const profileScreens = {
  EditProfile: EditProfileScreen,
  Help: HelpScreen,
  DeleteAccount: DeleteAccountScreen,
};
