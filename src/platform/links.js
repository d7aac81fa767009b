import { Linking } from 'react-native';

/** The links that open the app, at launch and while it runs. */
export const links = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
