import { createEmitter } from './createEmitter.js';

export function createFakeLinks({ initialUrl = null } = {}) {
  const urls = createEmitter();
  return { getInitialUrl: async () => initialUrl, subscribe: urls.subscribe, openUrl: urls.emit };
}
