import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getOpenStatus } from '../../../domain/openingHours.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createHours, weeklyHoursArbitrary } from '../support/hours.js';
import { AMSTERDAM } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

async function searchIds(query) {
  const { body } = await server
    .createClient()
    .get('/places')
    .query({ ...AMSTERDAM, ...query })
    .expect(200);
  return body.items.map((place) => place.id).sort();
}

it.each([
  ['in the second interval', { wed: '09:00-12:00 14:00-18:00' }, '2027-01-13T14:00+01:00', true],
  ['between two intervals', { wed: '09:00-12:00 14:00-18:00' }, '2027-01-13T12:00+01:00', false],
  ['past midnight', { fri: '18:00-02:00' }, '2027-01-16T01:59+01:00', true],
  ['from Sunday into Monday', { sun: '18:00-02:00' }, '2027-01-18T01:00+01:00', true],
  ['in the last minute of 24 hours', { wed: '00:00-24:00' }, '2027-01-13T23:59+01:00', true],
  ['before clocks go forward', { sat: '20:00-03:00' }, '2027-03-28T01:59+01:00', true],
  ['after clocks go forward', { sat: '20:00-03:00' }, '2027-03-28T03:00+02:00', false],
  ['in the repeated hour', { sat: '20:00-03:00' }, '2027-10-31T02:30+01:00', true],
  ['after the repeated hour', { sat: '20:00-03:00' }, '2027-10-31T03:00+01:00', false],
])('applies the hours %s', async (_description, intervals, time, isOpen) => {
  const place = await createTestPlace(server, { hours: createHours(intervals) });
  server.clock.setTime(time);
  expect(await searchIds({ openNow: true })).toEqual(isOpen ? [place.id] : []);
});

it('leaves a place with unknown hours out of open now', async () => {
  await createTestPlace(server, { hours: null });
  expect(await searchIds({ openNow: true })).toEqual([]);
});

it('lists only places with unknown hours under hoursUnknown', async () => {
  const place = await createTestPlace(server, { hours: null });
  await createTestPlace(server, { hours: createHours({}) });
  expect(await searchIds({ hoursUnknown: true })).toEqual([place.id]);
});

it('filters in SQL exactly the places whose JavaScript status is open', async () => {
  const places = [];
  for (const [index, hours] of fc
    .sample(weeklyHoursArbitrary, { seed: 7, numRuns: 20 })
    .entries()) {
    places.push(await createTestPlace(server, { hours, country: ['NL', 'BE', 'DE'][index % 3] }));
  }
  // Quarter-hours hit the interval boundaries; the two short spans are the daylight-saving nights.
  const createTimeArbitrary = (start, quarterCount) =>
    fc.nat(quarterCount).map((index) => new Date(Date.parse(start) + index * 15 * 60_000));
  const timeArbitrary = fc.oneof(
    { weight: 4, arbitrary: createTimeArbitrary('2027-01-01', 365 * 96) },
    createTimeArbitrary('2027-03-27T22:00Z', 24),
    createTimeArbitrary('2027-10-30T22:00Z', 24),
  );

  await fc.assert(
    fc.asyncProperty(timeArbitrary, async (time) => {
      server.clock.setTime(time);
      const expectedIds = places
        .filter(
          ({ hours, timeZone }) =>
            getOpenStatus(hours, getLocalTime(time, timeZone).minuteOfWeek).state === 'open',
        )
        .map((place) => place.id);
      expect(await searchIds({ openNow: true })).toEqual(expectedIds.sort());
    }),
    { seed: 7, numRuns: 200 },
  );
});
