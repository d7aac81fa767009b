import { FACILITIES } from '../../../domain/categories.js';
import { SAMPLE_CITIES } from './sampleCities.js';
import { SAMPLE_HOURS } from './sampleHours.js';
import { createSampleId } from './sampleIds.js';
import { ANNOUNCEMENTS, MENUS, OFFERS, REVIEWS } from './sampleTexts.js';

const METERS_PER_DEGREE = 111_195;
const GOLDEN_ANGLE_RADIANS = 2.39996;

/**
 * Every city gets one place per template. `fields` are the place's own; the other properties
 * describe the rows that belong to it. A certificate's `days` is its validity, counted from today.
 */
const TEMPLATES = {
  mosque: [
    {
      meters: 450,
      fields: { nameAr: 'مسجد السكينة', facilities: FACILITIES, languages: ['ar', 'en'] },
      isClaimed: true,
      hasTimetable: true,
      jumuahTimes: ['13:45', '14:45'],
      iqamaRules: {
        fajr: { minutesAfter: 20 },
        dhuhr: { time: '14:00' },
        asr: { minutesAfter: 10 },
        maghrib: { minutesAfter: 5 },
        isha: { minutesAfter: 10 },
      },
      announcements: ANNOUNCEMENTS,
      reviews: REVIEWS.mosque,
    },
    {
      meters: 1300,
      fields: {
        hours: SAMPLE_HOURS.dawnToNight,
        facilities: ['womens_area', 'ablution_area'],
        languages: ['tr'],
      },
      jumuahTimes: ['14:00'],
      reviews: REVIEWS.mosque.slice(2),
    },
    { meters: 2400, fields: { nameAr: 'مسجد المودة', facilities: ['ablution_area'] } },
    { meters: 3600, fields: { phone: null, website: null } },
  ],
  restaurant: [
    {
      meters: 300,
      fields: { hours: SAMPLE_HOURS.lunchToLate, facilities: ['wheelchair_access'] },
      isClaimed: true,
      certificate: { status: 'verified', days: 240 },
      confirmationCount: 5,
      menu: MENUS.restaurant,
      offers: OFFERS.restaurant,
      reviews: REVIEWS.restaurant,
    },
    {
      meters: 700,
      fields: { hours: SAMPLE_HOURS.pastMidnight, halalListing: 'only', source: 'openstreetmap' },
      confirmationCount: 4,
      menu: MENUS.grill,
      reviews: REVIEWS.restaurant.slice(1, 4),
    },
    {
      meters: 1100,
      fields: {
        hours: SAMPLE_HOURS.lunchAndDinner,
        halalListing: 'options',
        source: 'openstreetmap',
      },
      confirmationCount: 2,
    },
    {
      meters: 1700,
      fields: { hours: SAMPLE_HOURS.always },
      certificate: { status: 'verified', days: -1 },
      reviews: REVIEWS.restaurant.slice(2, 4),
    },
    { meters: 2000, fields: { hours: SAMPLE_HOURS.lunchToLate, status: 'closed' } },
  ],
  bakery: [
    {
      meters: 600,
      fields: { hours: SAMPLE_HOURS.early },
      confirmationCount: 3,
      menu: MENUS.bakery,
      reviews: REVIEWS.shop,
    },
    { meters: 2200, fields: { phone: null }, certificate: { status: 'pending', days: 365 } },
  ],
  butcher: [
    {
      meters: 900,
      fields: { hours: SAMPLE_HOURS.fridayBreak },
      certificate: { status: 'verified', days: 20 },
      confirmationCount: 1,
      reviews: REVIEWS.shop.slice(0, 1),
    },
    { meters: 2800, fields: { status: 'hidden' } },
  ],
  supermarket: [
    {
      meters: 800,
      fields: { hours: SAMPLE_HOURS.shop, facilities: ['parking'], languages: ['ar'] },
      offers: OFFERS.shop,
      reviews: REVIEWS.shop,
    },
    { meters: 3100, fields: { hours: SAMPLE_HOURS.shop, languages: ['tr'] } },
  ],
  barber: [
    {
      meters: 1000,
      fields: { hours: SAMPLE_HOURS.fridayBreak, languages: ['tr', 'ku'] },
      offers: OFFERS.shop,
    },
  ],
  doctor: [
    {
      meters: 1500,
      fields: {
        hours: SAMPLE_HOURS.office,
        facilities: ['wheelchair_access'],
        languages: ['ar', 'tr', 'en'],
      },
      reviews: REVIEWS.service,
    },
  ],
  lawyer: [{ meters: 1900, fields: { hours: SAMPLE_HOURS.office, languages: ['ar', 'ber'] } }],
  translator: [{ meters: 2600, fields: { languages: ['ar', 'tr', 'fa', 'en'] } }],
  arabic_school: [
    {
      meters: 4200,
      fields: { hours: SAMPLE_HOURS.weekend, languages: ['ar'] },
      reviews: REVIEWS.service.slice(1),
    },
  ],
};

/** Turns by the golden angle for each `index`, which spreads places evenly around the centre. */
function computePosition(city, meters, index) {
  const degrees = meters / METERS_PER_DEGREE;
  const angle = index * GOLDEN_ANGLE_RADIANS;
  return {
    lat: city.lat + degrees * Math.cos(angle),
    lng: city.lng + (degrees * Math.sin(angle)) / Math.cos((city.lat * Math.PI) / 180),
  };
}

function createSample(city, { key, category, name, template }, index) {
  const { meters, fields, ...content } = template;
  const place = {
    id: createSampleId(city.id, key),
    name,
    category,
    country: city.country,
    cityId: city.id,
    city: city.name,
    address: `${city.streets[index % city.streets.length]} ${1 + index * 7}`,
    phone: `${city.phonePrefix}${String(index).padStart(2, '0')}`,
    website: `https://${key.replaceAll('_', '-')}.mahalla.example`,
    ...computePosition(city, meters, index),
    ...fields,
    languages: fields.languages ? [...fields.languages, city.language] : [],
  };
  return { key, place, ...content };
}

function listCitySamples(city) {
  return Object.entries(TEMPLATES)
    .flatMap(([category, templates]) =>
      templates.map((template, index) => ({
        key: `${category}-${index + 1}`,
        category,
        name: city.placeNames[category][index],
        template,
      })),
    )
    .map((entry, index) => createSample(city, entry, index));
}

/** Each sample is `{ key, place }` with the content properties of its template. */
export const SAMPLES = SAMPLE_CITIES.flatMap(listCitySamples);

/** Returns the sample in the first city, Amsterdam, for a key such as 'restaurant-2'. */
export function getAmsterdamSample(key) {
  return SAMPLES.find((sample) => sample.key === key);
}
