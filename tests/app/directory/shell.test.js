import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';
import { navigationRef } from '../../../src/navigation/navigationRef.js';
import { browseCity } from '../../../src/stores/searchStore.js';
import { AMSTERDAM } from '../../support/deviceOptions.js';
import { createTestServices, launchApp, navigateTo, renderApp } from '../../support/renderApp.js';
import { restartOffline } from '../../support/savedCity.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressTab, pressText, typeText } from '../../support/userActions.js';

const backend = setUpBackend();
const SEARCH_TAB = { route: 'Tabs', params: { screen: 'Search' } };

function listWrites({ httpAdapter }) {
  return httpAdapter.requests.filter(({ method }) => method !== 'get');
}

/** Returns the function that lets the held requests reach the server. */
function holdRequests({ httpAdapter }) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  httpAdapter.intercept = (_config, send) => released.then(send);
  return releaseRequests;
}

describe('A write', () => {
  async function renderPlaceAsMember() {
    const place = await backend.createTestPlace();
    const user = await backend.createTestUser();
    return renderApp(backend, { user, route: 'PlaceDetail', params: { placeId: place.id } });
  }

  it('is sent once after a double tap', async () => {
    const services = await renderPlaceAsMember();
    const button = await screen.findByText('Confirm halal');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Withdraw');

    expect(listWrites(services)).toHaveLength(1);
  });

  it('is not repeated after a 401 that comes from a proxy', async () => {
    const services = await renderPlaceAsMember();
    const proxyError = { response: { status: 401, data: 'Authorization Required' } };
    services.httpAdapter.intercept = ({ method }, send) =>
      method === 'get' ? send() : Promise.reject(proxyError);

    await pressText('Confirm halal');
    await screen.findByText(/Something went wrong/);

    expect(listWrites(services)).toHaveLength(1);
  });

  it('closes no other screen when it ends after its form was left', async () => {
    const services = await renderPlaceAsMember();
    const releaseRequests = holdRequests(services);
    await navigateTo('EditName');
    await typeText('Display name', 'New name');
    await pressText('Save');
    await pressLabel('Back');
    await pressText('Discard');

    await act(async () => releaseRequests());
    await waitFor(() => expect(services.haptics.events).toContain('success'));

    expect(navigationRef.getCurrentRoute().name).toBe('PlaceDetail');
  });
});

describe('The city picker', () => {
  it('ignores a position that arrives after the user has left', async () => {
    const services = await renderApp(backend, SEARCH_TAB);
    let deliverPosition;
    services.location.getPosition = () => new Promise((resolve) => (deliverPosition = resolve));
    await navigateTo('CityPicker');
    await pressText('Use my location');
    await pressLabel('Back');
    await navigateTo('Qibla');

    await act(async () => deliverPosition({ lat: 52.52, lng: 13.41 }));

    expect(navigationRef.getCurrentRoute().name).toBe('Qibla');
    expect(JSON.parse(await services.storage.getItem('location')).state.position).toBeNull();
  });

  it('leads back from a browsed city to the saved one while offline', async () => {
    await backend.createTestPlace({ name: 'Sample grill' });
    await restartOffline(await renderApp(backend));
    await pressTab('Search');
    await act(async () => browseCity({ ...AMSTERDAM, name: 'Berlin', lat: 52.52, lng: 13.41 }));

    await pressText('Berlin');
    await pressText('Back to Amsterdam');

    expect(await screen.findByText('Sample grill')).toBeOnTheScreen();
  });
});

it('scrolls the results to the nearest place when a filter changes', async () => {
  await renderApp(backend, SEARCH_TAB);
  const scrollToOffset = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToOffset');

  await pressText('Bakeries');

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});

it('announces nothing from a screen that is out of view', async () => {
  const services = createTestServices(backend);
  const releaseRequests = holdRequests(services);
  await launchApp(services);
  await navigateTo('Qibla');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(async () => releaseRequests());
  await screen.findByText('No places yet nearby', { includeHiddenElements: true });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    'No places yet nearby',
  );
});

it('announces the day that the date switcher moves to', async () => {
  await renderApp(backend, { route: 'Tabs', params: { screen: 'Prayer' } });

  await pressLabel('Next day');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Tomorrow, 14 January',
  );
});

it('keeps a back button in view when Place detail is scrolled', async () => {
  const place = await backend.createTestPlace();
  await renderApp(backend, { route: 'PlaceDetail', params: { placeId: place.id } });
  const content = await screen.findByText('Directions');

  await act(async () => fireEvent.scroll(content, { nativeEvent: { contentOffset: { y: 400 } } }));

  expect(screen.getAllByLabelText('Back')).toHaveLength(2);
});

it('closes a sheet with its Close button', async () => {
  await renderApp(backend, SEARCH_TAB);
  await pressText('Language spoken');

  await pressLabel('Close');

  expect(screen.queryByText('Any language')).not.toBeOnTheScreen();
});

it('follows the phone’s language when the settings cannot be read', async () => {
  const services = createTestServices(backend, { system: { languages: ['nl'] } });
  services.storage.getItem = () => Promise.reject(new Error('database is locked'));

  await launchApp(services);

  expect(screen.getByText('Kies je taal')).toBeOnTheScreen();
});
