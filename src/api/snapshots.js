import { roundCoordinates } from '../../domain/distance.js';
import { sendRequest } from './client.js';

/** @typedef {import('./schema').components['schemas']['Snapshot']} Snapshot */

// Up to 2 MB, downloaded in the background while nobody waits for it.
const SNAPSHOT_TIMEOUT_MILLISECONDS = 60_000;

/** @returns {Promise<(Snapshot & { etag: string }) | null>} null when `etag` is still current */
export async function fetchSnapshot(center, { etag, signal }) {
  const response = await sendRequest({
    url: '/snapshot',
    params: roundCoordinates(center),
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
    timeout: SNAPSHOT_TIMEOUT_MILLISECONDS,
    signal,
    isAnonymous: true,
  });
  return response.status === 304 ? null : { ...response.data, etag: response.headers.etag };
}
