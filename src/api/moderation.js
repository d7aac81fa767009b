import { api } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

const ACTIONS_BY_PATH = {
  'claims/{id}/decisions': ['approve_claim', 'reject_claim'],
  'reports/{id}/decisions': ['uphold_report', 'dismiss_report'],
  'photos/{id}/decisions': ['approve_photo', 'reject_photo', 'hide_photo', 'restore_photo'],
  'reviews/{id}/decisions': ['hide_review', 'restore_review'],
  'replies/{id}/decisions': ['remove_reply'],
  'flags/{id}/decisions': ['uphold_flag', 'dismiss_flag'],
  'certificates/{id}/decisions': ['verify_certificate', 'reject_certificate', 'revoke_certificate'],
  'suggestions/{id}/decisions': ['approve_suggestion', 'reject_suggestion'],
  'product-submissions/{id}/decisions': ['approve_product', 'reject_product'],
  'products/{id}/decisions': ['withdraw_product'],
  'places/{id}/decisions': ['close_place', 'hide_place', 'reopen_place', 'revoke_ownership'],
  'places/{id}/corrections': ['edit_place'],
  'places/{id}/merges': ['merge_place'],
  'members/{id}/decisions': ['suspend_member', 'lift_suspension'],
};

/** Sends `{ action, reason }` and the action's further fields for the item `id`. */
export async function submitDecision({ id, ...decision }, { idempotencyKey }) {
  const [path] = Object.entries(ACTIONS_BY_PATH).find(([, actions]) =>
    actions.includes(decision.action),
  );
  await api.post(`/moderation/${path.replace('{id}', id)}`, decision, { idempotencyKey });
}

/** @returns {Promise<Schemas['QueueCounts']>} */
export function fetchQueueCounts({ signal } = {}) {
  return api.get('/moderation/counts', { signal });
}

/** @param {keyof Schemas['QueueCounts']['counts']} queue */
export function fetchQueue(queue, { cursor, signal } = {}) {
  const pathSegment = queue === 'products' ? 'product-submissions' : queue;
  return api.get(`/moderation/${pathSegment}`, { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['SuggestionWithDuplicates']>} */
export function fetchPendingSuggestion(suggestionId, { signal } = {}) {
  return api.get(`/moderation/suggestions/${suggestionId}`, { signal });
}

/** @returns {Promise<Schemas['DecisionPage']>} */
export function fetchDecisions({ placeId, cursor, signal } = {}) {
  return api.get('/moderation/decisions', { params: { placeId, cursor }, signal });
}

/** @returns {Promise<Schemas['SuspensionPage']>} */
export function fetchSuspensions({ cursor, signal } = {}) {
  return api.get('/moderation/suspensions', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['UnlistedPlacePage']>} */
export function fetchUnlistedPlaces({ q, cursor, signal } = {}) {
  return api.get('/moderation/unlisted-places', { params: { q: q || undefined, cursor }, signal });
}

/** @returns {Promise<Schemas['ModeratedPlace']>} */
export function fetchModeratedPlace(placeId, { signal } = {}) {
  return api.get(`/moderation/places/${placeId}`, { signal });
}

/**
 * @param {'reviews' | 'photos'} kind
 * @returns {Promise<Schemas['ModeratedReviewPage'] | Schemas['ModeratedPhotoPage']>}
 */
export function fetchPlaceContent(placeId, kind, { status, cursor, signal } = {}) {
  return api.get(`/moderation/places/${placeId}/${kind}`, { params: { status, cursor }, signal });
}
