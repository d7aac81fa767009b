import { ConflictError } from '../../errors.js';
import { createDecidedError, lockItemInStatus } from './locks.js';
import { describeItem } from './outcomes.js';

async function decideSubmission({ transaction, id, now }, status) {
  const { item } = await lockItemInStatus(transaction, 'product_submissions', id, 'pending');
  await transaction.queryRows(
    'UPDATE product_submissions SET status = $2, decided_at = $3 WHERE id = $1',
    [id, status, now],
  );
  return item;
}

/** Publishes the text, or the moderator's correction of it. Database values are never replaced. */
export async function approveProduct(decision) {
  const submission = await decideSubmission(decision, 'approved');
  const { barcode } = submission;
  const { name = '', ingredientsText = submission.ingredientsText } = decision.input;
  const product = await decision.transaction.queryRow(
    `INSERT INTO products AS stored (barcode, name, ingredients_text, source)
     VALUES ($1, $2, $3, 'photo')
     ON CONFLICT (barcode) DO UPDATE SET ingredients_text = excluded.ingredients_text,
       name = coalesce(nullif(stored.name, ''), excluded.name), source = 'photo'
     WHERE stored.source = 'photo' OR stored.ingredients_text = ''
     RETURNING barcode`,
    [barcode, name.trim(), ingredientsText.trim()],
  );
  if (!product) {
    throw new ConflictError(
      'product_exists',
      `Product ${barcode} has ingredients from the database`,
    );
  }
  return { ...describeItem(submission), itemLabel: barcode };
}

export async function rejectProduct(decision) {
  const submission = await decideSubmission(decision, 'rejected');
  return { ...describeItem(submission), itemLabel: submission.barcode };
}

/** Removes an approved text, after which the scanner asks for a label photo again. */
export async function withdrawProduct({ transaction, id: barcode }) {
  const product = await transaction.queryRow(
    `UPDATE products SET ingredients_text = ''
     WHERE barcode = $1 AND source = 'photo' AND ingredients_text <> '' RETURNING barcode`,
    [barcode],
  );
  if (!product) throw createDecidedError(`Product ${barcode} has no ingredients from a photo`);
  return { itemLabel: barcode };
}
