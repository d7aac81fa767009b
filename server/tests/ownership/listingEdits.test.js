import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwnedPlace, saveConcurrentEdit } from '../support/fixtures/ownership.js';
import { createTestModerator } from '../support/fixtures/users.js';
import { createHours } from '../support/hours.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createListingClient } from './listingRequests.js';

const server = setUpTestServer();

const EMPTY_DETAILS = { phone: null, website: null, languages: [], facilities: [] };
const OFFER = { title: 'Iftar menu', validFrom: '2027-02-08', validTo: '2027-03-09' };
const ANNOUNCEMENT = { title: 'Eid', body: '', startsAt: '2027-01-01', expiresAt: '2027-01-12' };

async function createOwnerClient(overrides) {
  const { place, owner } = await createOwnedPlace(server, overrides);
  return { place, ...createListingClient(server, place, owner) };
}

describe('every section', () => {
  const EDITS = [
    ['hours', { hours: null }, 'restaurant'],
    ['details', EMPTY_DETAILS, 'restaurant'],
    ['menu', { menu: [] }, 'restaurant'],
    ['offers', { offers: [] }, 'restaurant'],
    ['announcements', { announcements: [] }, 'mosque'],
  ];

  it.each(EDITS)('refuses %s from a stale copy', async (section, edit, category) => {
    const { place, putSection } = await createOwnerClient({ category });
    await saveConcurrentEdit(server, place, {});
    const { body } = await putSection(section, edit).expect(409);
    expect(body.error.code).toBe('stale_version');
  });

  it.each(EDITS)("refuses %s from another place's owner", async (section, edit, category) => {
    const { place } = await createOwnedPlace(server, { category });
    const { owner } = await createOwnedPlace(server);
    await createListingClient(server, place, owner).putSection(section, edit).expect(403);
  });

  it('saves one of two simultaneous edits', async () => {
    const { putSection } = await createOwnerClient();
    const responses = await Promise.all([
      putSection('menu', { menu: [{ name: 'Harira' }] }),
      putSection('menu', { menu: [{ name: 'Lahmacun' }] }),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });

  it('applies a retried edit once and does not call it stale', async () => {
    const { place, putSection, fetchListing } = await createOwnerClient();
    const headers = { 'Idempotency-Key': randomUUID() };
    await putSection('offers', { offers: [OFFER] })
      .set(headers)
      .expect(204);
    await putSection('offers', { offers: [OFFER] })
      .set(headers)
      .expect(204);
    expect((await fetchListing()).version).toBe(place.version + 1);
  });

  it("records a moderator's correction with its reason", async () => {
    const { place } = await createOwnedPlace(server, { status: 'hidden' });
    const moderator = await createTestModerator(server);
    const { putSection } = createListingClient(server, place, moderator);
    await putSection('hours', { hours: null, reason: 'Reported twice' }).expect(204);
    expect(await server.database.queryRows('SELECT * FROM moderation_decisions')).toMatchObject([
      { moderatorId: moderator.id, placeId: place.id, reason: 'Reported twice' },
    ]);
  });

  it.each([
    ['menu', { menu: [] }, 'mosque'],
    ['announcements', { announcements: [] }, 'barber'],
  ])('refuses %s for a category without that section', async (section, edit, category) => {
    const { putSection } = await createOwnerClient({ category });
    const { body } = await putSection(section, edit).expect(409);
    expect(body.error.code).toBe('section_unavailable');
  });
});

describe('hours', () => {
  it('stores several intervals, a night and a whole day', async () => {
    const { putSection, fetchPublicPlace } = await createOwnerClient();
    const hours = createHours({ fri: '09:00-12:30 14:30-02:00', sun: '00:00-24:00' });
    await putSection('hours', { hours }).expect(204);
    expect((await fetchPublicPlace()).hours).toEqual(hours);
  });

  it('can be set back to unknown', async () => {
    const hours = createHours({ fri: '09:00-18:00' });
    const { putSection, fetchPublicPlace } = await createOwnerClient({ hours });
    await putSection('hours', { hours: null }).expect(204);
    expect((await fetchPublicPlace()).hours).toBeNull();
  });

  it.each([
    [{ fri: '09:00-13:00 12:00-18:00' }, 'fri'],
    [{ sun: '20:00-03:00', mon: '02:00-09:00' }, 'mon'],
  ])('refuses the overlap in %j', async (intervals, weekday) => {
    const { putSection } = await createOwnerClient();
    const { body } = await putSection('hours', { hours: createHours(intervals) }).expect(400);
    expect(body.error).toMatchObject({ code: 'hours_overlap', details: { weekday } });
  });
});

describe('details', () => {
  it('stores the phone number in international format and the website as a URL', async () => {
    const { putSection, fetchPublicPlace } = await createOwnerClient();
    const choices = { languages: ['ar', 'nl'], facilities: ['parking'] };
    const edit = { phone: '020-1234567', website: ' sofra.example ', ...choices };
    await putSection('details', edit).expect(204);
    expect(await fetchPublicPlace()).toMatchObject({
      phone: '+31 20 123 4567',
      website: 'https://sofra.example/',
      ...choices,
    });
  });

  it.each([
    [{ phone: 'call 020 1234567' }, 'invalid_phone'],
    [{ phone: '+999 1234567' }, 'invalid_phone'],
    [{ website: 'mailto:info@sofra.example' }, 'invalid_website'],
    [{ languages: ['xx'] }, 'invalid_request'],
  ])('refuses %j with %s', async (edit, expectedCode) => {
    const { putSection } = await createOwnerClient();
    const { body } = await putSection('details', { ...EMPTY_DETAILS, ...edit }).expect(400);
    expect(body.error.code).toBe(expectedCode);
  });
});

describe('menu', () => {
  it('keeps the order, and tells a free item from one without a price', async () => {
    const { putSection, fetchPublicPlace } = await createOwnerClient();
    const menu = [
      { name: 'Tajine', price: 19.99, note: 'With lamb' },
      { name: 'Mint tea', price: 0, note: null },
      { name: 'Fish of the day', price: null, note: null },
    ];
    await putSection('menu', { menu }).expect(204);
    expect((await fetchPublicPlace()).menu).toMatchObject(menu);
  });

  it.each([
    ['a blank name', [{ name: '  ' }]],
    ['three decimals', [{ name: 'Tajine', price: 1.255 }]],
    ['a negative price', [{ name: 'Tajine', price: -1 }]],
    ['201 items', Array(201).fill({ name: 'Tajine' })],
  ])('refuses %s', async (_name, menu) => {
    const { putSection } = await createOwnerClient();
    await putSection('menu', { menu }).expect(400);
  });
});

describe('offers and announcements', () => {
  it.each([
    ['2027-02-07T23:59+01:00', 0],
    ['2027-02-08T00:00+01:00', 1],
    ['2027-03-09T23:59+01:00', 1],
    ['2027-03-10T00:00+01:00', 0],
  ])('at %s a guest sees %i offers for 8 February to 9 March', async (time, expectedCount) => {
    const { putSection, fetchPublicPlace } = await createOwnerClient();
    await putSection('offers', { offers: [OFFER] }).expect(204);
    server.clock.setTime(time);
    expect((await fetchPublicPlace()).offers).toHaveLength(expectedCount);
  });

  it('gives the editor offers that have ended or start later', async () => {
    const { putSection, fetchListing } = await createOwnerClient();
    const offers = [{ title: 'Autumn', validFrom: '2026-10-01', validTo: '2026-10-31' }, OFFER];
    await putSection('offers', { offers }).expect(204);
    expect((await fetchListing()).offers).toMatchObject(offers);
  });

  it('gives an ended announcement to the editor and not to a guest', async () => {
    const client = await createOwnerClient({ category: 'mosque' });
    await client.putSection('announcements', { announcements: [ANNOUNCEMENT] }).expect(204);
    expect((await client.fetchListing()).announcements).toMatchObject([ANNOUNCEMENT]);
    expect((await client.fetchPublicPlace()).announcements).toEqual([]);
  });

  it.each([
    ['offers', { ...OFFER, validTo: '2027-02-07' }],
    ['announcements', { ...ANNOUNCEMENT, expiresAt: '2026-12-31' }],
  ])('refuses %s that end before they start', async (section, item) => {
    const { putSection } = await createOwnerClient({ category: 'mosque' });
    await putSection(section, { [section]: [item] }).expect(400);
  });
});
