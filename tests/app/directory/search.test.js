import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as openStatusText from '../../../src/utils/openStatusText.js';
import { createTimeoutError } from '../../support/createTestHttpAdapter.js';
import { createTestServices, launchApp, renderApp } from '../../support/renderApp.js';
import { waitForSavedCity } from '../../support/savedCity.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressTab, pressText, typeText } from '../../support/userActions.js';

const backend = setUpBackend();
const SEARCH_FIELD = 'Name, street or kind of place';
const SEARCH_TAB = { route: 'Tabs', params: { screen: 'Search' } };

function listSearchRequests({ httpAdapter }) {
  return httpAdapter.requests.filter(({ url }) => url === '/places');
}

describe('Home', () => {
  it('finds the nearest mosque beyond the first page with two searches', async () => {
    for (let index = 0; index < 21; index += 1) await backend.createTestPlace();
    await backend.createTestPlace({
      name: 'Distant mosque',
      category: 'mosque',
      metersNorth: 8000,
    });

    const services = await renderApp(backend);

    expect(await screen.findByText('Distant mosque')).toBeOnTheScreen();
    expect(listSearchRequests(services).length).toBeLessThanOrEqual(2);
  });

  it('sends a rounded position and no session token with a search', async () => {
    const user = await backend.createTestUser();
    const services = await renderApp(backend, {
      user,
      city: null,
      location: { position: { lat: 52.374321, lng: 4.890678 } },
    });
    await pressText('Continue');
    await pressText('Use my location');
    await screen.findByText('No places yet nearby');

    const [{ params, headers }] = listSearchRequests(services);
    expect(params).toMatchObject({ lat: 52.374, lng: 4.891 });
    expect(headers.Authorization).toBeUndefined();
  });

  it('offers a retry after the 15 s timeout', async () => {
    await backend.createTestPlace({ name: 'Sample grill' });
    const services = createTestServices(backend);
    services.httpAdapter.intercept = ({ url }, send) =>
      url === '/health' ? send() : Promise.reject(createTimeoutError());
    await launchApp(services);
    await screen.findByText('That took too long. Please try again.');

    services.httpAdapter.intercept = (_config, send) => send();
    await pressText('Try again');

    expect(await screen.findByText('Sample grill')).toBeOnTheScreen();
    expect(listSearchRequests(services)[0].timeout).toBe(15_000);
  });
});

describe('Search', () => {
  it('keeps the newer result when an earlier search answers late', async () => {
    await backend.createTestPlace({ name: 'Anadolu' });
    await backend.createTestPlace({ name: 'Dimashq' });
    const services = await renderApp(backend, SEARCH_TAB);
    let answerSlowSearch;
    services.httpAdapter.intercept = async ({ params }, send) => {
      const response = await send();
      if (params?.q !== 'anadolu') return response;
      return new Promise((resolve) => {
        answerSlowSearch = () => resolve(response);
      });
    };

    await typeText(SEARCH_FIELD, 'anadolu');
    await waitFor(() => expect(answerSlowSearch).toBeDefined());
    await typeText(SEARCH_FIELD, 'dimashq');
    await screen.findByText('Dimashq');
    await act(async () => answerSlowSearch());

    expect(screen.getByText('Dimashq')).toBeOnTheScreen();
    expect(screen.queryByText('Anadolu')).not.toBeOnTheScreen();
  });

  it('does not re-render an unchanged row while typing', async () => {
    await backend.createTestPlace({ name: 'Anadolu' });
    const services = await renderApp(backend, SEARCH_TAB);
    await waitForSavedCity(services);
    await screen.findByText('Anadolu');
    // Every render of a row describes its open status.
    const describeOpenStatus = jest.spyOn(openStatusText, 'describeOpenStatus');

    for (const text of ['a', 'an', 'ana']) await typeText(SEARCH_FIELD, text);
    await waitFor(() => expect(listSearchRequests(services).at(-1).params.q).toBe('ana'));

    expect(screen.getByText('Anadolu')).toBeOnTheScreen();
    expect(describeOpenStatus).not.toHaveBeenCalled();
    describeOpenStatus.mockRestore();
  });

  it('links from Open now to the places with unknown hours', async () => {
    await backend.createTestPlace({ name: 'Mosque without hours', category: 'mosque' });
    await renderApp(backend);

    await pressText('Open now');
    await screen.findByText('Nothing matches');
    await pressText('Show places with unknown hours');

    expect(await screen.findByText('Mosque without hours')).toBeOnTheScreen();
  });

  it('keeps the saved city while another city is browsed', async () => {
    const berlin = { lat: 52.52, lng: 13.41, country: 'DE' };
    await backend.createTestCity({ name: 'Berlin', ...berlin });
    await backend.createTestPlace({ name: 'Berlin grill', ...berlin });
    const services = await renderApp(backend, SEARCH_TAB);

    await pressText('Amsterdam');
    await pressText('Berlin');

    expect(await screen.findByText('Berlin grill')).toBeOnTheScreen();
    await waitForSavedCity(services, { city: { name: 'Amsterdam' } });
  });
});

describe('Map', () => {
  it('keeps the query and opens a pin’s card and then its place', async () => {
    await backend.createTestPlace({ name: 'Anadolu' });
    await backend.createTestPlace({ name: 'Dimashq', metersNorth: 20 });
    await renderApp(backend, SEARCH_TAB);

    await typeText(SEARCH_FIELD, 'anadolu');
    await pressLabel('Map');
    await pressLabel('Anadolu · Restaurant');
    await pressText('Anadolu');

    expect(await screen.findByText('Directions')).toBeOnTheScreen();
  });

  it('lists the places that share an address', async () => {
    await backend.createTestPlace({ name: 'Ground floor' });
    await backend.createTestPlace({ name: 'First floor' });
    await renderApp(backend, SEARCH_TAB);

    await pressLabel('Map');
    await pressLabel('2 places');

    expect(screen.getByText('Ground floor')).toBeOnTheScreen();
    expect(screen.getByText('First floor')).toBeOnTheScreen();
  });

  it('loads the area in view after "Search this area"', async () => {
    await backend.createTestPlace({ name: 'Outskirts', metersNorth: 9000 });
    await renderApp(backend, SEARCH_TAB);
    await pressLabel('Map');
    await screen.findByText(/Nothing here/);

    await pressLabel('Zoom out');
    await pressLabel('Zoom out');
    await pressText('Search this area');

    expect(await screen.findByLabelText('Outskirts · Restaurant')).toBeOnTheScreen();
  });
});

describe('Place detail', () => {
  it.each([
    ['Call', /^tel:\+31200000000$/],
    [
      'Directions',
      Platform.select({
        ios: /^https:\/\/maps\.apple\.com\/\?daddr=52\.374,4\.89$/,
        android: /^geo:52\.374,4\.89\?/,
      }),
    ],
  ])('hands %s to the phone', async (label, expectedUrl) => {
    const place = await backend.createTestPlace({ phone: '+31 20 000 0000' });
    const services = await renderApp(backend, {
      route: 'PlaceDetail',
      params: { placeId: place.id },
    });

    await pressText(label);

    expect(services.system.openedUrls).toEqual([expect.stringMatching(expectedUrl)]);
  });

  it('opens from its shared link on a cold start, with Home behind it', async () => {
    const place = await backend.createTestPlace();
    const { system } = await renderApp(backend, {
      route: 'PlaceDetail',
      params: { placeId: place.id },
    });
    await pressLabel('Share');
    screen.unmount();

    await renderApp(backend, { links: { initialUrl: system.sharedTexts[0].split('\n').at(-1) } });
    await screen.findByText('Directions');
    await pressLabel('Back');
    await pressTab('Home');

    expect(screen.getByText('Next prayer')).toBeOnTheScreen();
  });

  it('opens from a link that arrives before onboarding', async () => {
    const place = await backend.createTestPlace();
    await renderApp(backend, { city: null, links: { initialUrl: `mahalla://place/${place.id}` } });

    await pressText('Continue');
    await pressText('Use my location');

    expect(await screen.findByText('Directions')).toBeOnTheScreen();
  });
});
