import { NotFoundError } from '../errors.js';
import { queryPage } from '../http/cursors.js';

const SUMMARY_COLUMNS = 'id, barcode, product_name, source, items, notes, created_at';

/** Returns the product of the first of `barcodes` that has one, or null. */
export function findProduct(database, barcodes) {
  return database.queryRow(
    `SELECT barcode, name, ingredients_text, source, is_alcoholic FROM products
     WHERE barcode = ANY ($1) ORDER BY array_position($1, barcode) LIMIT 1`,
    [barcodes],
  );
}

/** Changed text gets a new id, so a moderator cannot approve text other than what was shown. */
export function saveSubmission(transaction, { userId, barcode, ingredientsText, now }) {
  return transaction.queryRows(
    `INSERT INTO product_submissions AS stored (user_id, barcode, ingredients_text, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, barcode) DO UPDATE
     SET id = excluded.id, ingredients_text = excluded.ingredients_text, status = 'pending',
       decided_at = NULL, created_at = excluded.created_at
     WHERE stored.ingredients_text <> excluded.ingredients_text`,
    [userId, barcode, ingredientsText, now],
  );
}

export async function insertScan(transaction, scan) {
  const { userId, barcode, productName, source, ingredientsText, items, notes, now } = scan;
  const { id } = await transaction.queryRow(
    `INSERT INTO scans (user_id, barcode, product_name, source, ingredients_text, items, notes, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [
      userId,
      barcode,
      productName,
      source,
      ingredientsText,
      JSON.stringify(items),
      JSON.stringify(notes),
      now,
    ],
  );
  return id;
}

export function updateScanText(transaction, scanId, { ingredientsText, items, notes }) {
  return transaction.queryRows(
    'UPDATE scans SET ingredients_text = $2, items = $3, notes = $4 WHERE id = $1',
    [scanId, ingredientsText, JSON.stringify(items), JSON.stringify(notes)],
  );
}

export async function getOwnScan(database, scanId, userId) {
  const scan = await database.queryRow(
    `SELECT ${SUMMARY_COLUMNS}, ingredients_text FROM scans WHERE id = $1 AND user_id = $2`,
    [scanId, userId],
  );
  if (!scan) throw new NotFoundError('not_found', `The member has no scan with id ${scanId}`);
  return scan;
}

export function listScans(database, userId, cursor) {
  return queryPage(database, `SELECT ${SUMMARY_COLUMNS} FROM scans WHERE user_id = $1`, [userId], {
    cursor,
  });
}

export function deleteScan(database, scanId, userId) {
  return database.queryRows('DELETE FROM scans WHERE id = $1 AND user_id = $2', [scanId, userId]);
}

export function deleteAllScans(database, userId) {
  return database.queryRows('DELETE FROM scans WHERE user_id = $1', [userId]);
}
