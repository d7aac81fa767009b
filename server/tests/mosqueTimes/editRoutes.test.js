import { beforeEach, describe, expect, it } from 'vitest';
import { createOwnedMosque, publishTimetable } from '../support/fixtures/mosqueTimes.js';
import { createTestModerator } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let place, owner;

beforeEach(async () => {
  ({ place, owner } = await createOwnedMosque(server));
});

function saveChanges(subpath, body, user = owner) {
  return server
    .createClient(user)
    .put(`/places/${place.id}/mosque-times/${subpath}`)
    .send({ version: place.version, ...body });
}

async function getTimetable() {
  return (await server.createClient(owner).get(`/places/${place.id}/mosque-times`)).body;
}

describe('GET /places/{id}/mosque-times', () => {
  it("defaults to the month in the mosque's time zone", async () => {
    server.clock.setTime('2027-01-31T23:30:00Z');
    expect(await getTimetable()).toMatchObject({ month: '2027-02', today: '2027-02-01' });
  });

  it('ends the coverage at the first gap', async () => {
    await publishTimetable(server, place, { dayCount: 20 });
    await publishTimetable(server, place, { firstDate: '2027-03-01', dayCount: 2 });
    expect((await getTimetable()).coverage).toEqual({
      start: { publishedUntil: '2027-01-20', lastDate: '2027-03-02', dayCount: 10 },
      iqama: { publishedUntil: null, lastDate: null, dayCount: 0 },
    });
  });
});

describe('PUT /places/{id}/mosque-times/days/{date}', () => {
  it('saves the start and iqama times of one day', async () => {
    await saveChanges('days/2027-01-15', { start: { fajr: '06:40' }, iqama: { jumuah: '13:30' } });
    expect((await getTimetable()).mosqueTimes).toEqual([
      { date: '2027-01-15', kind: 'iqama', jumuah: '13:30' },
      { date: '2027-01-15', kind: 'start', fajr: '06:40' },
    ]);
  });

  it('removes a day that has no times left', async () => {
    await publishTimetable(server, place, { dayCount: 1 });
    await saveChanges('days/2027-01-01', { start: {}, iqama: {} });
    expect((await getTimetable()).mosqueTimes).toEqual([]);
  });

  it.each([
    ['iqama_before_start', { start: { fajr: '06:40' }, iqama: { fajr: '06:35' } }],
    ['timetable_impossible_time', { start: { asr: '02:40' }, iqama: {} }],
    ['timetable_unacknowledged', { start: { maghrib: '16:20' }, iqama: {} }],
  ])('returns %s for %j', async (expectedCode, times) => {
    const { body } = await saveChanges('days/2027-01-15', times).expect(422);
    expect(body.error.code).toBe(expectedCode);
  });
});

describe("the Jumu'ah times and iqama rules", () => {
  it("stores Jumu'ah times in order", async () => {
    await saveChanges('jumuah', { jumuahTimes: ['14:00', '13:15'] });
    expect((await getTimetable()).jumuahTimes).toEqual(['13:15', '14:00']);
  });

  it('lets a moderator store iqama rules', async () => {
    const iqamaRules = { fajr: { time: '07:15' }, maghrib: { minutesAfter: 0 } };
    await saveChanges('iqama-rules', { iqamaRules }, await createTestModerator(server));
    expect((await getTimetable()).iqamaRules).toEqual(iqamaRules);
  });

  it("records a moderator's edit", async () => {
    const moderator = await createTestModerator(server);
    await saveChanges('jumuah', { jumuahTimes: ['13:15'] }, moderator);
    expect(await server.database.queryRows('SELECT * FROM moderation_decisions')).toMatchObject([
      { moderatorId: moderator.id, placeId: place.id, action: 'edit_place' },
    ]);
  });

  it.each([
    ['jumuah', { jumuahTimes: ['12:30', '13:00', '13:30', '14:00'] }, 400],
    ['jumuah', { jumuahTimes: ['01:30'] }, 422],
    ['iqama-rules', { iqamaRules: { isha: { time: '07:30' } } }, 422],
    ['iqama-rules', { iqamaRules: { isha: { time: '19:30', minutesAfter: 5 } } }, 400],
    ['iqama-rules', { iqamaRules: {}, version: -1 }, 409],
  ])('refuses %s %j with %i', async (subpath, body, expectedStatus) => {
    await saveChanges(subpath, body).expect(expectedStatus);
  });

  it("refuses another mosque's owner", async () => {
    const { owner: otherOwner } = await createOwnedMosque(server);
    await saveChanges('jumuah', { jumuahTimes: [] }, otherOwner).expect(403);
  });

  it('refuses a place that is not a mosque', async () => {
    ({ place, owner } = await createOwnedMosque(server, { category: 'bakery' }));
    const { body } = await saveChanges('jumuah', { jumuahTimes: [] });
    expect(body.error.code).toBe('not_a_mosque');
  });
});
