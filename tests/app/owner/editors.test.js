import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressText, typeText } from '../../support/userActions.js';

const backend = setUpBackend();

const CLOSED_WEEK = { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] };
const FRIDAY_HOURS = { ...CLOSED_WEEK, fri: [{ open: '09:00', close: '13:00' }] };

function openEditor(route, { place, owner }) {
  return renderApp(backend, { user: owner, route, params: { placeId: place.id } });
}

async function saveChanges() {
  await pressText('Save');
  await screen.findByText('Changes saved');
}

async function getStoredPlace() {
  return (await backend.queryRows('SELECT hours, phone FROM places'))[0];
}

function listStoredMenu() {
  return backend.queryRows('SELECT name, price FROM menu_items ORDER BY sort_index');
}

describe('hours', () => {
  it('copies a night past midnight to another day', async () => {
    await openEditor('EditHours', await backend.createOwnedPlace({ hours: FRIDAY_HOURS }));
    await pressText('Friday');
    await typeText('Closes', '2');
    await pressText('Copy to…');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Saturday' }));
    await pressText('Copy to these days');
    await saveChanges();
    const night = [{ open: '09:00', close: '02:00' }];
    expect((await getStoredPlace()).hours).toEqual({ ...CLOSED_WEEK, fri: night, sat: night });
  });

  it('refuses an overlap with the night before, on the day concerned', async () => {
    const hours = { ...FRIDAY_HOURS, thu: [{ open: '18:00', close: '23:00' }] };
    await openEditor('EditHours', await backend.createOwnedPlace({ hours }));
    await pressText('Thursday');
    await typeText('Closes', '10');
    await pressText('Save');
    expect(await screen.findByText(/^Friday · These hours overlap/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Friday/ })).toBeExpanded();
  });

  it('can be set back to unknown', async () => {
    await openEditor('EditHours', await backend.createOwnedPlace({ hours: FRIDAY_HOURS }));
    await pressText('Set hours to unknown');
    await saveChanges();
    expect((await getStoredPlace()).hours).toBeNull();
  });
});

describe('menu', () => {
  it('saves a new item with a comma in its price, at the position it was moved to', async () => {
    const ownership = await backend.createOwnedPlace();
    await backend.addPlaceRow(ownership.place, 'menu_items', { sortIndex: 0, name: 'Harira' });
    await openEditor('EditMenu', ownership);
    await pressText('Add an item');
    await typeText('Name', 'Tajine');
    await typeText('Price in euros (optional)', '12,50');
    await pressLabel('Move up');
    await saveChanges();
    expect(await listStoredMenu()).toEqual([
      { name: 'Tajine', price: 12.5 },
      { name: 'Harira', price: null },
    ]);
  });

  it('keeps an item open while its price is invalid', async () => {
    await openEditor('EditMenu', await backend.createOwnedPlace());
    await pressText('Add an item');
    await typeText('Name', 'Tajine');
    await typeText('Price in euros (optional)', '1.250');
    await pressText('Done');
    expect(await screen.findByText('Enter a price such as 12.50 or 12,50.')).toBeOnTheScreen();
  });
});

it('removes an ended offer and keeps a scheduled one', async () => {
  const ownership = await backend.createOwnedPlace();
  const addOffer = (title, date) =>
    backend.addPlaceRow(ownership.place, 'offers', { title, validFrom: date, validTo: date });
  await addOffer('Autumn soup', '2026-10-01');
  await addOffer('Eid breakfast', '2027-03-10');
  await openEditor('EditOffers', ownership);
  await pressText('Autumn soup');
  await pressLabel('Remove');
  await pressText('Remove');
  await saveChanges();
  expect(await backend.queryRows('SELECT title FROM offers')).toEqual([{ title: 'Eid breakfast' }]);
});

it('refuses an offer whose first day is moved past its last', async () => {
  await openEditor('EditOffers', await backend.createOwnedPlace());
  await pressText('Add an offer');
  await pressText('13 Jan 2027');
  await typeText('YYYY-MM-DD', '2027-02-01');
  expect(await screen.findByText('The last day can’t be before the first.')).toBeOnTheScreen();
});

it('publishes an announcement for a week from today', async () => {
  await openEditor('EditAnnouncements', await backend.createOwnedPlace({ category: 'mosque' }));
  await pressText('Add an announcement');
  await typeText('Title', 'Open day');
  await typeText('Text (optional)', 'Everyone is welcome.');
  await saveChanges();
  expect(await backend.queryRows('SELECT * FROM announcements')).toMatchObject([
    { body: 'Everyone is welcome.', startsAt: '2027-01-13', expiresAt: '2027-01-19' },
  ]);
});

it('asks before leaving with unsaved changes', async () => {
  await openEditor('EditDetails', await backend.createOwnedPlace());
  await typeText('Phone number', '020 1234567');
  await pressLabel('Back');
  await pressText('Keep editing');
  expect(screen.getByDisplayValue('020 1234567')).toBeOnTheScreen();
});

it('starts from what the server holds, not from the copy that it loaded before', async () => {
  const ownership = await backend.createOwnedPlace();
  await openEditor('ManagePlace', ownership);
  await pressText('Details');
  await screen.findByLabelText('Phone number');
  await pressLabel('Back');
  await backend.saveConcurrentEdit(ownership.place, { phone: '+31 20 765 4321' });
  await pressText('Details');
  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue('+31 20 765 4321');
});

it('records the reason that a moderator gives for a correction', async () => {
  const place = await backend.createTestPlace();
  const user = await backend.createTestModerator();
  await renderApp(backend, { user, route: 'ManagePlace', params: { placeId: place.id } });
  await pressText('Details');
  await pressText('Parking');
  await typeText('Reason for the correction', 'Confirmed by phone');
  await saveChanges();
  expect(await backend.queryRows('SELECT reason FROM moderation_decisions')).toEqual([
    { reason: 'Confirmed by phone' },
  ]);
});

describe('a save from a stale copy', () => {
  async function saveStalePhone(concurrentChanges) {
    const ownership = await backend.createOwnedPlace();
    await openEditor('EditDetails', ownership);
    await typeText('Phone number', '020 1234567');
    await backend.saveConcurrentEdit(ownership.place, concurrentChanges);
    await pressText('Save');
    await pressText('Load the latest version');
  }

  it('keeps both edits when the other one was to another section', async () => {
    await saveStalePhone({ hours: FRIDAY_HOURS });
    await saveChanges();
    expect(await getStoredPlace()).toMatchObject({ hours: FRIDAY_HOURS, phone: '+31 20 123 4567' });
  });

  it('shows the other edit and can continue from it', async () => {
    await saveStalePhone({ phone: '+31 20 765 4321' });
    expect(await screen.findByText(/\+31 20 765 4321/)).toBeOnTheScreen();
    await pressText('Discard mine and use the latest');
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+31 20 765 4321');
  });

  it('replaces the other edit once the user has chosen to', async () => {
    await saveStalePhone({ phone: '+31 20 765 4321' });
    await pressText('Keep my version');
    await saveChanges();
    expect((await getStoredPlace()).phone).toBe('+31 20 123 4567');
  });
});
