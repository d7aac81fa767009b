import { registerRootComponent } from 'expo';
import App from './src/App.js';
import { buildSettings } from './src/platform/buildSettings.js';
import { crashReporter } from './src/platform/crashReporter.js';
import { identity } from './src/platform/identity.js';
import { deviceServices } from './src/platform/services.js';

const services = { ...deviceServices, apiUrl: buildSettings.apiUrl, crashReporter, identity };

services.system.keepSplashScreen();
registerRootComponent(() => <App services={services} />);
