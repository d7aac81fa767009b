import { findLikelyDuplicates } from '../../contributions/likelyDuplicates.js';
import { NotFoundError } from '../../errors.js';
import { queryPage } from '../../http/cursors.js';
import { PHOTO_COLUMNS, selectMember, selectPlace } from './columns.js';
import { FLAG_GROUPS_SQL, listFlags } from './flagQueue.js';
import { listReports, REPORT_GROUPS_SQL } from './reportQueue.js';

const SUGGESTION_COLUMNS = `id, name, category, address, lat, lng, phone, website, languages,
  facilities, note, created_at, ${selectMember('user_id')} AS member`;

function queryQueue(database, sql, values, cursor) {
  return queryPage(database, sql, values, { cursor, order: 'oldest' });
}

function listClaims(database, { cursor, moderatorId }) {
  const sql = `SELECT id, role, proof_key, created_at, user_id = $1 AS is_own,
      (SELECT content_type FROM media WHERE key = proof_key) AS proof_content_type,
      EXISTS (SELECT FROM reviews WHERE reviews.user_id = claims.user_id
        AND reviews.place_id = claims.place_id AND reviews.status = 'visible') AS has_reviewed,
      ${selectMember('user_id')} AS member, ${selectPlace('place_id')} AS place
    FROM claims WHERE status = 'pending'`;
  return queryQueue(database, sql, [moderatorId], cursor);
}

function listPhotos(database, { cursor }) {
  const sql = `SELECT ${PHOTO_COLUMNS} FROM photos WHERE status = 'pending'`;
  return queryQueue(database, sql, [], cursor);
}

function listCertificates(database, { cursor, moderatorId }) {
  const sql = `SELECT certificates.id, issuer, valid_until, image_key, created_at,
      certified_until AS current_valid_until, time_zone,
      coalesce($1 IN (user_id, owner_id), false) AS is_own,
      EXISTS (SELECT FROM reports WHERE reports.place_id = certificates.place_id
        AND reason = 'not_halal' AND reports.status <> 'rejected') AS is_reported_not_halal,
      ${selectMember('user_id')} AS member, ${selectPlace('place_id')} AS place
    FROM certificates JOIN places ON places.id = place_id WHERE certificates.status = 'pending'`;
  return queryQueue(database, sql, [moderatorId], cursor);
}

function listSuggestions(database, { cursor }) {
  const sql = `SELECT ${SUGGESTION_COLUMNS} FROM suggestions WHERE status = 'pending'`;
  return queryQueue(database, sql, [], cursor);
}

function listProductSubmissions(database, { cursor }) {
  const sql = `SELECT id, barcode, submissions.ingredients_text, created_at,
      nullif(products.name, '') AS product_name,
      nullif(products.ingredients_text, '') AS current_ingredients_text,
      products.source AS current_source,
      (SELECT count(*) FROM product_submissions AS other
       WHERE other.barcode = submissions.barcode AND other.id <> submissions.id
         AND md5(other.ingredients_text) = md5(submissions.ingredients_text)
      ) AS matching_submission_count,
      ${selectMember('user_id')} AS member
    FROM product_submissions AS submissions LEFT JOIN products USING (barcode)
    WHERE status = 'pending'`;
  return queryQueue(database, sql, [], cursor);
}

/** By path segment: a function that takes `{ cursor, moderatorId }` and returns a page. */
export const QUEUE_LISTERS = {
  claims: listClaims,
  reports: listReports,
  photos: listPhotos,
  flags: listFlags,
  certificates: listCertificates,
  suggestions: listSuggestions,
  'product-submissions': listProductSubmissions,
};

export async function getQueueCounts(database) {
  const countPending = (tableName) =>
    `(SELECT count(*) FROM ${tableName} WHERE status = 'pending')`;
  const { urgentReportCount, ...counts } = await database.queryRow(
    `SELECT count(*) AS reports, count(*) FILTER (WHERE is_urgent) AS urgent_report_count,
       ${countPending('claims')} AS claims,
       ${countPending('photos')} AS photos,
       (SELECT count(*) FROM (${FLAG_GROUPS_SQL}) AS flag_groups) AS flags,
       ${countPending('certificates')} AS certificates,
       ${countPending('suggestions')} AS suggestions,
       ${countPending('product_submissions')} AS products
     FROM (${REPORT_GROUPS_SQL}) AS report_groups`,
  );
  return { counts, urgentReportCount };
}

/** Returns a suggestion in any status, with the places that it may duplicate. */
export async function getSuggestion(database, suggestionId, now) {
  const suggestion = await database.queryRow(
    `SELECT ${SUGGESTION_COLUMNS} FROM suggestions WHERE id = $1`,
    [suggestionId],
  );
  if (!suggestion) {
    throw new NotFoundError('not_found', `Suggestion ${suggestionId} does not exist`);
  }
  return { ...suggestion, duplicates: await findLikelyDuplicates(database, suggestion, now) };
}
