import { randomUUID } from 'node:crypto';
import { createTestImage } from '../support/fixtures/media.js';

export const REVIEW = { rating: 4, text: 'Friendly staff and a clean prayer room.' };
const IMAGE = Buffer.from((await createTestImage()).base64, 'base64');

export function postReview(client, place, { idempotencyKey = randomUUID(), ...fields } = {}) {
  return client
    .post(`/places/${place.id}/reviews`)
    .set('Idempotency-Key', idempotencyKey)
    .send({ ...REVIEW, ...fields });
}

export function uploadImage(client, image = IMAGE) {
  return client.post('/media').attach('file', image, 'photo.jpg');
}

/** Returns the status, and for a failure also the error code, as in '503 service_unavailable'. */
export function describeOutcome({ ok, status, body }) {
  return ok ? String(status) : `${status} ${body.error?.code}`;
}
