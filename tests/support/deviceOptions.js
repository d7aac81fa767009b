/** Wednesday 13:40 in Amsterdam, as on the test server. */
export const DEFAULT_TEST_TIME = '2027-01-13T12:40:00Z';

export const AMSTERDAM = {
  id: 2759794,
  name: 'Amsterdam',
  nameAr: 'أمستردام',
  country: 'NL',
  lat: 52.374,
  lng: 4.89,
  timeZone: 'Europe/Amsterdam',
  placeCount: 0,
};

function serializeStores(statesByName) {
  return Object.fromEntries(
    Object.entries(statesByName).map(([name, state]) => [
      name,
      JSON.stringify({ state, version: 1 }),
    ]),
  );
}

/**
 * Returns the options of createStandIns for a phone that has finished onboarding with `city`.
 *
 * @param {object} options the remaining properties configure the stand-in of that name
 * @param {object | null} [options.city] null for a fresh install
 * @param {object} [options.user] from createTestUser, to start signed in
 * @param {object} [options.stores] saved state by store name
 */
export function createDeviceOptions({
  apiUrl,
  city = AMSTERDAM,
  user,
  time = DEFAULT_TEST_TIME,
  stores,
  ...standInOptions
}) {
  const { token, ...member } = user ?? {};
  return {
    apiUrl,
    clock: { time },
    storage: serializeStores({ ...(city && { location: { position: null, city } }), ...stores }),
    secureStorage: serializeStores(user ? { session: { token, user: member } } : {}),
    ...standInOptions,
  };
}
