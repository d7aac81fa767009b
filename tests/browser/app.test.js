import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, it } from 'node:test';
import { startBackend } from '../support/startBackend.js';
import { auditScene } from './auditScene.js';
import { listScenes } from './listScenes.js';
import { openScene, setApiState } from './openScene.js';
import { buildPreview, startPreview } from './preview.js';
import { createSampleDirectory } from './sampleDirectory.js';

// `npm run audit:screens` checks every scene, which takes too long for each test run.
const AUDITED_SCENES = [
  'directory-welcome',
  'directory-home',
  'directory-search',
  'directory-map',
  'directory-mosque',
  'directory-restaurant',
];

const environment = {};
let buildDirectory;

before(async () => {
  buildDirectory = await mkdtemp(path.join(tmpdir(), 'mahalla-preview-'));
  await buildPreview(buildDirectory);
  environment.preview = await startPreview(buildDirectory);
  environment.backend = await startBackend();
});

after(async () => {
  await environment.preview?.stop();
  await environment.backend?.stop();
  await rm(buildDirectory, { recursive: true });
});

function openApp(options) {
  async function prepare(backend) {
    await createSampleDirectory(backend);
    return options;
  }
  return openScene({ name: 'browser test', prepare }, environment);
}

it('goes from a fresh install through a misspelt search to a place', async () => {
  const { page, problems } = await openApp({ city: null });

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByLabel('Name, street or kind of place').fill('anadulu');
  await page.getByRole('button', { name: /Sofra Anadolu/ }).click();

  await page.getByText('Certified halal').waitFor();
  assert.deepEqual(problems, []);
});

it('puts the first tab on the right in Arabic, without a reload', async () => {
  const { page, showVariant } = await openApp();

  await showVariant({ language: 'ar', themeMode: 'light', size: 'large' });

  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();
  assert.ok(firstTab.x > lastTab.x);
});

it('shows the saved city after a reload with the server unreachable', async () => {
  const { page } = await openApp();
  await page.waitForFunction(() => localStorage.getItem('saved-city')?.includes('Sofra'));

  await setApiState(page, environment.backend, 'offline');
  await page.reload();

  await page.getByText('Offline – saved city').waitFor();
  assert.ok(await page.getByText('Moskee An-Nour').isVisible());
});

for (const sceneName of AUDITED_SCENES) {
  it(`${sceneName} has no warning, serious axe violation or overflow`, async () => {
    const scene = (await listScenes()).find(({ name }) => name === sceneName);
    assert.deepEqual(await auditScene(scene, environment), []);
  });
}
