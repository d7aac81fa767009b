import Constants from 'expo-constants';
import App from '../src/App.js';
import PlaceMap from '../src/platform/PlaceMap.js';
import { deviceServices } from '../src/platform/services.js';
import { getDevelopmentApiUrl } from './apiUrl.js';
import { createFakeCrashReporter } from './standIns/crashReporter.js';
import { createFakeIdentity } from './standIns/identity.js';

// The API runs on the computer that serves this bundle. Expo Go has no Firebase or Google sign-in.
const services = {
  ...deviceServices,
  apiUrl: getDevelopmentApiUrl(Constants.expoConfig.hostUri.replace(/:\d+$/, '')),
  // Expo Go has Google Maps only on Android, so each phone uses its default map.
  PlaceMap: (props) => <PlaceMap {...props} provider={null} />,
  crashReporter: createFakeCrashReporter(),
  identity: createFakeIdentity(),
};

export default function PhoneApp() {
  return <App services={services} />;
}
