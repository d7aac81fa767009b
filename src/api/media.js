import { api, getAuthorizedSource } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('../platform/pickedFile.js').PickedFile} file
 * @param {object} [options]
 * @param {'photo' | 'proof' | 'certificate'} [options.purpose]
 * @param {(progress: number) => void} [options.onProgress] receives 0 to 1
 * @param {string} [options.idempotencyKey]
 * @returns {Promise<Schemas['Upload']>}
 */
export function uploadMedia(file, { purpose, onProgress, idempotencyKey } = {}) {
  return api.postFile('/media', file, { fields: { purpose }, onProgress, idempotencyKey });
}

/** Returns the `source` of a MediaImage for an upload. */
export function getMediaSource(key, { isThumbnail = false } = {}) {
  return getAuthorizedSource(`/media/${key}${isThumbnail ? '?size=thumbnail' : ''}`);
}
