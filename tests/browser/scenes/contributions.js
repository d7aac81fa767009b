import { setApiState } from '../openScene.js';

const SAMPLE_PLACES = [
  { name: 'Sofra Anadolu', metersNorth: 600 },
  { name: 'Moskee An-Nour', category: 'mosque', facilities: ['womens_area'], metersNorth: 50 },
  {
    name: 'Bakkerij en patisserie Atlas aan het Voorbeeldplein',
    category: 'bakery',
    metersNorth: 80_000,
  },
];

function prepareEmptyRoute(route) {
  return async (backend) => ({ route, user: await backend.createTestUser() });
}

/** A member with favourites, a confirmation, and reports and suggestions in every status. */
function prepareRoute(route) {
  return async (backend) => {
    const user = await backend.createTestUser();
    const places = await Promise.all(SAMPLE_PLACES.map((place) => backend.createTestPlace(place)));
    const [restaurant, mosque, bakery] = places;
    for (const place of places) await backend.addMemberFavourite(place, user);
    await backend.addConfirmations(restaurant, 13);
    await backend.addPlaceRow(restaurant, 'halal_confirmations', { userId: user.id });

    const rejection = { status: 'rejected', decisionReason: 'We called, and they are still open.' };
    await backend.addMemberReport(restaurant, user, { note: 'Closes at 22:00 on Sundays.' });
    await backend.addMemberReport(mosque, user, { reason: 'wrong_location', status: 'resolved' });
    await backend.addMemberReport(bakery, user, { reason: 'closed', ...rejection });
    await backend.addMemberSuggestion(user);
    await backend.addMemberSuggestion(user, {
      name: mosque.name,
      category: 'mosque',
      status: 'approved',
      placeId: mosque.id,
    });
    await backend.addMemberSuggestion(user, {
      name: 'Sample butcher',
      category: 'butcher',
      status: 'rejected',
      decisionReason: 'It is already listed.',
    });
    return { route, params: { placeId: restaurant.id }, user };
  };
}

function openSuggestions({ page }) {
  return page.getByRole('radio', { name: 'Suggestions' }).click();
}

async function fillSuggestion({ page }) {
  await page.getByLabel('Name of the place').fill('An-Nour');
  await page.getByRole('checkbox', { name: 'Mosque' }).click();
  await page.getByLabel('Street and number').fill('Voorbeeldstraat 12');
  await page.getByLabel('Move it until the pin').click({ position: { x: 180, y: 90 } });
  await page.getByText('Is it already listed?').waitFor();
  await page.getByText('On the map', { exact: true }).evaluate((node) => node.scrollIntoView());
}

export const SCENES = [
  { name: 'confirmed', prepare: prepareRoute('PlaceDetail') },
  { name: 'favourites', prepare: prepareRoute('Favourites'), apiStates: ['loading', 'error'] },
  {
    name: 'favourites-offline',
    prepare: prepareRoute('Favourites'),
    act: ({ page, backend }) => setApiState(page, backend, 'offline'),
  },
  { name: 'favourites-empty', prepare: prepareEmptyRoute('Favourites') },
  {
    name: 'report',
    prepare: prepareRoute('ReportPlace'),
    act: ({ page }) => page.getByRole('radio', { name: 'Wrong location' }).click(),
  },
  { name: 'suggest', prepare: prepareEmptyRoute('SuggestPlace') },
  {
    name: 'suggest-invalid',
    prepare: prepareEmptyRoute('SuggestPlace'),
    act: ({ page }) => page.getByRole('button', { name: 'Send suggestion' }).click(),
  },
  { name: 'suggest-duplicate', prepare: prepareRoute('SuggestPlace'), act: fillSuggestion },
  { name: 'reports', prepare: prepareRoute('MyContributions'), apiStates: ['offline'] },
  { name: 'reports-empty', prepare: prepareEmptyRoute('MyContributions') },
  { name: 'suggestions', prepare: prepareRoute('MyContributions'), act: openSuggestions },
  {
    name: 'suggestions-empty',
    prepare: prepareEmptyRoute('MyContributions'),
    act: openSuggestions,
  },
];
