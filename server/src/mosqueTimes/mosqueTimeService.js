import { TIMETABLE_KINDS } from '../../../domain/mosqueTimes.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import { assertPlaceEditor, isModerator } from '../accounts/authorization.js';
import { createOnce } from '../database/idempotency.js';
import { UnprocessableError } from '../errors.js';
import { recordDecision } from '../moderation/decisionLog.js';
import { getPlace, lockPlace } from '../places/placeQueries.js';
import { assertCurrentVersion, editPlace } from '../places/placeWrites.js';
import { parseTimetable } from './import/parseTimetable.js';
import {
  countPublishedDays,
  getCoverage,
  listMonthTimes,
  replaceDays,
  updateIqamaRules,
  updateJumuahTimes,
} from './mosqueTimeQueries.js';
import {
  assertAcknowledged,
  assertIqamaAfterStart,
  assertPossibleTime,
  assertValidDays,
} from './timetableRules.js';
import { checkTimetable } from './timetableWarnings.js';

// `access` is `{ user, placeId, now, idempotencyKey }`.

async function loadMosque(loadPlace, database, { user, placeId }) {
  const place = await loadPlace(database, placeId, { includeHidden: isModerator(user) });
  assertPlaceEditor(user, place);
  if (place.category !== 'mosque') {
    throw new UnprocessableError('not_a_mosque', `Place ${placeId} is a ${place.category}`);
  }
  return place;
}

export function getEditableMosque(database, access) {
  return loadMosque(getPlace, database, access);
}

/**
 * Runs `saveChanges(transaction, place)` on the locked mosque and returns its new `version`. A
 * retry with the same key succeeds although its version is stale by then.
 */
function editMosque(database, access, version, saveChanges) {
  return database.runTransaction(async (transaction) => {
    const place = await loadMosque(lockPlace, transaction, access);
    const { user, idempotencyKey } = access;
    const request = {
      userId: user.id,
      operation: `editMosque ${place.id} ${version}`,
      idempotencyKey,
    };
    await createOnce(transaction, request, async () => {
      assertCurrentVersion(place, version);
      await saveChanges(transaction, place);
      await editPlace(transaction, place, {}, access.now);
      if (place.ownerId !== user.id) {
        const decision = { moderatorId: user.id, action: 'edit_place', reason: '' };
        await recordDecision(transaction, { ...decision, placeId: place.id, now: access.now });
      }
      return place.id;
    });
    return { version: version + 1 };
  });
}

export async function getTimetableMonth(database, access, requestedMonth) {
  // The version is read first: an edit in between then makes this copy stale instead of hiding it.
  const place = await getEditableMosque(database, access);
  const today = getLocalTime(access.now, place.timeZone).date;
  const month = requestedMonth ?? today.slice(0, 7);
  const [mosqueTimes, start, iqama] = await Promise.all([
    listMonthTimes(database, place.id, month),
    ...TIMETABLE_KINDS.map((kind) => getCoverage(database, place.id, kind, today)),
  ]);
  const { version, jumuahTimes, iqamaRules } = place;
  return {
    version,
    month,
    today,
    mosqueTimes,
    jumuahTimes,
    iqamaRules,
    coverage: { start, iqama },
  };
}

export async function previewTimetable(database, place, { buffer, now, ...options }) {
  const { kind } = options;
  const { days, ...description } = await parseTimetable(buffer, options);
  assertValidDays(days, kind, now);
  const { warnings, correctedDays } = checkTimetable(days, place, kind);
  return {
    ...description,
    version: place.version,
    days,
    warnings,
    correction: correctedDays && {
      days: correctedDays,
      warnings: checkTimetable(correctedDays, place, kind).warnings,
    },
    replacedDayCount: await countPublishedDays(database, place.id, kind, days),
  };
}

export function saveTimetable(database, access, { version, kind, days, acknowledgedWarnings }) {
  return editMosque(database, access, version, async (transaction, place) => {
    assertValidDays(days, kind, access.now);
    assertAcknowledged(checkTimetable(days, place, kind).warnings, acknowledgedWarnings);
    await replaceDays(transaction, place.id, kind, days);
  });
}

export function saveDay(database, access, date, { version, acknowledgedWarnings, ...timesByKind }) {
  return editMosque(database, access, version, async (transaction, place) => {
    const toDays = (kind) => [{ ...timesByKind[kind], date }];
    for (const kind of TIMETABLE_KINDS) assertValidDays(toDays(kind), kind, access.now);
    assertIqamaAfterStart(timesByKind.start, timesByKind.iqama);
    assertAcknowledged(
      TIMETABLE_KINDS.flatMap((kind) => checkTimetable(toDays(kind), place, kind).warnings),
      acknowledgedWarnings,
    );
    for (const kind of TIMETABLE_KINDS)
      await replaceDays(transaction, place.id, kind, toDays(kind));
  });
}

export function saveJumuahTimes(database, access, { version, jumuahTimes }) {
  return editMosque(database, access, version, (transaction, place) => {
    for (const clockTime of jumuahTimes) assertPossibleTime('jumuah', clockTime);
    return updateJumuahTimes(transaction, place.id, jumuahTimes.toSorted());
  });
}

export function saveIqamaRules(database, access, { version, iqamaRules }) {
  return editMosque(database, access, version, (transaction, place) => {
    for (const [prayer, { time }] of Object.entries(iqamaRules)) {
      if (time) assertPossibleTime(prayer, time);
    }
    return updateIqamaRules(transaction, place.id, iqamaRules);
  });
}
