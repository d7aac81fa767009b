import SignInScreen from '../../screens/account/SignInScreen.js';

export const ACCOUNT_SCREENS = {
  SignIn: SignInScreen,
};
