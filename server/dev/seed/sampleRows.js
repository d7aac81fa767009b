import { addDays } from '../../../domain/calendarDate.js';
import { CONTRIBUTORS, MEMBER, OTHER_OWNER, OWNER } from './sampleAccounts.js';
import { SAMPLE_CITIES } from './sampleCities.js';
import { createSampleId } from './sampleIds.js';
import { getAmsterdamSample, SAMPLES } from './samplePlaces.js';

// These functions return rows by table name, with the tables' column names.

const MILLISECONDS_PER_DAY = 86_400_000;
const [AMSTERDAM] = SAMPLE_CITIES;

export function getOwner({ place }) {
  return place.cityId === AMSTERDAM.id ? OWNER : OTHER_OWNER;
}

function subtractDays(instant, dayCount) {
  return new Date(instant - dayCount * MILLISECONDS_PER_DAY);
}

/** Returns a row, with an id and a place, for each item that `listItems` gives for a sample. */
function mapSampleItems(tableName, listItems, toColumns) {
  return SAMPLES.flatMap((sample) =>
    (listItems(sample) ?? []).map((item, index) => ({
      id: createSampleId(sample.place.id, tableName, index),
      place_id: sample.place.id,
      ...toColumns(item, index, sample),
    })),
  );
}

/** Returns the rows whose dates are counted from the calendar date `today`. */
export function createDatedRows({ today, getUserId }) {
  return {
    certificates: mapSampleItems(
      'certificates',
      ({ certificate }) => certificate && [certificate],
      ({ status, days }, _index, sample) => ({
        user_id: getUserId(getOwner(sample)),
        issuer: 'Sample Halal Authority',
        status,
        valid_until: addDays(today, days),
      }),
    ),
    offers: mapSampleItems(
      'offers',
      (sample) => sample.offers,
      ({ title, days }) => ({
        title,
        valid_from: addDays(today, days[0]),
        valid_to: addDays(today, days[1]),
      }),
    ),
    announcements: mapSampleItems(
      'announcements',
      (sample) => sample.announcements,
      ({ title, body, days }) => ({
        title,
        body,
        starts_at: addDays(today, days[0]),
        expires_at: addDays(today, days[1]),
      }),
    ),
  };
}

function createReviews({ now, getUserId }) {
  return mapSampleItems(
    'reviews',
    (sample) => sample.reviews,
    ({ rating, text, reply }, index, sample) => {
      const ageDays = 3 + index * 9;
      const hasReply = sample.isClaimed && reply;
      return {
        user_id: getUserId(CONTRIBUTORS[index]),
        rating,
        text,
        created_at: subtractDays(now, ageDays),
        owner_reply: hasReply ? reply : null,
        reply_at: hasReply ? subtractDays(now, ageDays - 1) : null,
        reply_user_id: hasReply ? getUserId(getOwner(sample)) : null,
      };
    },
  );
}

export function createContentRows({ now, getUserId }) {
  return {
    menu_items: mapSampleItems(
      'menu_items',
      (sample) => sample.menu,
      (item, index) => ({ ...item, sort_index: index }),
    ),
    reviews: createReviews({ now, getUserId }),
    halal_confirmations: SAMPLES.flatMap(({ place, confirmationCount = 0 }) =>
      CONTRIBUTORS.slice(0, confirmationCount).map((user) => ({
        place_id: place.id,
        user_id: getUserId(user),
        created_at: subtractDays(now, 12),
      })),
    ),
    favourites: ['mosque-1', 'bakery-1'].map((key) => ({
      user_id: getUserId(MEMBER),
      place_id: getAmsterdamSample(key).place.id,
      created_at: now,
    })),
  };
}

export function createQueueRows({ now, getUserId }) {
  const getPlaceId = (key) => getAmsterdamSample(key).place.id;
  const createItem = (user, ageDays, columns) => ({
    user_id: getUserId(user),
    created_at: subtractDays(now, ageDays),
    ...columns,
  });
  const createReport = (user, ageDays, key, reason, note) =>
    createItem(user, ageDays, { place_id: getPlaceId(key), reason, note });

  return {
    reports: [
      createReport(CONTRIBUTORS[0], 4, 'supermarket-2', 'closed', 'The shop is empty.'),
      createReport(CONTRIBUTORS[1], 3, 'supermarket-2', 'closed', ''),
      createReport(CONTRIBUTORS[2], 1, 'supermarket-2', 'closed', 'A sign says it has moved.'),
      createReport(MEMBER, 2, 'barber-1', 'wrong_hours', 'It is now closed on Mondays.'),
    ],
    claims: [createItem(CONTRIBUTORS[3], 2, { place_id: getPlaceId('bakery-1'), role: 'manager' })],
    suggestions: [
      createItem(MEMBER, 1, {
        name: 'Falafelhuis De Kikkererwt',
        category: 'restaurant',
        address: 'Voorbeeldstraat 200',
        lat: AMSTERDAM.lat - 0.012,
        lng: AMSTERDAM.lng + 0.009,
        note: 'Opened last month.',
      }),
    ],
    content_flags: [
      createItem(CONTRIBUTORS[4], 1, {
        review_id: createSampleId(getPlaceId('restaurant-4'), 'reviews', 0),
        reason: 'other',
      }),
    ],
  };
}
