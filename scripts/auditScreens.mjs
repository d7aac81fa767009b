import { parseArgs } from 'node:util';
import { auditScene } from '../tests/browser/auditScene.js';
import { listScenes } from '../tests/browser/listScenes.js';
import { buildPreview, startPreview } from '../tests/browser/preview.js';
import { startBackend } from '../tests/support/startBackend.js';

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    'skip-build': { type: 'boolean', default: false },
    'build-directory': { type: 'string', default: 'screenshots/preview' },
  },
});

if (!options['skip-build']) await buildPreview(options['build-directory']);
const scenes = (await listScenes()).filter((scene) => new RegExp(options.only).test(scene.name));
const [preview, backend] = await Promise.all([
  startPreview(options['build-directory']),
  startBackend(),
]);

let failureCount = 0;
for (const scene of scenes) {
  const problems = await auditScene(scene, { preview, backend }).catch((error) => [error.message]);
  for (const problem of problems) console.error(`${scene.name}: ${problem}`);
  if (problems.length > 0) failureCount += 1;
}
await Promise.all([preview.stop(), backend.stop()]);

console.log(`${scenes.length - failureCount} passed, ${failureCount} failed`);
process.exitCode = failureCount > 0 ? 1 : 0;
