import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigation that starts outside a screen, such as an expired session or a tapped reminder. */
export const navigationRef = createNavigationContainerRef();

/** Returns to the tab bar and opens the tab `name`. */
export function openTab(name, params) {
  navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
}
