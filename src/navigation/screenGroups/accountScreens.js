import AboutScreen from '../../screens/account/AboutScreen.js';
import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen.js';
import EditNameScreen from '../../screens/account/EditNameScreen.js';
import SignInScreen from '../../screens/account/SignInScreen.js';

export const ACCOUNT_SCREENS = {
  SignIn: SignInScreen,
  EditName: EditNameScreen,
  DeleteAccount: DeleteAccountScreen,
  About: AboutScreen,
};
