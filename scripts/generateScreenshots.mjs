import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { listScenes } from '../tests/browser/listScenes.js';
import { openScene, VIEWPORTS } from '../tests/browser/openScene.js';
import { buildPreview, startPreview } from '../tests/browser/preview.js';
import { startBackend } from '../tests/support/startBackend.js';

const SHEET = { columnCount: 6, rowCount: 2, gap: 16, background: '#8c99a6' };

const ALL_VARIANTS = ['large', 'small'].flatMap((size) =>
  ['light', 'dark'].flatMap((themeMode) =>
    ['en', 'de', 'ar'].map((language) => ({ language, themeMode, size })),
  ),
);
const QUICK_VARIANTS = [
  { language: 'en', themeMode: 'light', size: 'large' },
  { language: 'ar', themeMode: 'dark', size: 'large' },
  { language: 'de', themeMode: 'light', size: 'small' },
];

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    quick: { type: 'boolean', default: false },
    'skip-build': { type: 'boolean', default: false },
    output: { type: 'string', default: 'screenshots' },
  },
});

async function captureScene(scene, environment) {
  const { page, problems, showVariant } = await openScene(scene, environment);
  const imagePaths = [];
  for (const variant of options.quick ? QUICK_VARIANTS : ALL_VARIANTS) {
    await showVariant(variant);
    const imagePath = path.join(
      options.output,
      `${[scene.name, ...Object.values(variant)].join('.')}.png`,
    );
    await page.screenshot({ path: imagePath });
    imagePaths.push(imagePath);
  }
  await page.close();
  for (const problem of new Set(problems)) console.warn(`${scene.name}: ${problem}`);
  return imagePaths;
}

async function writeContactSheet(imagePaths, sheetPath) {
  const cellWidth = VIEWPORTS.large.width + SHEET.gap;
  const cellHeight = VIEWPORTS.large.height + SHEET.gap;
  const width = SHEET.columnCount * cellWidth + SHEET.gap;
  const height = Math.ceil(imagePaths.length / SHEET.columnCount) * cellHeight + SHEET.gap;
  const layers = imagePaths.map((input, index) => ({
    input,
    left: SHEET.gap + (index % SHEET.columnCount) * cellWidth,
    top: SHEET.gap + Math.floor(index / SHEET.columnCount) * cellHeight,
  }));
  await sharp({ create: { width, height, channels: 3, background: SHEET.background } })
    .composite(layers)
    .toFile(sheetPath);
  const sceneNames = new Set(imagePaths.map((imagePath) => path.basename(imagePath).split('.')[0]));
  console.log(`${sheetPath}: ${[...sceneNames].join(', ')}`);
}

const buildDirectory = path.join(options.output, 'preview');
await mkdir(path.join(options.output, 'sheets'), { recursive: true });
if (!options['skip-build']) await buildPreview(buildDirectory);

const scenes = (await listScenes()).filter((scene) => new RegExp(options.only).test(scene.name));
const [preview, backend] = await Promise.all([startPreview(buildDirectory), startBackend()]);
const imagePaths = [];
for (const scene of scenes) {
  try {
    imagePaths.push(...(await captureScene(scene, { preview, backend })));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
await Promise.all([preview.stop(), backend.stop()]);

const imagesPerSheet = SHEET.columnCount * SHEET.rowCount;
for (let index = 0; index < imagePaths.length; index += imagesPerSheet) {
  const sheetPath = path.join(options.output, 'sheets', `${index / imagesPerSheet + 1}.png`);
  await writeContactSheet(imagePaths.slice(index, index + imagesPerSheet), sheetPath);
}
