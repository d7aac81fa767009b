import { readdir } from 'node:fs/promises';

/**
 * One screen in one state. The screenshot script and the browser tests run the same scenes.
 *
 * @typedef {object} Scene
 * @property {string} name
 * @property {(backend: object) => Promise<object>} [prepare] creates data and returns `route`,
 *   `params` and the options of createDeviceOptions
 * @property {(context: { page: object, backend: object }) => Promise<void>} [act] runs in English
 * @property {('loading' | 'error' | 'offline')[]} [apiStates] adds a scene for each, in which the
 *   API hangs, fails or is unreachable and `act` does not run
 */

/** @returns {Promise<Scene[]>} */
export async function listScenes() {
  const directoryUrl = new URL('./scenes/', import.meta.url);
  const scenes = [];
  for (const fileName of await readdir(directoryUrl)) {
    const { SCENES } = await import(new URL(fileName, directoryUrl));
    for (const scene of SCENES) {
      const name = `${fileName.replace('.js', '')}-${scene.name}`;
      scenes.push({ ...scene, name });
      for (const apiState of scene.apiStates ?? []) {
        scenes.push({ prepare: scene.prepare, name: `${name}-${apiState}`, apiState });
      }
    }
  }
  return scenes;
}
