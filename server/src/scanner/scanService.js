import { createOnce, findIdempotentResourceId } from '../database/idempotency.js';
import { ConflictError, NotFoundError, UnprocessableError } from '../errors.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { addAiAssessments } from './aiAssessment.js';
import { classifyLabel, classifyReading, listProductItems } from './labelFindings.js';
import { toStoredFinding } from './scanFormat.js';
import {
  findProduct,
  getOwnScan,
  insertScan,
  saveSubmission,
  updateScanText,
} from './scanQueries.js';
import { consumeScanQuota, createQuotaError, getScanQuota } from './scanQuota.js';

/** Hourly limits on the requests that can end without using up a scan. */
export const HOURLY_LIMITS = { scanUnknownBarcode: 120, scanPhoto: 60, correctScan: 30 };

function createMissingProductError(barcode, product) {
  if (!product) return new NotFoundError('product_not_found', `No product has barcode ${barcode}`);
  return new NotFoundError('ingredients_missing', `Product ${barcode} has no ingredient list`, {
    productName: product.name,
  });
}

/** Each method takes the request's `language`, and the `signal` of its deadline. */
export function createScanService(dependencies) {
  const { database, clock, labelRecognizer } = dependencies;
  const limiters = Object.fromEntries(
    Object.entries(HOURLY_LIMITS).map(([name, limit]) => [
      name,
      createRateLimiter(database, { name, limit, durationSeconds: 3600 }),
    ]),
  );

  async function completeFindings({ items, notes }, product, options) {
    const assessedItems = await addAiAssessments(dependencies, items, options);
    const productItems = product ? listProductItems(product, assessedItems) : [];
    return {
      items: [...productItems, ...assessedItems].map(toStoredFinding),
      notes: notes.map(toStoredFinding),
    };
  }

  async function analyzeProduct(product, { userId, barcodes, language, signal }) {
    const isOcrText = product?.source === 'photo';
    const findings = product && classifyLabel(product.ingredientsText, { isOcrText });
    if (!findings?.items.length) {
      await limiters.scanUnknownBarcode.countRequest(userId);
      throw createMissingProductError(barcodes[0], product);
    }
    return {
      source: isOcrText ? 'community' : 'database',
      ingredientsText: product.ingredientsText,
      ...(await completeFindings(findings, product, { language, isOcrText, signal })),
    };
  }

  async function analyzePhoto(product, { userId, photo, language, signal }) {
    await limiters.scanPhoto.countRequest(userId);
    const reading = await labelRecognizer.recognizeLabel(photo, { signal });
    const findings = classifyReading(reading);
    if (!findings) {
      throw new UnprocessableError('label_unreadable', 'file shows no legible ingredient list');
    }
    return {
      source: 'photo',
      ingredientsText: reading.text,
      ...(await completeFindings(findings, product, { language, isOcrText: true, signal })),
    };
  }

  async function submitMissingIngredients(transaction, product, scan) {
    if (scan.barcode && !product?.ingredientsText) await saveSubmission(transaction, scan);
  }

  /** Scans `photo` if there is one, and otherwise the product of `barcodes`. Returns the scan's id. */
  async function createScan(request) {
    const { userId, barcodes, photo, idempotencyKey } = request;
    const now = clock.now();
    const attempt = { userId, operation: 'createScan', idempotencyKey };
    // In this order, a retry of the day's last scan finds its result and not the limit.
    const { remainingCount } = await getScanQuota(database, userId, now);
    const earlierScanId = await findIdempotentResourceId(database, attempt);
    if (earlierScanId) return earlierScanId;
    if (remainingCount === 0) throw createQuotaError(now);

    const product = await findProduct(database, barcodes);
    const scan = {
      userId,
      now,
      barcode: product?.barcode ?? barcodes[0] ?? null,
      productName: product?.name || null,
      ...(await (photo ? analyzePhoto(product, request) : analyzeProduct(product, request))),
    };
    return database.runTransaction((transaction) =>
      createOnce(transaction, attempt, async () => {
        await consumeScanQuota(transaction, userId, now);
        await submitMissingIngredients(transaction, product, scan);
        return insertScan(transaction, scan);
      }),
    );
  }

  async function correctScanText({ userId, scanId, ingredientsText, language, signal }) {
    const { source, barcode } = await getOwnScan(database, scanId, userId);
    if (source !== 'photo') {
      throw new ConflictError('scan_not_correctable', `Scan ${scanId} was not read from a photo`);
    }
    await limiters.correctScan.countRequest(userId);
    // The words that the member left alone are still OCR text.
    const options = { language, isOcrText: true, signal };
    const findings = classifyLabel(ingredientsText, options);
    if (findings.items.length === 0) {
      throw new UnprocessableError('no_ingredients', 'ingredientsText names no ingredient');
    }
    const product = barcode && (await findProduct(database, [barcode]));
    const scan = {
      userId,
      now: clock.now(),
      barcode,
      ingredientsText,
      ...(await completeFindings(findings, product, options)),
    };
    await database.runTransaction(async (transaction) => {
      await submitMissingIngredients(transaction, product, scan);
      await updateScanText(transaction, scanId, scan);
    });
  }

  return { createScan, correctScanText };
}
