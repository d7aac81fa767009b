import { addDays } from '../../../domain/calendarDate.js';
import { TIMETABLE_NOTICE_DAY_COUNT } from '../../../domain/mosqueTimes.js';
import { hasListingSection } from '../../../domain/ownership.js';
import { createLocalTimeLookup } from '../../../domain/timeZones.js';

const CERTIFICATE_NOTICE_DAY_COUNT = 30;
// A mosque whose timetable ended longer ago has chosen the computed times.
const TIMETABLE_REMINDER_DAY_COUNT = 30;

// The inbox omits reviews by members whom the owner blocked, so the count does too.
// Start and iqama times can end on different dates, and a single edited day is no timetable.
const ATTENTION_SQL = `
  SELECT
    (SELECT count(*) FROM reviews
     WHERE place_id = places.id AND status = 'visible' AND owner_reply IS NULL
       AND NOT EXISTS (SELECT FROM user_blocks
         WHERE user_blocks.user_id = places.owner_id AND blocked_user_id = reviews.user_id)
    ) AS unanswered_review_count,
    (SELECT status FROM certificates WHERE place_id = places.id
     ORDER BY status = 'pending' DESC, created_at DESC LIMIT 1) AS certificate_status,
    (SELECT min(last_date) FROM (
       SELECT max(date) AS last_date FROM mosque_times
       WHERE place_id = places.id AND date BETWEEN today - ${TIMETABLE_REMINDER_DAY_COUNT + 1}
         AND today + ${TIMETABLE_NOTICE_DAY_COUNT + 1}
       GROUP BY kind HAVING count(*) > 1) AS timetables
     WHERE last_date <= today + ${TIMETABLE_NOTICE_DAY_COUNT}) AS timetable_ends_on
  FROM unnest($1::uuid[], $2::date[]) WITH ORDINALITY AS requested (id, today, sort_index)
  JOIN places USING (id)
  ORDER BY requested.sort_index`;

function toAttention(place, { certificateStatus, ...row }, today) {
  const needsCertificate =
    hasListingSection(place.category, 'certificate') && certificateStatus !== 'pending';
  const isExpiring =
    place.certifiedUntil !== null &&
    place.certifiedUntil <= addDays(today, CERTIFICATE_NOTICE_DAY_COUNT);
  return {
    ...row,
    certificateEndsOn: needsCertificate && isExpiring ? place.certifiedUntil : null,
    isCertificateRejected: needsCertificate && ['rejected', 'revoked'].includes(certificateStatus),
  };
}

/** Returns `places`, each with the API's `attention`. */
export async function addAttention(database, places, now) {
  const lookUpLocalTime = createLocalTimeLookup(now);
  const dates = places.map((place) => lookUpLocalTime(place.timeZone).date);
  const rows = await database.queryRows(ATTENTION_SQL, [places.map((place) => place.id), dates]);
  return places.map((place, index) => ({
    ...place,
    attention: toAttention(place, rows[index], dates[index]),
  }));
}
