import Constants from 'expo-constants';
import App from '../src/App.js';
import { deviceServices } from '../src/platform/services.js';
import { getDevelopmentApiUrl } from './apiUrl.js';
import { createFakeCrashReporter } from './standIns/crashReporter.js';
import { createFakeIdentity } from './standIns/identity.js';

// The API runs on the computer that serves this bundle. Expo Go has no Firebase or Google sign-in.
const services = {
  ...deviceServices,
  apiUrl: getDevelopmentApiUrl(Constants.expoConfig.hostUri.replace(/:\d+$/, '')),
  crashReporter: createFakeCrashReporter(),
  identity: createFakeIdentity(),
};

export default function PhoneApp() {
  return <App services={services} />;
}
