import { createTestScan } from '../../support/fixtures/scanner.js';
import { buildEmptyRequest } from './builders.js';

const BARCODE = '2000000000015';

async function buildScanRequest({ server, user }) {
  return { id: (await createTestScan(server, user)).id };
}

/** Stores a product, or restores it if an earlier sample changed it. */
export async function saveSampleProduct({ database }, barcode, source) {
  await database.queryRows(
    `INSERT INTO products (barcode, name, ingredients_text, source)
     VALUES ($1, 'Sample fruit gums', 'Sugar, gelatin, citric acid.', $2)
     ON CONFLICT (barcode) DO UPDATE SET ingredients_text = excluded.ingredients_text`,
    [barcode, source],
  );
}

export const SCANNER_SAMPLES = {
  async createScan({ server }) {
    await saveSampleProduct(server, BARCODE, 'database');
    return { body: { barcode: BARCODE } };
  },
  listScans: buildEmptyRequest,
  deleteAllScans: buildEmptyRequest,
  getScan: buildScanRequest,
  async correctScanText({ server, user }) {
    const { id } = await createTestScan(server, user, { source: 'photo', barcode: null });
    return { id, body: { ingredientsText: 'Sugar, pectin, citric acid.' } };
  },
  deleteScan: buildScanRequest,
  getScanQuota: buildEmptyRequest,
};
