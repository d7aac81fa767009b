import { PLACE_LABEL_COLUMN } from '../contributions/placeLabel.js';
import { queryPage } from '../http/cursors.js';

/** Adds a record to the log and returns its id. Call it in the transaction that has the effect. */
export async function recordDecision(
  transaction,
  { moderatorId, action, reason, now, placeId, itemId, itemLabel, subjectUserId },
) {
  const { id } = await transaction.queryRow(
    `INSERT INTO moderation_decisions
       (moderator_id, action, reason, created_at, place_id, item_id, item_label, subject_user_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [moderatorId, action, reason, now, placeId, itemId, itemLabel, subjectUserId],
  );
  return id;
}

export async function listDecisions(database, { placeId = null, cursor }) {
  const page = await queryPage(
    database,
    `SELECT id, action, reason, item_label, created_at,
       (SELECT display_name FROM users WHERE users.id = moderator_id) AS moderator_name,
       (SELECT display_name FROM users WHERE users.id = subject_user_id) AS subject_name,
       (SELECT ${PLACE_LABEL_COLUMN} FROM places WHERE places.id = place_id)
     FROM moderation_decisions WHERE $1::uuid IS NULL OR place_id = $1`,
    [placeId],
    { cursor },
  );
  const items = page.items.map((decision) => ({ ...decision, place: decision.place ?? undefined }));
  return { ...page, items };
}
