import { createOnce } from '../database/idempotency.js';
import { ConflictError } from '../errors.js';
import { queryPage } from '../http/cursors.js';
import { lockPlace } from '../places/placeQueries.js';
import { PLACE_LABEL_COLUMN } from './placeLabel.js';

const SELECT_REPORTS = `SELECT reports.id, place_id, reason, note, reports.status, decision_reason,
  decided_at, created_at, ${PLACE_LABEL_COLUMN}
  FROM reports JOIN places ON places.id = reports.place_id`;

export function createReport(database, { placeId, userId, input, idempotencyKey, now }) {
  const { reason, note = '' } = input;

  async function insertReport(transaction) {
    await lockPlace(transaction, placeId);
    const report = await transaction.queryRow(
      `INSERT INTO reports (place_id, user_id, reason, note, created_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING RETURNING id`,
      [placeId, userId, reason, note.trim(), now],
    );
    if (!report) {
      throw new ConflictError(
        'report_exists',
        `The member already has an open report with reason ${reason} for place ${placeId}`,
      );
    }
    return report.id;
  }

  return database.runTransaction(async (transaction) => {
    const reportId = await createOnce(
      transaction,
      { userId, operation: 'createReport', idempotencyKey },
      () => insertReport(transaction),
    );
    return transaction.queryRow(`${SELECT_REPORTS} WHERE reports.id = $1`, [reportId]);
  });
}

export function listOwnReports(database, userId, cursor) {
  return queryPage(database, `${SELECT_REPORTS} WHERE user_id = $1`, [userId], { cursor });
}
