import { createTestUser } from '../../support/fixtures/users.js';
import { addPlaceRow } from '../../support/fixtures/places.js';
import { insertRow } from '../../support/insertRow.js';

export function buildEmptyRequest() {
  return {};
}

/** Returns a sample that sends `request` to a new place with the fields `overrides`. */
export function definePlaceSample(request = {}, overrides = {}) {
  return async ({ createPlace }) => ({ id: (await createPlace(overrides)).id, ...request });
}

/** Returns the key of an upload without files, which is quick and enough to attach it. */
export async function addUploadRow({ server, user }, purpose) {
  const upload = { userId: user.id, purpose, contentType: 'image/jpeg' };
  return (await insertRow(server.database, 'media', upload)).key;
}

export async function addPhotoRow({ server, createPlace }, author, status = 'visible') {
  const key = await addUploadRow({ server, user: author }, 'photo');
  return addPlaceRow(server, await createPlace(), 'photos', { userId: author.id, key, status });
}

export async function addForeignPhotoRow(context, status) {
  return addPhotoRow(context, await createTestUser(context.server), status);
}
