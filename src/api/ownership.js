import { api } from './client.js';
import { uploadMedia } from './media.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

function getPlacePath(placeId, resource) {
  return `/places/${encodeURIComponent(placeId)}/${resource}`;
}

/** @returns {Promise<Schemas['Ownership']>} */
export function fetchOwnership({ signal } = {}) {
  return api.get('/me/ownership', { signal });
}

/** @returns {Promise<Schemas['ClaimStatus']>} */
export function fetchClaimStatus(placeId, { signal } = {}) {
  return api.get(getPlacePath(placeId, 'claim-status'), { signal });
}

/**
 * Uploads the picked file `proof` and claims the place with it.
 *
 * @returns {Promise<Schemas['Claim']>}
 */
export async function submitClaim(placeId, { role, proof }, { idempotencyKey, onProgress }) {
  const { key } = await uploadMedia(proof, { purpose: 'proof', idempotencyKey, onProgress });
  return api.post(getPlacePath(placeId, 'claims'), { role, proofKey: key }, { idempotencyKey });
}

/** @returns {Promise<Schemas['Listing']>} */
export function fetchListing(placeId, { signal } = {}) {
  return api.get(getPlacePath(placeId, 'listing'), { signal });
}

/**
 * @param {'hours' | 'details' | 'menu' | 'offers' | 'announcements' | 'certificate'} section
 * @param {object} edit the section's fields and the `version` that they are based on. The picked
 *   file `image` of a certificate is uploaded first.
 */
export async function saveListingSection(placeId, section, { image, ...edit }, options) {
  const { idempotencyKey } = options;
  const upload = image && (await uploadMedia(image, { purpose: 'certificate', ...options }));
  const body = upload ? { ...edit, imageKey: upload.key } : edit;
  await api.put(getPlacePath(placeId, section), body, { idempotencyKey });
}

/** @returns {Promise<Schemas['Reply']>} */
export function createReply(reviewId, text, { idempotencyKey }) {
  return api.post(`/reviews/${reviewId}/reply`, { text }, { idempotencyKey });
}

/** @returns {Promise<Schemas['Reply']>} */
export function updateReply(reviewId, text) {
  return api.put(`/reviews/${reviewId}/reply`, { text });
}
