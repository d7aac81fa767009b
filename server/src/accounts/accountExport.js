import { USER_COLUMNS } from './sessions.js';

/** Selects `columns` and the place's name from the rows of `tableName` that belong to the user. */
function selectWithPlace(tableName, columns, userColumn = 'user_id') {
  return `SELECT item.*, places.name AS place_name
    FROM (SELECT place_id, ${columns} FROM ${tableName} WHERE ${userColumn} = $1) AS item
    LEFT JOIN places ON places.id = item.place_id`;
}

function selectOwn(tableName, columns) {
  return `SELECT ${columns} FROM ${tableName} WHERE user_id = $1`;
}

const DECISION_COLUMNS = 'status, decision_reason, decided_at, created_at';

// Columns are listed, so that no secret and no other member's data can slip in.
const SECTION_QUERIES = {
  sessions: selectOwn('sessions', 'created_at, expires_at'),
  identities: selectOwn('identities', 'provider, subject, created_at'),
  reviews: selectWithPlace(
    'reviews',
    'id, rating, text, status, hidden_reason, created_at, edited_at',
  ),
  deletedHiddenReviews: selectWithPlace('deleted_hidden_reviews', 'hidden_reason'),
  ownerReplies: selectWithPlace(
    'reviews',
    'id AS review_id, owner_reply, reply_at',
    'reply_user_id',
  ),
  photos: selectWithPlace('photos', 'id, review_id, key, status, hidden_reason, created_at'),
  uploads: selectOwn('media', `key, '/media/' || key AS path, purpose, content_type, created_at`),
  flags: selectOwn('content_flags', 'review_id, photo_id, reason, status, created_at'),
  blockedMembers: `SELECT display_name, user_blocks.created_at
    FROM user_blocks JOIN users ON users.id = blocked_user_id WHERE user_id = $1`,
  halalConfirmations: selectWithPlace('halal_confirmations', 'created_at'),
  reports: selectWithPlace('reports', `reason, note, ${DECISION_COLUMNS}`),
  suggestions: selectOwn(
    'suggestions',
    `name, category, address, lat, lng, phone, website, languages, facilities, note, place_id,
     ${DECISION_COLUMNS}`,
  ),
  favourites: selectWithPlace('favourites', 'created_at'),
  claims: selectWithPlace('claims', `role, proof_key, ${DECISION_COLUMNS}`),
  certificates: selectWithPlace(
    'certificates',
    `issuer, valid_until, image_key, ${DECISION_COLUMNS}`,
  ),
  ownedPlaces: 'SELECT id, name, address, city FROM places WHERE owner_id = $1',
  scans: selectOwn(
    'scans',
    'barcode, product_name, source, ingredients_text, items, notes, created_at',
  ),
  scanCounts: selectOwn('scan_counts', 'date, scan_count'),
  productSubmissions: selectOwn(
    'product_submissions',
    'barcode, ingredients_text, status, decided_at, created_at',
  ),
  recentRequests: selectOwn('idempotency_keys', 'operation, resource_id, created_at'),
  decisionsAboutMe: selectWithPlace(
    'moderation_decisions',
    'action, item_label, reason, created_at',
    'subject_user_id',
  ),
  // The reason is left out, because it is about another member.
  decisionsByMe: selectWithPlace('moderation_decisions', 'action, created_at', 'moderator_id'),
};

/** Returns everything that is stored about the user, as of one moment. */
export function exportAccountData({ database, clock }, userId) {
  return database.runTransaction(async (transaction) => {
    await transaction.queryRows('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const account = await transaction.queryRow(
      `SELECT ${USER_COLUMNS}, terms_accepted_at FROM users WHERE id = $1`,
      [userId],
    );
    const accountData = { exportedAt: clock.now(), account };
    for (const [name, sql] of Object.entries(SECTION_QUERIES)) {
      accountData[name] = await transaction.queryRows(sql, [userId]);
    }
    return accountData;
  });
}
