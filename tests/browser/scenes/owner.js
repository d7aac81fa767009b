import { setApiState } from '../openScene.js';

const ALL_API_STATES = ['loading', 'error', 'offline'];
const LONG_NAME = 'Stichting Islamitisch Cultureel Centrum en Moskee Al-Muhsinin Amsterdam-West';
const WORKDAY = [{ open: '12:00', close: '23:00' }];
const HOURS = {
  mon: [],
  tue: WORKDAY,
  wed: WORKDAY,
  thu: WORKDAY,
  fri: [
    { open: '09:00', close: '12:30' },
    { open: '14:30', close: '02:00' },
  ],
  sat: WORKDAY,
  sun: [{ open: '00:00', close: '24:00' }],
};
const ROWS_BY_TABLE = {
  menu_items: [
    { sortIndex: 0, name: 'Adana kebab', price: 16.5, note: 'With bulgur and salad' },
    { sortIndex: 1, name: 'Lentil soup', price: 6 },
    { sortIndex: 2, name: 'Fish of the day' },
  ],
  offers: [
    { title: 'Autumn soup for €4', validFrom: '2026-10-01', validTo: '2026-10-31' },
    { title: 'Family platter for four', validFrom: '2027-01-04', validTo: '2027-01-31' },
    { title: 'Iftar menu', validFrom: '2027-02-08', validTo: '2027-03-09' },
  ],
};
const REJECTION = { status: 'rejected', decisionReason: 'The name on the document is unreadable.' };

async function createRestaurant(backend) {
  const { place, owner } = await backend.createOwnedPlace({
    name: 'Sofra Anadolu',
    hours: HOURS,
    phone: '+31 20 123 4567',
    website: 'https://sofra.example/',
    languages: ['tr', 'nl'],
    facilities: ['parking'],
  });
  for (const [tableName, rows] of Object.entries(ROWS_BY_TABLE)) {
    for (const row of rows) await backend.addPlaceRow(place, tableName, row);
  }
  await backend.addReview(place, { rating: 3, text: 'Good food, but we waited half an hour.' });
  await backend.addReview(place, {
    ownerReply: 'Thank you, you are always welcome.',
    replyAt: '2027-01-12',
    createdAt: '2027-01-10',
  });
  const { key } = await backend.createTestMedia(owner, { purpose: 'certificate' });
  await backend.addCertificate(place, { validUntil: '2027-02-01', imageKey: key });
  return { place, owner };
}

async function createMosque(backend) {
  const { place, owner } = await backend.createOwnedPlace({ name: LONG_NAME, category: 'mosque' });
  await backend.addTimetableRange(place, { firstDate: '2027-01-01', lastDate: '2027-01-20' });
  await backend.addPlaceRow(place, 'announcements', {
    title: 'Ramadan timetable is ready',
    body: 'Tarawih starts 15 minutes after Isha.',
    startsAt: '2027-01-10',
    expiresAt: '2027-02-10',
  });
  return { place, owner };
}

function createEmptyRestaurant(backend) {
  return backend.createOwnedPlace();
}

/** `arrange(backend, place, owner)` may add data and return options, such as another `user`. */
function prepareOwner(route, createPlace = createRestaurant, arrange) {
  return async (backend) => {
    const { place, owner } = await createPlace(backend);
    const options = await arrange?.(backend, place, owner);
    return { route, params: { placeId: place.id }, user: owner, ...options };
  };
}

function prepareClaim(arrange) {
  return async (backend) => {
    const place = await backend.createTestPlace({ name: 'Sofra Anadolu' });
    const user = await backend.createTestUser();
    await arrange?.(backend, place, user);
    const documentPicker = { files: [await backend.createTestPdf()] };
    return { route: 'ClaimPlace', params: { placeId: place.id }, user, documentPicker };
  };
}

async function prepareDashboard(backend) {
  const { place, owner } = await createRestaurant(backend);
  await backend.addMemberClaim(place, owner, { status: 'approved', createdAt: '2026-12-01' });
  const bakery = await backend.createTestPlace({ name: 'Bakkerij Atlas', category: 'bakery' });
  await backend.addMemberClaim(bakery, owner);
  const mosque = await backend.createTestPlace({ name: LONG_NAME, category: 'mosque' });
  await backend.addMemberClaim(mosque, owner, REJECTION);
  return { route: 'OwnerDashboard', user: owner };
}

function pressButtons(...names) {
  return async ({ page }) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

async function saveStaleHours({ page, backend }) {
  const [place] = await backend.queryRows('SELECT id FROM places');
  await backend.saveConcurrentEdit(place, { hours: { ...HOURS, mon: WORKDAY } });
  await pressButtons('Set hours to unknown', 'Save')({ page });
  await page.getByText('Load the latest version', { exact: true }).waitFor();
}

export const SCENES = [
  { name: 'claim', prepare: prepareClaim(), apiStates: ALL_API_STATES },
  {
    name: 'claim-incomplete',
    prepare: prepareClaim(),
    act: pressButtons('Add a photo or PDF', 'Choose a PDF', 'Send claim'),
  },
  {
    name: 'claim-pending',
    prepare: prepareClaim((backend, place, user) => backend.addMemberClaim(place, user)),
  },
  {
    name: 'claim-rejected',
    prepare: prepareClaim((backend, place, user) => backend.addMemberClaim(place, user, REJECTION)),
  },
  {
    name: 'claim-taken',
    prepare: prepareClaim((backend, place) => backend.createTestOwner(place)),
  },
  { name: 'claim-approved', prepare: prepareOwner('ClaimPlace') },
  { name: 'dashboard', prepare: prepareDashboard, apiStates: ALL_API_STATES },
  {
    name: 'dashboard-empty',
    prepare: async (backend) => ({ route: 'OwnerDashboard', user: await backend.createTestUser() }),
  },
  { name: 'manage', prepare: prepareOwner('ManagePlace'), apiStates: ['loading', 'offline'] },
  { name: 'manage-mosque', prepare: prepareOwner('ManagePlace', createMosque) },
  {
    name: 'manage-as-moderator',
    prepare: prepareOwner('ManagePlace', createRestaurant, async (backend) => ({
      user: await backend.createTestModerator(),
    })),
  },
  {
    name: 'hours',
    prepare: prepareOwner('EditHours'),
    act: pressButtons('Friday'),
    apiStates: ['offline'],
  },
  { name: 'hours-unknown', prepare: prepareOwner('EditHours', createEmptyRestaurant) },
  {
    name: 'hours-copy',
    prepare: prepareOwner('EditHours'),
    act: pressButtons('Friday', 'Copy to'),
  },
  {
    name: 'hours-overlap',
    prepare: prepareOwner('EditHours'),
    async act({ page }) {
      await pressButtons('Friday')({ page });
      await page.getByLabel('Closes').first().fill('15:00');
      await pressButtons('Save')({ page });
    },
  },
  { name: 'hours-stale', prepare: prepareOwner('EditHours'), act: saveStaleHours },
  {
    name: 'hours-conflict',
    prepare: prepareOwner('EditHours'),
    async act(context) {
      await saveStaleHours(context);
      await pressButtons('Load the latest version')(context);
    },
  },
  { name: 'details', prepare: prepareOwner('EditDetails') },
  {
    name: 'details-offline-save',
    prepare: prepareOwner('EditDetails'),
    async act({ page, backend }) {
      await page.getByLabel('Phone').fill('020 7654321');
      await setApiState(page, backend, 'offline');
      await pressButtons('Save')({ page });
    },
  },
  { name: 'menu', prepare: prepareOwner('EditMenu'), act: pressButtons('Lentil soup') },
  { name: 'menu-empty', prepare: prepareOwner('EditMenu', createEmptyRestaurant) },
  { name: 'offers', prepare: prepareOwner('EditOffers') },
  {
    name: 'offers-removal',
    prepare: prepareOwner('EditOffers'),
    act: pressButtons('Autumn soup', 'Remove'),
  },
  {
    name: 'announcements',
    prepare: prepareOwner('EditAnnouncements', createMosque),
    act: pressButtons('Ramadan timetable'),
  },
  { name: 'inbox', prepare: prepareOwner('ReviewInbox'), apiStates: ['loading', 'error'] },
  { name: 'inbox-empty', prepare: prepareOwner('ReviewInbox', createEmptyRestaurant) },
  { name: 'reply', prepare: prepareOwner('ReviewInbox'), act: pressButtons('Edit reply') },
  { name: 'certificate', prepare: prepareOwner('Certificate') },
  {
    name: 'certificate-guest',
    prepare: prepareOwner('Certificate', createRestaurant, () => ({ user: undefined })),
  },
  { name: 'certificate-none', prepare: prepareOwner('Certificate', createEmptyRestaurant) },
  {
    name: 'certificates',
    prepare: prepareOwner('ManageCertificate', createRestaurant, async (backend, place) => {
      await backend.addCertificate(place, { ...REJECTION, validUntil: '2028-02-01' });
    }),
  },
  { name: 'certificates-empty', prepare: prepareOwner('ManageCertificate', createEmptyRestaurant) },
  { name: 'certificate-form', prepare: prepareOwner('SubmitCertificate') },
];
