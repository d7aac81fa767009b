import { Router } from 'express';
import { requireActiveMember } from '../accounts/authorization.js';
import { findIdempotentResourceId } from '../database/idempotency.js';
import { createParameterError } from '../errors.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { encodeImage } from './encodeImage.js';
import { createImageQueue } from './imageQueue.js';
import { getReadableMedia } from './mediaAccess.js';
import { saveMedia } from './mediaUploads.js';

const PDF_CONTENT_TYPE = 'application/pdf';
const PDF_SIGNATURE = '%PDF-';
// Short, so that a photo that is hidden later leaves the caches soon.
const PUBLIC_PHOTO_CACHE_CONTROL = 'private, max-age=3600';

function hasPdfSignature(buffer) {
  return buffer.toString('latin1', 0, PDF_SIGNATURE.length) === PDF_SIGNATURE;
}

export function createMediaRouter(dependencies) {
  const { database, mediaStorage } = dependencies;
  const router = Router();
  const enqueueImageTask = createImageQueue();
  const uploadLimiter = createRateLimiter(database, {
    name: 'uploadMedia',
    limit: 60,
    durationSeconds: 3600,
  });

  async function encodeUpload(buffer, purpose) {
    if (purpose === 'proof' && hasPdfSignature(buffer)) {
      return { contentType: PDF_CONTENT_TYPE, buffersBySize: { full: buffer } };
    }
    const buffersBySize = await enqueueImageTask(() => encodeImage(buffer));
    return { contentType: 'image/jpeg', buffersBySize };
  }

  router.post('/media', async (request, response) => {
    const userId = requireActiveMember(request).id;
    const { purpose } = request.body;
    const idempotencyKey = request.get('Idempotency-Key');
    // The validator also accepts a text field of this name.
    const file = request.files?.find(({ fieldname }) => fieldname === 'file');
    if (!file) throw createParameterError('file', 'must be a file part');

    const operation = 'uploadMedia';
    let key = await findIdempotentResourceId(database, { userId, operation, idempotencyKey });
    if (!key) {
      await uploadLimiter.countRequest(userId);
      const encoded = await encodeUpload(file.buffer, purpose);
      key = await saveMedia(dependencies, { userId, purpose, idempotencyKey, ...encoded });
    }
    response.status(201).json({ key });
  });

  router.get('/media/:id', async ({ params, query, user }, response) => {
    const { contentType, isPublic } = await getReadableMedia(database, params.id, user);
    const isPdf = contentType === PDF_CONTENT_TYPE;
    const buffer = await mediaStorage.readFile(params.id, isPdf ? 'full' : (query.size ?? 'full'));
    // A PDF is stored as it was received and can hold scripts, so a browser must not open it here.
    if (isPdf) response.attachment('proof.pdf');
    if (isPublic) response.set('Cache-Control', PUBLIC_PHOTO_CACHE_CONTROL);
    response.type(contentType).send(buffer);
  });

  return router;
}
