import {
  decodeCursor,
  encodeCursor,
  isTimestampMicroseconds,
  isUuid,
  PAGE_SIZE,
} from '../../http/cursors.js';
import { selectMember, selectPlace } from './columns.js';

const SHOWN_REPORT_COUNT = 5;

/** One row for the open reports of a place and reason, with the id and time of the oldest. */
export const REPORT_GROUPS_SQL = `
  SELECT DISTINCT ON (place_id, reason) id AS first_id, place_id, reason, created_at,
    reason = 'not_halal'
      OR (reason = 'closed' AND place_id IN (SELECT place_id FROM places_flagged_as_closed))
      AS is_urgent
  FROM reports WHERE status = 'open' ORDER BY place_id, reason, created_at, id`;

const GROUP_REPORTS = `reports
  WHERE reports.place_id = page.place_id AND reports.reason = page.reason AND status = 'open'`;

const PAGE_SQL = `
  SELECT first_id, reason, is_urgent, created_at,
    (extract(epoch FROM created_at) * 1000000)::bigint AS microseconds,
    ${selectPlace('page.place_id')} AS place,
    (SELECT owner_id IS NOT DISTINCT FROM $4 FROM places WHERE id = page.place_id) AS is_own,
    (SELECT count(*) FROM ${GROUP_REPORTS}) AS report_count,
    (SELECT json_agg(json_build_object('id', id, 'note', note, 'createdAt', created_at,
        'member', ${selectMember('latest.user_id')}) ORDER BY created_at DESC, id DESC)
     FROM (SELECT * FROM ${GROUP_REPORTS}
       ORDER BY created_at DESC, id DESC LIMIT ${SHOWN_REPORT_COUNT}) AS latest) AS reports
  FROM (
    SELECT * FROM (${REPORT_GROUPS_SQL}) AS report_groups
    WHERE $1::boolean IS NULL OR (NOT is_urgent, created_at, first_id)
      > (NOT $1, timestamptz 'epoch' + $2::bigint * interval '1 microsecond', $3::uuid)
    ORDER BY is_urgent DESC, created_at, first_id LIMIT ${PAGE_SIZE + 1}
  ) AS page
  ORDER BY is_urgent DESC, created_at, first_id`;

const CURSOR_PREDICATES = [(value) => typeof value === 'boolean', isTimestampMicroseconds, isUuid];

/**
 * Lists urgent groups first. A group has the id of its newest report, so that a decision on it
 * leaves the reports that arrive later in the queue.
 */
export async function listReports(database, { cursor, moderatorId }) {
  const after = cursor ? decodeCursor(cursor, CURSOR_PREDICATES) : [null, null, null];
  const rows = await database.queryRows(PAGE_SQL, [...after, moderatorId]);
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : null;
  return {
    items: rows
      .slice(0, PAGE_SIZE)
      .map(({ firstId, microseconds, ...group }) => ({ ...group, id: group.reports[0].id })),
    nextCursor: lastRow && encodeCursor([lastRow.isUrgent, lastRow.microseconds, lastRow.firstId]),
  };
}
