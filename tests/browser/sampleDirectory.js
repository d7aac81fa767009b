const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export function createDailyHours(open, close) {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [{ open, close }]]));
}

async function createSampleMosque(backend) {
  const mosque = await backend.createTestPlace({
    name: 'Moskee An-Nour',
    nameAr: 'مسجد النور',
    category: 'mosque',
    address: 'Voorbeeldstraat 12',
    metersNorth: 350,
    phone: '+31 20 000 0000',
    website: 'https://mosque.example',
    languages: ['ar', 'nl'],
    facilities: ['womens_area', 'parking', 'ablution_area'],
  });
  await backend.setJumuahTimes(mosque, ['13:15']);
  await backend.addPlaceRow(mosque, 'announcements', {
    title: 'Ramadan timetable is ready',
    body: 'Tarawih starts 15 minutes after Isha.',
    startsAt: '2027-01-01',
    expiresAt: '2027-03-01',
  });
  return mosque;
}

async function createSampleRestaurant(backend) {
  const restaurant = await backend.createTestPlace({
    name: 'Sofra Anadolu',
    lat: 52.377,
    lng: 4.8975,
    phone: '+31 20 000 0001',
    hours: createDailyHours('12:00', '23:00'),
  });
  await backend.addCertificate(restaurant);
  await backend.addConfirmations(restaurant, 4);
  await backend.addReview(restaurant);
  await backend.addReview(restaurant, { rating: 4, text: 'Generous plates and friendly staff.' });
  const menu = { 'Adana kebab': 16.5, 'Lentil soup': 6, Lahmacun: 4.5, Künefe: 7, Ayran: 2.5 };
  for (const [sortIndex, [name, price]] of Object.entries(menu).entries()) {
    await backend.addPlaceRow(restaurant, 'menu_items', { sortIndex, name, price });
  }
  await backend.addPlaceRow(restaurant, 'offers', {
    title: 'Soup of the day with every main',
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
  });
  return restaurant;
}

/** Creates a handful of sample places in different states around the centre of Amsterdam. */
export async function createSampleDirectory(backend) {
  const mosque = await createSampleMosque(backend);
  const restaurant = await createSampleRestaurant(backend);
  const butcher = await backend.createTestPlace({
    name: 'Slagerij Rif',
    category: 'butcher',
    lat: 52.368,
    lng: 4.878,
    hours: createDailyHours('15:00', '19:00'),
  });
  await backend.addConfirmations(butcher, 7);
  await backend.createTestPlace({
    name: 'Bakkerij Atlas',
    category: 'bakery',
    lat: 52.384,
    lng: 4.868,
    hours: createDailyHours('07:00', '14:00'),
  });
  await backend.createTestPlace({
    name: 'Praktijk Voorbeeld',
    category: 'doctor',
    lat: 52.361,
    lng: 4.912,
    languages: ['ar', 'tr'],
    hours: createDailyHours('08:00', '17:00'),
  });
  await backend.createTestPlace({
    name: 'Market Marmara',
    category: 'supermarket',
    lat: 52.391,
    lng: 4.909,
    hours: createDailyHours('00:00', '24:00'),
  });
  return { mosque, restaurant };
}
