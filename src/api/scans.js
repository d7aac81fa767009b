import { api } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

// The server stops after 12 s, and a retry finds a result whose response was lost.
const PHOTO_TIMEOUT_MILLISECONDS = 15_000;

/** @returns {Promise<Schemas['Scan']>} */
export function scanBarcode(barcode, { language, idempotencyKey }) {
  return api.post('/scans', { barcode, language }, { idempotencyKey });
}

/**
 * @param {import('../platform/pickedFile.js').PickedFile} file
 * @returns {Promise<Schemas['Scan']>}
 */
export function scanPhoto(file, { barcode, language, idempotencyKey }) {
  return api.postFile('/scans', file, {
    fields: { barcode, language },
    idempotencyKey,
    timeout: PHOTO_TIMEOUT_MILLISECONDS,
  });
}

/** @returns {Promise<Schemas['Scan']>} */
export function correctScanText(scanId, { ingredientsText, language }) {
  return api.patch(`/scans/${scanId}`, { ingredientsText, language });
}

/** @returns {Promise<Schemas['Scan']>} */
export function fetchScan(scanId, { language, signal }) {
  return api.get(`/scans/${scanId}`, { params: { language }, signal });
}

/** @returns {Promise<Schemas['ScanPage']>} */
export function fetchScans({ cursor, signal }) {
  return api.get('/scans', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['ScanQuota']>} */
export function fetchScanQuota({ signal }) {
  return api.get('/scan-quota', { signal });
}

export function deleteScan(scanId) {
  return api.delete(`/scans/${scanId}`);
}

export function deleteAllScans() {
  return api.delete('/scans');
}
