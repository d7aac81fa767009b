import { setApiState } from '../openScene.js';
import { createSampleDirectory } from '../sampleDirectory.js';

const FRESH_INSTALL = { city: null };
const SEARCH_TAB = { route: 'Tabs', params: { screen: 'Search' } };

function prepareDirectory(options) {
  return async (backend) => {
    await createSampleDirectory(backend);
    return options;
  };
}

function preparePlace(name) {
  return async (backend) => {
    const places = await createSampleDirectory(backend);
    return { route: 'PlaceDetail', params: { placeId: places[name].id } };
  };
}

async function prepareCities(backend) {
  const city = await backend.createTestCity();
  await backend.createTestPlace({ cityId: city.id });
  await backend.createTestCity({ name: 'Amstelveen', lat: 52.3, lng: 4.86, population: 90_000 });
  return { route: 'CityPicker', location: { status: 'denied', answer: 'denied' } };
}

async function goOffline({ page, backend }) {
  await page.waitForFunction(() => localStorage.getItem('saved-city')?.includes('searchText'));
  await setApiState(page, backend, 'offline');
}

function openMap({ page }) {
  return page.getByRole('radio', { name: 'Map' }).click();
}

export const SCENES = [
  { name: 'welcome', prepare: async () => FRESH_INSTALL },
  {
    name: 'location-permission',
    prepare: async () => ({ ...FRESH_INSTALL, route: 'LocationPermission' }),
  },
  {
    name: 'city-picker',
    prepare: prepareCities,
    act: ({ page }) =>
      page
        .getByLabel('City or town')
        .fill('amst')
        .then(() => page.getByText('Amstelveen').waitFor()),
    apiStates: ['loading', 'offline'],
  },
  {
    name: 'city-picker-denied',
    prepare: prepareCities,
    act: ({ page }) => page.getByText('Use my location').click(),
  },
  {
    name: 'city-picker-browsing',
    prepare: async (backend) => ({ ...(await prepareCities(backend)), ...SEARCH_TAB }),
    async act({ page }) {
      for (const name of ['Amsterdam', 'Amstelveen', 'Amstelveen']) {
        await page
          .getByRole('button', { name: new RegExp(`^${name}`) })
          .last()
          .click();
      }
    },
  },
  { name: 'home', prepare: prepareDirectory(), apiStates: ['loading', 'error', 'offline'] },
  { name: 'home-empty' },
  { name: 'home-saved-city', prepare: prepareDirectory(), act: goOffline },
  {
    name: 'search',
    prepare: prepareDirectory(SEARCH_TAB),
    apiStates: ['loading', 'error', 'offline'],
  },
  {
    name: 'search-no-match',
    prepare: prepareDirectory(SEARCH_TAB),
    async act({ page }) {
      await page.getByLabel('Name, street or kind of place').fill('zzzzz');
      await page.getByText('Nothing matches').waitFor();
    },
  },
  {
    name: 'search-recent',
    prepare: prepareDirectory({
      ...SEARCH_TAB,
      stores: { 'recent-searches': { queries: ['slagerij', 'an-nour', 'künefe'] } },
    }),
    act: ({ page }) => page.getByLabel('Name, street or kind of place').focus(),
  },
  {
    name: 'search-language',
    prepare: prepareDirectory(SEARCH_TAB),
    act: ({ page }) => page.getByRole('checkbox', { name: 'Language spoken' }).click(),
  },
  {
    name: 'map',
    prepare: prepareDirectory(SEARCH_TAB),
    async act({ page }) {
      await openMap({ page });
      await page.getByLabel('Slagerij Rif · Butcher').click();
    },
  },
  {
    name: 'map-saved-city',
    prepare: prepareDirectory(SEARCH_TAB),
    act: (context) => goOffline(context).then(() => openMap(context)),
  },
  { name: 'mosque', prepare: preparePlace('mosque'), apiStates: ['loading', 'error', 'offline'] },
  { name: 'restaurant', prepare: preparePlace('restaurant') },
  {
    name: 'restaurant-week',
    prepare: preparePlace('restaurant'),
    async act({ page }) {
      await page.getByRole('button', { name: 'Open until 23:00', exact: true }).click();
      await page.getByText('Address and contact').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'place-menu',
    prepare: preparePlace('restaurant'),
    act: ({ page }) => page.getByRole('button', { name: 'More', exact: true }).first().click(),
  },
  {
    name: 'place-long-text',
    async prepare(backend) {
      const place = await backend.createTestPlace({
        name: 'Beispiel-Grillrestaurant der Deutsch-Türkischen Nachbarschaftsgenossenschaft e.V. مطعم الجيران',
        address: '',
        source: 'openstreetmap',
        halalListing: 'options',
      });
      return { route: 'PlaceDetail', params: { placeId: place.id } };
    },
  },
  {
    name: 'place-missing',
    prepare: async () => ({ route: 'PlaceDetail', params: { placeId: crypto.randomUUID() } }),
  },
  { name: 'saved-city', prepare: prepareDirectory({ route: 'SavedCity' }), apiStates: ['offline'] },
  {
    name: 'saved-city-storage-full',
    prepare: prepareDirectory({ route: 'SavedCity' }),
    async act({ page }) {
      await page.evaluate(() => {
        globalThis.preview.services.storage.setItem = () => Promise.reject(new Error('Disk full'));
      });
      await page.getByText('Update now').click();
    },
  },
];
