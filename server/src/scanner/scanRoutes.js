import { Router } from 'express';
import { listBarcodeCandidates } from '../../../domain/barcode.js';
import { requireActiveMember } from '../accounts/authorization.js';
import { createParameterError, ValidationError } from '../errors.js';
import { formatScan, formatScanSummary } from './scanFormat.js';
import { deleteAllScans, deleteScan, getOwnScan, listScans } from './scanQueries.js';
import { getScanQuota } from './scanQuota.js';
import { createScanService } from './scanService.js';

// OCR and the AI call share it, which leaves 3 s of the app's 15 s timeout for the network.
const DEADLINE_MILLISECONDS = 12_000;

function readBarcodes({ barcode }) {
  if (barcode === undefined) return [];
  const barcodes = listBarcodeCandidates(barcode);
  if (barcodes.length === 0) {
    throw new ValidationError(
      'invalid_barcode',
      'barcode must be an EAN-8, EAN-13, UPC-A or UPC-E with a correct check digit',
      { parameter: 'barcode' },
    );
  }
  return barcodes;
}

function readPhoto(request) {
  if (!request.is('multipart')) return null;
  // The validator also accepts a text field of this name.
  const file = request.files?.find(({ fieldname }) => fieldname === 'file');
  if (!file) throw createParameterError('file', 'must be a file part');
  return file.buffer;
}

function readScanContext(request) {
  const { id, locale } = requireActiveMember(request);
  return {
    userId: id,
    language: request.body.language ?? locale,
    signal: AbortSignal.timeout(DEADLINE_MILLISECONDS),
  };
}

export function createScanRouter(dependencies) {
  const { database, clock } = dependencies;
  const { createScan, correctScanText } = createScanService(dependencies);
  const router = Router();

  async function loadScan(scanId, { userId, language }) {
    return formatScan(await getOwnScan(database, scanId, userId), language);
  }

  router.post('/scans', async (request, response) => {
    const context = readScanContext(request);
    const scanId = await createScan({
      ...context,
      barcodes: readBarcodes(request.body),
      photo: readPhoto(request),
      idempotencyKey: request.get('Idempotency-Key'),
    });
    response.status(201).json(await loadScan(scanId, context));
  });

  router.get('/scans', async ({ user, query }, response) => {
    const { items, nextCursor } = await listScans(database, user.id, query.cursor);
    response.json({ items: items.map(formatScanSummary), nextCursor });
  });

  router.delete('/scans', async ({ user }, response) => {
    await deleteAllScans(database, user.id);
    response.status(204).end();
  });

  router.get('/scans/:id', async ({ user, params, query }, response) => {
    const language = query.language ?? user.locale;
    response.json(await loadScan(params.id, { userId: user.id, language }));
  });

  router.patch('/scans/:id', async (request, response) => {
    const context = readScanContext(request);
    const scanId = request.params.id;
    await correctScanText({ ...context, scanId, ingredientsText: request.body.ingredientsText });
    response.json(await loadScan(scanId, context));
  });

  router.delete('/scans/:id', async ({ user, params }, response) => {
    await deleteScan(database, params.id, user.id);
    response.status(204).end();
  });

  router.get('/scan-quota', async ({ user }, response) => {
    response.json(await getScanQuota(database, user.id, clock.now()));
  });

  return router;
}
