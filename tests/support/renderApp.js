import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createStandIns } from '../../dev/standIns/index.js';
import { createFakeLinks } from '../../dev/standIns/links.js';
import App from '../../src/App.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { createTestHttpAdapter } from './createTestHttpAdapter.js';
import { createDeviceOptions } from './deviceOptions.js';

/** Returns the stand-in services of one phone. `options` are those of createDeviceOptions. */
export function createTestServices(backend, options = {}) {
  const standIns = createStandIns(createDeviceOptions({ apiUrl: backend.url, ...options }));
  return {
    ...standIns,
    links: createFakeLinks(options.links),
    httpAdapter: createTestHttpAdapter(standIns.network),
  };
}

export async function launchApp(services) {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export function navigateTo(name, params) {
  return act(async () => navigationRef.navigate(name, params));
}

/** Launches the whole app against `backend`, opens `route` if given, and returns its services. */
export async function renderApp(backend, { route, params, ...options } = {}) {
  const services = createTestServices(backend, options);
  await launchApp(services);
  if (route) await navigateTo(route, params);
  return services;
}

/** Closes the app and opens it again on the same phone. */
export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}
