import { randomUUID } from 'node:crypto';
import { requestSignInCode } from '../support/fixtures/accounts.js';
import { createTestMedia } from '../support/fixtures/media.js';
import { addCertificate, addReview, createTestPlace } from '../support/fixtures/places.js';
import { createTestOwner, createTestUser } from '../support/fixtures/users.js';
import { insertRow } from '../support/insertRow.js';
import { listTableNames } from '../support/testDatabase.js';

// The tests compare the two lists below with the schema. For a new table, extend one of them and,
// if the table refers to users, createMemberWithData, the deletion and the export.

/** Each column that refers to a user, and the section of the export that holds its rows. */
export const EXPORT_SECTIONS_BY_COLUMN = {
  'certificates.user_id': 'certificates',
  'claims.user_id': 'claims',
  'content_flags.user_id': 'flags',
  'deleted_hidden_reviews.user_id': 'deletedHiddenReviews',
  'favourites.user_id': 'favourites',
  'halal_confirmations.user_id': 'halalConfirmations',
  'idempotency_keys.user_id': 'recentRequests',
  'identities.user_id': 'identities',
  'media.user_id': 'uploads',
  'moderation_decisions.moderator_id': 'decisionsByMe',
  'moderation_decisions.subject_user_id': 'decisionsAboutMe',
  'photos.user_id': 'photos',
  'places.owner_id': 'ownedPlaces',
  'product_submissions.user_id': 'productSubmissions',
  'reports.user_id': 'reports',
  'reviews.reply_user_id': 'ownerReplies',
  'reviews.user_id': 'reviews',
  'scan_counts.user_id': 'scanCounts',
  'scans.user_id': 'scans',
  'sessions.user_id': 'sessions',
  'suggestions.user_id': 'suggestions',
  'user_blocks.user_id': 'blockedMembers',
  // Who blocked the member is the other person's data.
  'user_blocks.blocked_user_id': null,
};

export const TABLES_WITHOUT_USER_REFERENCE = [
  // Facts about places and products.
  'announcements',
  'cities',
  'menu_items',
  'mosque_times',
  'offers',
  'place_osm_elements',
  'products',
  // Keyed by the hash of an ingredient's name.
  'ingredient_assessments',
  // Queues that a deletion fills and empties.
  'apple_token_revocations',
  'media_deletions',
  // Keyed by the address, or by a hash of the address or id. The deletion covers them.
  'email_codes',
  'rate_limits',
  'users',
];

/** Part of every text that createMemberWithData writes by or about the member. */
export const MEMBER_MARKER = 'zubaida';

export async function listUserReferences(database) {
  const rows = await database.queryRows(
    `SELECT conrelid::regclass || '.' || attname AS name
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
     WHERE confrelid = 'users'::regclass`,
  );
  return rows.map((row) => row.name);
}

/** Returns the tables in which any column of any row contains one of `texts`. */
export async function findTablesContaining(database, texts) {
  // A bytea column is printed in hexadecimal.
  const patterns = texts.flatMap((text) => [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`]);
  const tableNames = [];
  for (const tableName of await listTableNames(database)) {
    const sql = `SELECT FROM ${tableName} AS item WHERE item::text ILIKE ANY ($1)`;
    if (await database.queryRow(sql, [patterns])) tableNames.push(tableName);
  }
  return tableNames;
}

/** Creates a member whom every column of EXPORT_SECTIONS_BY_COLUMN refers to. */
export async function createMemberWithData(server) {
  const ownedPlace = await createTestPlace(server);
  const place = await createTestPlace(server);
  const otherUser = await createTestUser(server, { displayName: 'Other member' });
  const member = await createTestOwner(server, ownedPlace, {
    email: `${MEMBER_MARKER}@mahalla.example`,
    displayName: MEMBER_MARKER,
  });
  const [userId, placeId, text] = [member.id, place.id, `Text about ${MEMBER_MARKER}`];
  const upload = async (purpose) => (await createTestMedia(server, member, { purpose })).key;

  const review = await addReview(server, place, { userId, rating: 1, text });
  const otherReview = await addReview(server, ownedPlace, {
    userId: otherUser.id,
    ownerReply: text,
    replyAt: server.clock.now(),
    replyUserId: userId,
  });
  for (const status of ['verified', 'pending']) {
    const imageKey = await upload('certificate');
    await addCertificate(server, ownedPlace, { userId, status, imageKey, decisionReason: text });
  }

  const { lat, lng, category, address } = place;
  const barcode = '4006381333931';
  const rows = [
    ['photos', { userId, placeId, reviewId: review.id, key: await upload('photo') }],
    ['claims', { userId, placeId, role: 'owner', proofKey: await upload('proof') }],
    ['content_flags', { userId, reviewId: otherReview.id, reason: 'spam' }],
    ['deleted_hidden_reviews', { userId, placeId: ownedPlace.id, hiddenReason: text }],
    ['favourites', { userId, placeId }],
    ['halal_confirmations', { userId, placeId }],
    ['idempotency_keys', { userId, operation: 'createReview', key: randomUUID() }],
    ['identities', { userId, provider: 'google', subject: text }],
    ['moderation_decisions', { moderatorId: userId, action: 'hide_review', reason: 'Spam' }],
    ['moderation_decisions', { subjectUserId: userId, action: 'hide_review', reason: text }],
    ['product_submissions', { userId, barcode, ingredientsText: text }],
    ['reports', { userId, placeId, reason: 'closed', note: text, decisionReason: text }],
    ['scan_counts', { userId, date: '2027-01-13', scanCount: 1 }],
    ['scans', { userId, barcode, ingredientsText: text, items: '[]' }],
    ['suggestions', { userId, name: 'Sample bakery', category, address, lat, lng, note: text }],
    ['user_blocks', { userId, blockedUserId: otherUser.id }],
    ['user_blocks', { userId: otherUser.id, blockedUserId: userId }],
  ];
  for (const [tableName, row] of rows) await insertRow(server.database, tableName, row);

  await upload('photo');
  // These leave a code, and rate-limit rows for the address and the id.
  await requestSignInCode(server, member.email);
  await server.createClient(member).get('/me/export').expect(200);
  return { member, otherUser, place, ownedPlace };
}
