import { beforeEach, describe, expect, it } from 'vitest';
import {
  computeTimetableDays,
  createOwnedMosque,
  createTextFile,
  createTimetableFile,
  publishTimetable,
} from '../support/fixtures/mosqueTimes.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { HEADER } from './timetableFiles.js';

const JUNE = { firstDate: '2027-06-01', dayCount: 30 };
const JUNE_WITHOUT_SUMMER_TIME = { ...JUNE, timeZone: 'Etc/GMT-1' };

const server = setUpTestServer();
let place, client, path;

beforeEach(async () => {
  const mosque = await createOwnedMosque(server);
  place = mosque.place;
  client = server.createClient(mosque.owner);
  path = `/places/${place.id}/mosque-times`;
});

function previewFile({ base64, name }, fields) {
  return client
    .post(`${path}/previews`)
    .field({ kind: 'start', ...fields })
    .attach('file', Buffer.from(base64, 'base64'), name);
}

function saveDays(days, body) {
  return client.patch(path).send({ version: place.version, kind: 'start', days, ...body });
}

async function listStoredDays(month) {
  const { body } = await client.get(path).query({ month });
  return body.mosqueTimes.map(({ kind, ...day }) => day);
}

describe('POST /places/{id}/mosque-times/previews', () => {
  it('returns the days and saves nothing', async () => {
    const { body } = await previewFile(createTimetableFile(server));
    expect(body).toMatchObject({ days: computeTimetableDays(server), warnings: [] });
    expect(await listStoredDays('2027-01')).toEqual([]);
  });

  it('asks for the year and month that the file lacks', async () => {
    const { body } = await previewFile(createTimetableFile(server, { hasDayNumbers: true }));
    expect(body).toMatchObject({ missingFields: ['year', 'month'], days: [] });
  });

  it('offers the daylight-saving correction once the month is given', async () => {
    const file = createTimetableFile(server, { ...JUNE_WITHOUT_SUMMER_TIME, hasDayNumbers: true });
    const { body } = await previewFile(file, { year: 2027, month: 6 });
    expect(body.correction).toEqual({ days: computeTimetableDays(server, JUNE), warnings: [] });
  });

  it('counts the published days that would be replaced', async () => {
    await publishTimetable(server, place, { dayCount: 5 });
    expect((await previewFile(createTimetableFile(server))).body.replacedDayCount).toBe(5);
  });

  it('returns 422 with the row and column of a refused cell', async () => {
    const text = `${HEADER}\n2027-01-15,06:40,08:36,12:54,14:40,17:0\0,18:45`;
    const { status, body } = await previewFile(createTextFile(server, text));
    expect(status).toBe(422);
    expect(body.error).toMatchObject({
      code: 'timetable_invalid_time',
      details: { row: 2, column: 6 },
    });
  });

  it('returns 400 without a file', async () => {
    await client.post(`${path}/previews`).field({ kind: 'start', file: 'text' }).expect(400);
  });
});

describe('PATCH /places/{id}/mosque-times', () => {
  it('publishes the days on the place', async () => {
    const days = computeTimetableDays(server);
    await saveDays(days).expect(200, { version: place.version + 1 });
    const { body } = await server.createClient().get(`/places/${place.id}`);
    expect(body.mosqueTimes).toContainEqual({ ...days[12], kind: 'start' });
  });

  it('accepts the largest import', async () => {
    await saveDays(computeTimetableDays(server, { dayCount: 731 })).expect(200);
  });

  it('replaces the given days and keeps the others', async () => {
    await publishTimetable(server, place, { dayCount: 2 });
    const [firstDay, { isha, ...secondDay }] = computeTimetableDays(server);
    await saveDays([secondDay]);
    expect(await listStoredDays('2027-01')).toEqual([firstDay, secondDay]);
  });

  it.each([
    ['times out of order', { asr: '18:00' }, 'timetable_time_order'],
    ['a repeated date', { date: '2027-01-30' }, 'invalid_request'],
    ['a distant year', { date: '2072-01-31' }, 'timetable_date_range'],
    ["a Jumu'ah on a Sunday", { jumuah: '13:30' }, 'invalid_request'],
  ])('saves nothing when the last day has %s', async (_description, changes, expectedCode) => {
    const days = computeTimetableDays(server);
    const { body } = await saveDays(days.with(-1, { ...days.at(-1), ...changes }));
    expect(body.error.code).toBe(expectedCode);
    expect(await listStoredDays('2027-01')).toEqual([]);
  });

  it.each([[undefined], [['other_location']]])(
    'refuses a suspicious table with the acknowledgement %j',
    async (acknowledgedWarnings) => {
      const days = computeTimetableDays(server, JUNE_WITHOUT_SUMMER_TIME);
      const { body } = await saveDays(days, { acknowledgedWarnings }).expect(422);
      expect(body.error.details.warnings).toMatchObject([{ type: 'hour_early', dayCount: 30 }]);
      expect(await listStoredDays('2027-06')).toEqual([]);
    },
  );

  it('saves a suspicious table unchanged once its warning is acknowledged', async () => {
    const days = computeTimetableDays(server, JUNE_WITHOUT_SUMMER_TIME);
    await saveDays(days, { acknowledgedWarnings: ['hour_early'] });
    expect(await listStoredDays('2027-06')).toEqual(days);
  });

  it('gives one success and one conflict for two saves from the same version', async () => {
    const days = computeTimetableDays(server);
    const responses = await Promise.all([saveDays(days), saveDays(days)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
