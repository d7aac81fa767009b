import { listPlaceSearchWords } from './textSearch.js';

// A snapshot leaves out the fields that have these values, which shrinks a typical place by half.
const DEFAULT_FIELDS = {
  name: null,
  nameAr: null,
  address: '',
  phone: null,
  website: null,
  languages: [],
  facilities: [],
  hours: null,
  status: 'active',
  source: 'openstreetmap',
  halalListing: null,
  certificate: null,
  certifiedUntil: null,
  confirmationCount: 0,
  reviewCount: 0,
  averageRating: null,
  isClaimed: false,
  ownerId: null,
  menu: [],
  offers: [],
  announcements: [],
  mosqueTimes: [],
  jumuahTimes: [],
  iqamaRules: {},
};

function isDefaultValue(field, value) {
  const defaultValue = DEFAULT_FIELDS[field];
  if (typeof value !== 'object' || value === null) return value === defaultValue;
  return Boolean(defaultValue) && Object.keys(value).length === 0;
}

/**
 * Converts the API's Place for the saved city. `halalStatus` is dropped because it depends on the
 * date; `searchText` is added because normalizing thousands of names is slow on a phone.
 */
export function toSnapshotPlace(place) {
  const snapshotPlace = { searchText: listPlaceSearchWords(place).join(' ') };
  for (const [field, value] of Object.entries(place)) {
    if (field !== 'halalStatus' && !isDefaultValue(field, value)) snapshotPlace[field] = value;
  }
  return snapshotPlace;
}

export function fromSnapshotPlace(snapshotPlace) {
  return { ...DEFAULT_FIELDS, ...snapshotPlace };
}
