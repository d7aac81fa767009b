import { act, screen, waitFor } from '@testing-library/react-native';
import { selectCity } from '../../../src/stores/locationStore.js';
import { createNetworkError } from '../../support/createTestHttpAdapter.js';
import { AMSTERDAM } from '../../support/deviceOptions.js';
import {
  createTestServices,
  launchApp,
  navigateTo,
  renderApp,
  restartApp,
} from '../../support/renderApp.js';
import { readSavedCity, restartOffline, waitForSavedCity } from '../../support/savedCity.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressTab, pressText } from '../../support/userActions.js';

const backend = setUpBackend();
const EIGHT_DAYS_LATER = '2027-01-21T12:40:00.000Z';

async function renderWithSavedCity(options) {
  const place = await backend.createTestPlace({ name: 'Sample grill' });
  const services = await renderApp(backend, options);
  await waitForSavedCity(services);
  services.httpAdapter.requests.length = 0;
  return { place, services };
}

function listSnapshotRequests({ httpAdapter }) {
  return httpAdapter.requests.filter(({ url }) => url === '/snapshot');
}

it('paints Home from the saved copy before any network answer', async () => {
  const { services } = await renderWithSavedCity();
  services.httpAdapter.intercept = () => new Promise(() => {});

  await restartApp(services);

  expect(screen.getByText('Sample grill')).toBeOnTheScreen();
});

it('sends at most two requests when a member opens Home', async () => {
  const { services } = await renderWithSavedCity({ user: await backend.createTestUser() });
  await backend.createTestPlace({ name: 'Opened meanwhile' });
  services.httpAdapter.requests.length = 0;

  await restartApp(services);
  await screen.findByText('Opened meanwhile');

  expect(services.httpAdapter.requests.length).toBeLessThanOrEqual(2);
});

it('saves 30 days of prayer times', async () => {
  const { services } = await renderWithSavedCity();
  const { days } = JSON.parse(await services.storage.getItem('saved-prayer-times')).state;
  expect([days.length, days[0].date, days.at(-1).date]).toEqual([30, '2027-01-13', '2027-02-11']);
});

it('revalidates a copy older than 7 days with its ETag', async () => {
  const { services } = await renderWithSavedCity();
  const { etag, places } = await readSavedCity(services);
  services.clock.setTime(EIGHT_DAYS_LATER);

  await restartApp(services);

  await waitForSavedCity(services, { savedAt: EIGHT_DAYS_LATER, places });
  expect(listSnapshotRequests(services).map(({ headers }) => headers['If-None-Match'])).toEqual([
    etag,
  ]);
});

it('replaces the copy when the city changes', async () => {
  const { services } = await renderWithSavedCity();
  await act(async () =>
    selectCity({ ...AMSTERDAM, id: 1, name: 'Rotterdam', lat: 51.92, lng: 4.48 }),
  );
  await waitForSavedCity(services, { city: { name: 'Rotterdam' }, places: [] });
});

it('keeps the previous copy when a refresh returns a damaged body', async () => {
  const { services } = await renderWithSavedCity();
  const previousCopy = await readSavedCity(services);
  services.httpAdapter.intercept = async ({ url }, send) =>
    url === '/snapshot' ? { status: 200, headers: {}, data: '{"items":[{"id"' } : send();
  services.clock.setTime(EIGHT_DAYS_LATER);

  await restartApp(services);
  await waitFor(() => expect(listSnapshotRequests(services)).not.toEqual([]));

  expect(await readSavedCity(services)).toEqual(previousCopy);
});

it.each([
  ['cut off', '{"state":{"savedCity":{"pla'],
  ['of the wrong shape', '{"version":1,"state":{"savedCity":{"places":[7]}}}'],
  ['of another version', '{"version":99,"state":{"savedCity":"future"}}'],
])('downloads again a copy that is %s', async (_description, storedText) => {
  await backend.createTestPlace({ name: 'Sample grill' });
  const services = createTestServices(backend);
  await services.storage.setItem('saved-city', storedText);

  await launchApp(services);

  await waitForSavedCity(services, { places: [{ name: 'Sample grill' }] });
});

it('evaluates certificates and offers for the present moment while offline', async () => {
  const place = await backend.createTestPlace({ name: 'Sample grill' });
  await backend.addCertificate(place, { validUntil: '2027-01-14' });
  await backend.addPlaceRow(place, 'offers', {
    title: 'Ended offer',
    validFrom: '2027-01-13',
    validTo: '2027-01-14',
  });
  await backend.addPlaceRow(place, 'offers', {
    title: 'Later offer',
    validFrom: '2027-01-15',
    validTo: '2027-01-20',
  });
  await restartOffline(await renderApp(backend), { time: '2027-01-15T12:00:00Z' });

  await pressText('Sample grill');

  expect(await screen.findByText('Later offer')).toBeOnTheScreen();
  expect(screen.queryByText('Ended offer')).not.toBeOnTheScreen();
  expect(screen.queryByText(/Certified/)).not.toBeOnTheScreen();
});

it('draws map pins while offline', async () => {
  const { services } = await renderWithSavedCity();
  await restartOffline(services);

  await pressTab('Search');
  await pressLabel('Map');

  expect(await screen.findByLabelText('Sample grill · Restaurant')).toBeOnTheScreen();
});

it('shows the saved city when the phone is connected but the server is unreachable', async () => {
  const { services } = await renderWithSavedCity();
  services.httpAdapter.intercept = () => Promise.reject(createNetworkError());

  await restartApp(services);

  expect(await screen.findByText('Offline – saved city')).toBeOnTheScreen();
  expect(screen.getByText('Sample grill')).toBeOnTheScreen();
});

it('recovers by itself on reconnecting', async () => {
  const { services } = await renderWithSavedCity();
  await restartOffline(services);
  await backend.createTestPlace({ name: 'Opened meanwhile' });

  await act(async () => services.network.setConnected(true));

  expect(await screen.findByText('Opened meanwhile')).toBeOnTheScreen();
  expect(screen.queryByText('Offline – saved city')).not.toBeOnTheScreen();
});

it('notices on return to the app a connection that came back unreported', async () => {
  const { services } = await renderWithSavedCity();
  await restartOffline(services);

  services.network.isConnected = true;
  await act(async () => services.system.enterForeground());

  expect(screen.queryByText('Offline – saved city')).not.toBeOnTheScreen();
});

it('says that the copy is not saved when the storage is full', async () => {
  await backend.createTestPlace({ name: 'Sample grill' });
  const services = createTestServices(backend);
  services.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await launchApp(services);
  await screen.findByText(/could not save to your phone/);

  await navigateTo('SavedCity');
  await screen.findByText(/1 place/);

  await waitFor(() => expect(screen.queryByText(/are kept on your phone/)).not.toBeOnTheScreen());
});

it('shows prayer times on a first launch without a connection', async () => {
  await renderApp(backend, { city: null, network: { isConnected: false } });

  await pressText('Continue');
  await pressText('Use my location');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Next prayer/ })).toHaveTextContent(/Asr\s*14:36/);
});

it('falls back to the city, without a prompt, when location is revoked in the settings', async () => {
  const position = { lat: 52.36, lng: 4.9 };
  const { services } = await renderWithSavedCity({
    location: { position },
    stores: { location: { position, cityLookupPosition: position, city: AMSTERDAM } },
  });
  await screen.findByText('Near you');

  services.location.status = 'denied';
  await act(async () => services.system.enterForeground());

  expect(await screen.findByText('Near the centre')).toBeOnTheScreen();
  expect(services.location.requestCount).toBe(0);
});
