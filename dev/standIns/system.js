import { createEmitter } from './createEmitter.js';

function createUuid() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

export function createFakeSystem({ languages = ['en'], timeZone = 'Europe/Amsterdam' } = {}) {
  const foreground = createEmitter();
  const system = {
    openedUrls: [],
    sharedTexts: [],
    settingsOpenCount: 0,
    enterForeground: foreground.emit,

    createUuid,
    getLanguages: () => languages,
    getTimeZone: () => timeZone,
    hideSplashScreen: () => {},
    subscribeToForeground: foreground.subscribe,
    shareText: async (message) => system.sharedTexts.push(message),
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    async openUrl(url) {
      system.openedUrls.push(url);
      return true;
    },
  };
  return system;
}
