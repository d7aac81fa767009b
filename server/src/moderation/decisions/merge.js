import { ConflictError, createParameterError } from '../../errors.js';
import { combinePlaces } from '../../placeImport/placeChanges.js';
import { lockPlace } from '../../places/placeQueries.js';
import { assertCurrentVersion, editPlace } from '../../places/placeWrites.js';
import { assertImpartial } from './locks.js';
import { applyConsequence } from './outcomes.js';
import { setOwner } from './ownership.js';
import { assertNotMerged } from './places.js';

// In these statements $1 is the duplicate and $2 the target.

function moveRows(tableName, condition = 'true') {
  return `UPDATE ${tableName} AS moved SET place_id = $2 WHERE place_id = $1 AND ${condition}`;
}

/** Moves the rows for which the target has none that satisfies `sameRowCondition`. */
function moveMissingRows(tableName, sameRowCondition = 'true') {
  return moveRows(
    tableName,
    `NOT EXISTS (SELECT FROM ${tableName} WHERE place_id = $2 AND ${sameRowCondition})`,
  );
}

const IS_SAME_MEMBER = 'user_id = moved.user_id';

const MOVE_STATEMENTS = [
  // A place shows one review per member. A second one stays with the duplicate, where its author
  // still has it, and its photos join the target's gallery unless the review is hidden.
  moveMissingRows('reviews', IS_SAME_MEMBER),
  `UPDATE photos SET place_id = $2, review_id = NULL
   WHERE review_id IN (SELECT id FROM reviews WHERE place_id = $1 AND status = 'visible')`,
  moveRows('photos', 'NOT EXISTS (SELECT FROM reviews WHERE id = review_id AND place_id = $1)'),
  moveMissingRows('favourites', IS_SAME_MEMBER),
  moveMissingRows('halal_confirmations', IS_SAME_MEMBER),
  moveMissingRows(
    'reports',
    `${IS_SAME_MEMBER} AND reason = moved.reason AND status = 'open' AND moved.status = 'open'`,
  ),
  moveRows('claims'),
  // Of two verified certificates, the one that is valid longer counts.
  `DELETE FROM certificates WHERE place_id = $2 AND status = 'verified'
     AND valid_until < (SELECT certified_until FROM places WHERE id = $1)`,
  moveMissingRows('certificates', `status = 'verified' AND moved.status = 'verified'`),
  moveRows('suggestions'),
  moveRows('place_osm_elements'),
  moveMissingRows('menu_items'),
  moveMissingRows('offers'),
  moveMissingRows('announcements'),
  moveMissingRows('mosque_times', 'date = moved.date AND kind = moved.kind'),
  `UPDATE places SET
     jumuah_times = coalesce(nullif(places.jumuah_times, '{}'), duplicate.jumuah_times),
     iqama_rules = coalesce(nullif(places.iqama_rules, '{}'), duplicate.iqama_rules)
   FROM places AS duplicate WHERE duplicate.id = $1 AND places.id = $2`,
  // Earlier duplicates point straight to the target, so one step always finds the survivor.
  'UPDATE places SET merged_into_id = $2, owner_id = NULL WHERE $1 IN (id, merged_into_id)',
];

const FILLED_FIELDS = [
  'name',
  'nameAr',
  'address',
  'phone',
  'website',
  'hours',
  'languages',
  'facilities',
];

function fillEmptyFields(target, duplicate) {
  const fields = Object.fromEntries(FILLED_FIELDS.map((field) => [field, target[field]]));
  return combinePlaces([fields, duplicate]);
}

/** Locks both places in id order, so that two opposite merges cannot deadlock. */
async function lockPlacePair(transaction, duplicateId, targetId) {
  const placesById = {};
  for (const placeId of [duplicateId, targetId].sort()) {
    placesById[placeId] = await lockPlace(transaction, placeId, { includeHidden: true });
    assertNotMerged(placesById[placeId]);
  }
  return { duplicate: placesById[duplicateId], target: placesById[targetId] };
}

function assertMergeable(duplicate, target) {
  if (target.status === 'hidden') {
    throw new ConflictError('merge_target_hidden', `targetId ${target.id} is a hidden place`);
  }
  if (duplicate.ownerId && target.ownerId && duplicate.ownerId !== target.ownerId) {
    throw new ConflictError('merge_owners_differ', 'The two places have different owners');
  }
}

async function hasPendingRow(transaction, tableName, placeId) {
  const sql = `SELECT 1 FROM ${tableName} WHERE place_id = $1 AND status = 'pending'`;
  return (await transaction.queryRow(sql, [placeId])) !== null;
}

/** A place has at most one pending claim and certificate, and no pending claim once it is owned. */
async function rejectSurplusItems(decision, duplicate, target) {
  const { transaction } = decision;
  if (duplicate.ownerId) await applyConsequence(decision, 'reject_claim', target.id);
  if (target.ownerId || (await hasPendingRow(transaction, 'claims', target.id))) {
    await applyConsequence(decision, 'reject_claim', duplicate.id);
  }
  if (await hasPendingRow(transaction, 'certificates', target.id)) {
    await applyConsequence(decision, 'reject_certificate', duplicate.id);
  }
}

/** What remains on the duplicate repeats a row that the member has on the target. */
async function clearRepeatedRows({ transaction, now }, duplicateId) {
  await transaction.queryRows('DELETE FROM favourites WHERE place_id = $1', [duplicateId]);
  await transaction.queryRows('DELETE FROM halal_confirmations WHERE place_id = $1', [duplicateId]);
  await transaction.queryRows(
    `UPDATE reports SET status = 'resolved', decided_at = $2 WHERE place_id = $1 AND status = 'open'`,
    [duplicateId, now],
  );
}

export async function mergePlace(decision) {
  const { transaction, moderatorId, id, input, now } = decision;
  if (input.targetId === id) throw createParameterError('targetId', 'must be another place');
  const { duplicate, target } = await lockPlacePair(transaction, id, input.targetId);
  assertCurrentVersion(duplicate, input.version);
  // A merge transfers ownership and certificates, which nobody may grant to themselves.
  assertImpartial(moderatorId, [duplicate.ownerId, target.ownerId]);
  assertMergeable(duplicate, target);

  await rejectSurplusItems(decision, duplicate, target);
  await editPlace(transaction, duplicate, { status: 'hidden' }, now);
  await editPlace(transaction, target, fillEmptyFields(target, duplicate), now);
  for (const statement of MOVE_STATEMENTS) await transaction.queryRows(statement, [id, target.id]);
  await clearRepeatedRows(decision, id);
  await setOwner(transaction, target.id, target.ownerId ?? duplicate.ownerId);
  return { itemId: id, itemLabel: duplicate.name, placeId: target.id };
}
