import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// The phone's adapters import native modules that throw in a browser, so only one side is loaded.
const { default: DevelopmentApp } =
  Platform.OS === 'web' ? require('./BrowserApp.js') : require('./PhoneApp.js');

registerRootComponent(DevelopmentApp);
