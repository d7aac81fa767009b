import { api } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

function getPath(placeId, subpath = '') {
  return `/places/${encodeURIComponent(placeId)}/mosque-times${subpath}`;
}

/** @returns {Promise<Schemas['TimetableMonth']>} */
export function fetchTimetableMonth(placeId, month, { signal } = {}) {
  return api.get(getPath(placeId), { params: { month }, signal });
}

/** @returns {Promise<Schemas['TimetablePreview']>} */
export function previewTimetable(placeId, { file, kind, year, month }) {
  return api.postFile(getPath(placeId, '/previews'), file, { fields: { kind, year, month } });
}

export function saveTimetable(placeId, { version, kind, days, acknowledgedWarnings }, options) {
  return api.patch(getPath(placeId), { version, kind, days, acknowledgedWarnings }, options);
}

export function saveTimetableDay(
  placeId,
  date,
  { version, start, iqama, acknowledgedWarnings },
  options,
) {
  const body = { version, start, iqama, acknowledgedWarnings };
  return api.put(getPath(placeId, `/days/${date}`), body, options);
}

export function saveJumuahTimes(placeId, { version, jumuahTimes }, options) {
  return api.put(getPath(placeId, '/jumuah'), { version, jumuahTimes }, options);
}

export function saveIqamaRules(placeId, { version, iqamaRules }, options) {
  return api.put(getPath(placeId, '/iqama-rules'), { version, iqamaRules }, options);
}
