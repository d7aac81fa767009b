import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from './renderApp.js';

export async function readSavedCity(services) {
  return JSON.parse(await services.storage.getItem('saved-city'))?.state.savedCity;
}

export function waitForSavedCity(services, expectedFields = {}) {
  return waitFor(async () => expect(await readSavedCity(services)).toMatchObject(expectedFields));
}

/** Lets the app save its city, closes it, switches airplane mode on and opens it again. */
export async function restartOffline(services, { time } = {}) {
  await waitForSavedCity(services);
  screen.unmount();
  services.network.setConnected(false);
  if (time) services.clock.setTime(time);
  await launchApp(services);
}
