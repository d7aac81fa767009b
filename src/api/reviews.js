import { api } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ReviewPage']>} */
export function fetchPlaceReviews(placeId, { unanswered, cursor, signal } = {}) {
  const params = { unanswered: unanswered || undefined, cursor };
  return api.get(`/places/${placeId}/reviews`, { params, signal });
}

/** @returns {Promise<Schemas['OwnReviewPage']>} */
export function fetchOwnReviews({ placeId, cursor, signal } = {}) {
  return api.get('/me/reviews', { params: { placeId, cursor }, signal });
}

/**
 * @param {Schemas['ReviewInput']} input
 * @returns {Promise<Schemas['Review']>}
 */
export function createReview(placeId, input, { idempotencyKey }) {
  return api.post(`/places/${placeId}/reviews`, input, { idempotencyKey });
}

/**
 * @param {Schemas['ReviewInput']} input
 * @returns {Promise<Schemas['Review']>}
 */
export function updateReview(reviewId, input) {
  return api.put(`/reviews/${reviewId}`, input);
}

export function deleteReview(reviewId) {
  return api.delete(`/reviews/${reviewId}`);
}

/** @returns {Promise<Schemas['PhotoPage']>} */
export function fetchPlacePhotos(placeId, { cursor, signal } = {}) {
  return api.get(`/places/${placeId}/photos`, { params: { cursor }, signal });
}

export function addPlacePhotos(placeId, photoKeys) {
  return api.post(`/places/${placeId}/photos`, { photoKeys });
}

export function deletePhoto(photoId) {
  return api.delete(`/photos/${photoId}`);
}

/** @param {Schemas['BlockInput'] & Schemas['FlagInput']} flag */
export function flagContent({ reviewId, photoId, reason }) {
  const contentPath = reviewId ? `/reviews/${reviewId}` : `/photos/${photoId}`;
  return api.post(`${contentPath}/flags`, { reason });
}

/** @param {Schemas['BlockInput']} content */
export function blockAuthor(content) {
  return api.post('/me/blocks', content);
}

/** @returns {Promise<Schemas['BlockPage']>} */
export function fetchBlocks({ cursor, signal } = {}) {
  return api.get('/me/blocks', { params: { cursor }, signal });
}

export function deleteBlock(blockId) {
  return api.delete(`/me/blocks/${blockId}`);
}
