import { queryPage } from '../../http/cursors.js';
import { PHOTO_COLUMNS, REVIEW_COLUMNS } from './columns.js';

/** The oldest open flag of each review and photo. */
export const FLAG_GROUPS_SQL = `
  SELECT DISTINCT ON (review_id, photo_id) id, review_id, photo_id, created_at
  FROM content_flags WHERE status = 'open' ORDER BY review_id, photo_id, created_at, id`;

/** Returns `{ content, reasonCounts }` by id for the flagged rows of `reviews` or `photos`. */
async function loadFlaggedContent(database, { tableName, columns, flagColumn }, ids) {
  const rows = await database.queryRows(
    `SELECT ${columns},
       (SELECT coalesce(json_object_agg(reason, flag_count), '{}') FROM (
          SELECT reason, count(*) AS flag_count FROM content_flags
          WHERE ${flagColumn} = ${tableName}.id AND status = 'open' GROUP BY reason
        ) AS counts) AS reason_counts
     FROM ${tableName} WHERE id = ANY ($1)`,
    [ids],
  );
  return new Map(
    rows.map(({ reasonCounts, ...content }) => [content.id, { content, reasonCounts }]),
  );
}

export async function listFlags(database, { cursor }) {
  const page = await queryPage(database, FLAG_GROUPS_SQL, [], { cursor, order: 'oldest' });
  const reviews = await loadFlaggedContent(
    database,
    { tableName: 'reviews', columns: REVIEW_COLUMNS, flagColumn: 'review_id' },
    page.items.map((flag) => flag.reviewId),
  );
  const photos = await loadFlaggedContent(
    database,
    { tableName: 'photos', columns: PHOTO_COLUMNS, flagColumn: 'photo_id' },
    page.items.map((flag) => flag.photoId),
  );
  const items = page.items.flatMap(({ reviewId, photoId, ...flag }) => {
    const flagged = reviews.get(reviewId) ?? photos.get(photoId);
    // The author can delete the content between the queries.
    if (!flagged) return [];
    const { content, reasonCounts } = flagged;
    return { ...flag, reasonCounts, [reviewId ? 'review' : 'photo']: content };
  });
  return { ...page, items };
}
