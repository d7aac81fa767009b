import { describe, expect, it } from 'vitest';
import { getPlace } from '../../src/places/placeQueries.js';
import { createTestCity } from '../support/fixtures/cities.js';
import { addMemberReport, addMemberSuggestion } from '../support/fixtures/contributions.js';
import { addCertificate, addConfirmations, createTestPlace } from '../support/fixtures/places.js';
import { createTestOwner, createTestUser } from '../support/fixtures/users.js';
import { AMSTERDAM } from '../support/positions.js';
import { getErrorCode, REASON, setUpModeration } from './setUpModeration.js';

const { server, data, postAction, postDecision, fetchBody, fetchItems, fetchPlace } =
  setUpModeration();

const FIELDS = { name: 'Atlas', nameAr: '', category: 'bakery', address: 'Dam 1', ...AMSTERDAM };

async function searchPlaces(q) {
  return (await fetchBody(`/places?lat=${AMSTERDAM.lat}&lng=${AMSTERDAM.lng}&q=${q}`)).items;
}

function correctPlace(changes, version = 1) {
  const place = { ...FIELDS, ...changes };
  return postAction(`places/${data.place.id}/corrections`, 'edit_place', { version, place });
}

describe('reports', () => {
  async function decideNewReport(place, reason, action, fields) {
    const report = await addMemberReport(server, place, data.member, { reason });
    return postDecision('reports', report, action, fields);
  }

  it('clears confirmations, certificate and listing when "not halal" is upheld', async () => {
    const place = await createTestPlace(server, { halalListing: 'only' });
    await addCertificate(server, place);
    await addConfirmations(server, place, 3);
    await decideNewReport(place, 'not_halal', 'uphold_report');
    expect(await fetchBody(`/places/${place.id}`)).toMatchObject({
      halalStatus: 'unverified',
      confirmationCount: 0,
      certificate: null,
      halalListing: null,
    });
  });

  it('keeps the status when "not halal" is dismissed', async () => {
    await addCertificate(server, data.place);
    await decideNewReport(data.place, 'not_halal', 'dismiss_report');
    expect((await fetchPlace()).halalStatus).toBe('certified');
  });

  it('closes the place when "closed" is upheld', async () => {
    await decideNewReport(data.place, 'closed', 'uphold_report');
    expect((await fetchPlace()).status).toBe('closed');
  });

  it('decides the whole group, but not a report that arrived after it was listed', async () => {
    const addReport = async (createdAt) =>
      addMemberReport(server, data.place, await createTestUser(server), { createdAt });
    await addMemberReport(server, data.place, data.member, { createdAt: '2027-01-01' });
    await addReport('2027-01-02');
    const [group] = await fetchItems('reports');
    const lateReport = await addReport('2027-01-03');
    await postDecision('reports', group, 'uphold_report').expect(204);
    expect(await fetchItems('reports')).toMatchObject([{ id: lateReport.id, reportCount: 1 }]);
    const { items } = await fetchBody('/me/reports', data.member);
    expect(items).toMatchObject([{ status: 'resolved', decisionReason: REASON }]);
  });

  it("refuses a report about the moderator's own place", async () => {
    const moderator = await createTestOwner(server, data.place, { role: 'moderator' });
    const response = await decideNewReport(data.place, 'not_halal', 'dismiss_report', {
      moderator,
    });
    expect(getErrorCode(response)).toBe('403 own_item');
  });
});

describe('suggestions', () => {
  it('adds the place to the search, in its city and with its details', async () => {
    await createTestCity(server);
    const suggestion = await addMemberSuggestion(server, data.member, { languages: ['tr'] });
    await postDecision('suggestions', suggestion, 'approve_suggestion').expect(204);
    const [{ placeId }] = (await fetchBody('/me/suggestions', data.member)).items;
    expect(await searchPlaces('bakery')).toMatchObject([
      { id: placeId, city: 'Amsterdam', languages: ['tr'] },
    ]);
  });

  it("applies the moderator's corrections", async () => {
    const suggestion = await addMemberSuggestion(server, data.member);
    await postDecision('suggestions', suggestion, 'approve_suggestion', { place: FIELDS });
    expect(await searchPlaces('Atlas')).toMatchObject([{ address: 'Dam 1' }]);
  });

  it('shows the member the reason for a rejection', async () => {
    const suggestion = await addMemberSuggestion(server, data.member);
    await postDecision('suggestions', suggestion, 'reject_suggestion').expect(204);
    const { items } = await fetchBody('/me/suggestions', data.member);
    expect(items).toMatchObject([{ status: 'rejected', decisionReason: REASON, placeId: null }]);
  });
});

describe('corrections', () => {
  it('finds the place by its new name', async () => {
    await correctPlace().expect(204);
    expect(await searchPlaces('Atlas')).toMatchObject([{ id: data.place.id, city: 'Amsterdam' }]);
  });

  it('protects only the changed fields from imports', async () => {
    await correctPlace({ category: 'restaurant' }).expect(204);
    const { editedFields } = await getPlace(server.database, data.place.id);
    expect(editedFields).toEqual(['name', 'address']);
  });

  it('takes the city and time zone from a moved pin', async () => {
    const position = { lat: 50.94, lng: 6.96 };
    await createTestCity(server, { name: 'Köln', country: 'DE', ...position });
    await correctPlace(position).expect(204);
    expect(await fetchPlace()).toMatchObject({ city: 'Köln', timeZone: 'Europe/Berlin' });
  });

  it('refuses a pin outside the covered countries', async () => {
    expect(getErrorCode(await correctPlace({ lat: 48.86, lng: 2.35 }))).toBe(
      '422 outside_coverage',
    );
  });

  it('accepts an empty name only for a mosque', async () => {
    await correctPlace({ name: ' ' }).expect(400);
    await correctPlace({ name: ' ', category: 'mosque' }).expect(204);
  });
});

describe('status', () => {
  it.each(['close_place', 'hide_place'])('can find and undo %s', async (action) => {
    await createTestPlace(server, { name: 'Atlas', status: 'closed' });
    await postDecision('places', data.place, action, { version: 1 }).expect(204);
    expect(await searchPlaces('Sample')).toEqual([]);
    expect(await fetchItems('unlisted-places?q=Sample')).toMatchObject([{ id: data.place.id }]);
    await postDecision('places', data.place, 'reopen_place', { version: 2 }).expect(204);
    expect(await searchPlaces('Sample')).toHaveLength(1);
  });

  it('resolves the reports of "closed" when the place is closed', async () => {
    await addMemberReport(server, data.place, data.member, { reason: 'closed' });
    await postDecision('places', data.place, 'close_place', { version: 1 }).expect(204);
    expect(await fetchItems('reports')).toEqual([]);
  });
});
