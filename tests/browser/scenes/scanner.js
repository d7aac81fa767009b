import { setApiState } from '../openScene.js';

const BARCODE = '2000000000015';
const SCANNER_TAB = { route: 'Tabs', params: { screen: 'Scanner' } };
const GUMS_TEXT =
  'Glucosestroop, suiker, gelatine, dextrose, appelsap, citroenzuur, aroma, karmijn (E120), zonnebloemolie.';
const LABEL_TEXT =
  'SAMPLE FRUIT GUMS\n\nIngredients: glucose syrup,\nsugar, gelatin, dextrose,\ncitric acid, flavouring.\n\nKeep cool and dry.\nNet weight 200 g';
const PHOTO_SCAN = {
  source: 'photo',
  barcode: null,
  productName: null,
  ingredientsText: 'Ingredients: potatoes, sunflower oil,\nsalt, flavouring, paprlka powdr.',
};
const OK_SCAN = { productName: 'Sample hummus', ingredientsText: 'Chickpeas, water, sesame, salt' };
const LONG_SCAN = {
  productName:
    'Sample crisps with a remarkably long name, extra crunchy, family pack of twelve bags',
  ingredientsText: 'Kartoffeln, Sonnenblumenöl. Kann Spuren von Schweinefleisch enthalten.',
  extraItems: [
    {
      ingredient: 'Cupuaçu',
      verdict: 'ok',
      reasonCode: 'plant',
      concernGroups: [],
      isAiAssessed: true,
    },
  ],
};

function prepareScanner(options, addData) {
  return async (backend) => {
    const user = await backend.createTestUser();
    await addData?.(backend, user);
    return { user, ...SCANNER_TAB, ...options };
  };
}

function prepareScan(overrides, route = 'ScanResult') {
  return async (backend) => {
    const user = await backend.createTestUser();
    const { id } = await backend.createTestScan(user, overrides);
    return { user, route, params: { scanId: id } };
  };
}

function preparePhoto(text) {
  return async (backend) => {
    await backend.warmUpLabelRecognizer();
    const photo = await backend.createTestLabelPhoto(text, { background: '#f6e7c8' });
    return prepareScanner({ imagePicker: { files: [photo] } })(backend);
  };
}

const prepareHistory = prepareScanner(
  { route: 'ScanHistory', params: {} },
  async (backend, user) => {
    const scans = [LONG_SCAN, OK_SCAN, PHOTO_SCAN, { ingredientsText: GUMS_TEXT }];
    for (const [index, scan] of scans.entries()) {
      await backend.createTestScan(user, { ...scan, now: `2027-01-1${index}T10:00:00Z` });
    }
  },
);

function showBarcode({ page }) {
  return page.evaluate((digits) => globalThis.preview.services.camera.showBarcode(digits), BARCODE);
}

function showBarcodeWhile(apiState) {
  return async ({ page, backend }) => {
    await setApiState(page, backend, apiState);
    await showBarcode({ page });
  };
}

function openPhotoMode({ page }) {
  return page.getByRole('radio', { name: 'Photo' }).click();
}

async function openCrop({ page }) {
  await openPhotoMode({ page });
  await page.getByText('Photograph the ingredients').click();
  await page.getByText('Check ingredients').waitFor();
}

async function dragHandle(page, corner, [dx, dy]) {
  const handle = page.getByTestId(`crop-handle-${corner}`);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 4 });
  await page.mouse.up();
}

export const SCENES = [
  { name: 'signed-out', prepare: async () => SCANNER_TAB },
  { name: 'camera', prepare: prepareScanner() },
  { name: 'camera-permission', prepare: prepareScanner({ camera: { status: 'undetermined' } }) },
  { name: 'camera-denied', prepare: prepareScanner({ camera: { status: 'denied' } }) },
  { name: 'camera-failed', prepare: prepareScanner({ camera: { isBroken: true } }) },
  { name: 'checking', prepare: prepareScanner(), act: showBarcodeWhile('loading') },
  { name: 'offline', prepare: prepareScanner(), act: showBarcodeWhile('offline') },
  {
    name: 'typed-barcode',
    prepare: prepareScanner(),
    async act({ page }) {
      await page.getByText('Type the barcode').click();
      await page.getByLabel('Barcode number').fill('2000000000016');
      await page.getByText('Check product').click();
    },
  },
  { name: 'unknown-barcode', prepare: prepareScanner(), act: showBarcode },
  {
    name: 'limit',
    prepare: prepareScanner({}, (backend, user) => backend.setRemainingScanCount(user, 0)),
  },
  { name: 'photo-mode', prepare: prepareScanner(), act: openPhotoMode },
  {
    name: 'crop',
    prepare: preparePhoto(LABEL_TEXT),
    async act({ page }) {
      await openCrop({ page });
      await dragHandle(page, 'minX-minY', [14, 68]);
      await dragHandle(page, 'maxX-maxY', [-8, -92]);
    },
  },
  {
    name: 'crop-unreadable',
    prepare: preparePhoto('Fresh\ntomatoes'),
    async act({ page }) {
      await openCrop({ page });
      await page.getByText('Check ingredients').click();
      await page.getByText(/We couldn’t read/).waitFor();
    },
  },
  {
    name: 'result',
    prepare: prepareScan({ ingredientsText: GUMS_TEXT }),
    apiStates: ['loading', 'error'],
  },
  { name: 'result-ok', prepare: prepareScan(OK_SCAN) },
  { name: 'result-traces', prepare: prepareScan(LONG_SCAN) },
  { name: 'result-photo', prepare: prepareScan(PHOTO_SCAN) },
  { name: 'correction', prepare: prepareScan(PHOTO_SCAN, 'ScanCorrection') },
  { name: 'history', prepare: prepareHistory, apiStates: ['loading', 'offline'] },
  { name: 'history-empty', prepare: prepareScanner({ route: 'ScanHistory', params: {} }) },
  {
    name: 'history-delete',
    prepare: prepareHistory,
    act: ({ page }) => page.getByLabel('Delete all scans').click(),
  },
];
