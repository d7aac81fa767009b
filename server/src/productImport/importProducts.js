import { readExportRecords } from './exportFile.js';
import { convertRecord, toCountryTag } from './productFields.js';

const BATCH_SIZE = 1000;
const PROGRESS_INTERVAL_LINES = 100_000;

// A record without ingredients never erases a stored list, which may be an approved submission.
const UPSERT_PRODUCTS = `
  INSERT INTO products AS stored (barcode, name, ingredients_text, is_alcoholic, source)
  SELECT *, 'database'
  FROM json_to_recordset($1) AS batch (barcode text, name text, "ingredientsText" text, "isAlcoholic" boolean)
  ON CONFLICT (barcode) DO UPDATE SET
    name = coalesce(nullif(excluded.name, ''), stored.name),
    ingredients_text = coalesce(nullif(excluded.ingredients_text, ''), stored.ingredients_text),
    is_alcoholic = excluded.is_alcoholic,
    source = CASE WHEN excluded.ingredients_text = '' THEN stored.source ELSE excluded.source END
  WHERE excluded.name NOT IN ('', stored.name)
    OR excluded.ingredients_text NOT IN ('', stored.ingredients_text)
    OR excluded.is_alcoholic <> stored.is_alcoholic
  RETURNING xmax = 0 AS is_created`;

/**
 * Streams an Open Food Facts export into the product table. Each batch commits by itself, so an
 * interrupted import can simply be run again. `countries` are ISO codes or English names.
 */
export async function importProducts(database, filePath, { countries = [], reportProgress }) {
  const countryTags = countries.map(toCountryTag);
  const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0, skippedCounts: {} };
  const batch = new Map();
  let lineCount = 0;

  async function saveBatch() {
    const rows = await database.queryRows(UPSERT_PRODUCTS, [JSON.stringify([...batch.values()])]);
    const createdCount = rows.filter((row) => row.isCreated).length;
    counts.createdCount += createdCount;
    counts.updatedCount += rows.length - createdCount;
    counts.unchangedCount += batch.size - rows.length;
    batch.clear();
  }

  for await (const line of readExportRecords(filePath)) {
    const { product, skipReason } = line.record ? convertRecord(line.record, countryTags) : line;
    if (product) {
      // One statement cannot write a row twice.
      if (batch.size === BATCH_SIZE || batch.has(product.barcode)) await saveBatch();
      batch.set(product.barcode, product);
    } else {
      counts.skippedCounts[skipReason] = (counts.skippedCounts[skipReason] ?? 0) + 1;
    }
    lineCount += 1;
    if (lineCount % PROGRESS_INTERVAL_LINES === 0) reportProgress(`Lines read: ${lineCount}`);
  }
  await saveBatch();
  return counts;
}
