import { setTimeout as sleep } from 'node:timers/promises';
import { createDeviceOptions } from '../support/deviceOptions.js';

export const VIEWPORTS = {
  large: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tall: { width: 320, height: 2000 },
};

const IDLE_MILLISECONDS = 150;
const IDLE_TIMEOUT_MILLISECONDS = 5000;
// Notices about what react-native-web lacks, which do not apply to a phone.
const PREVIEW_ONLY_MESSAGES =
  /useNativeDriver|pointerEvents is deprecated|Failed to load resource|Invalid style property of "direction"/;

const API_STATE_HANDLERS = {
  loading: () => {},
  offline: (route) => route.abort(),
  error: (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code: 'internal_error', message: 'Internal server error' } },
    }),
};

/** Makes the API hang, fail or be unreachable for `page` from now on. */
export async function setApiState(page, backend, apiState) {
  await page.route(`${backend.url}/**`, API_STATE_HANDLERS[apiState]);
  if (apiState === 'offline') {
    await page.evaluate(() => globalThis.preview?.services.network.setConnected(false));
  }
}

function trackRequests(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  return pendingRequests;
}

/** Opens a scene in a new page. `problems` collects its console warnings and errors. */
export async function openScene(scene, { preview, backend }) {
  await backend.resetServer();
  const { route, params, ...options } = (await scene.prepare?.(backend)) ?? {};
  if (options.time) await backend.setServerTime(options.time);
  if (scene.apiState === 'offline') options.network = { isConnected: false };

  const page = await preview.browser.newPage({
    viewport: VIEWPORTS.large,
    reducedMotion: 'reduce',
    hasTouch: true,
  });
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !PREVIEW_ONLY_MESSAGES.test(message.text())) problems.push(message.text());
  });
  const pendingRequests = trackRequests(page);

  async function waitUntilIdle() {
    const deadline = Date.now() + (scene.apiState === 'loading' ? 0 : IDLE_TIMEOUT_MILLISECONDS);
    do {
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await sleep(IDLE_MILLISECONDS);
    } while (pendingRequests.size > 0 && Date.now() < deadline);
    // Requests that a scene holds back on purpose must not delay the next variant too.
    pendingRequests.clear();
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  /** Switches language, theme and size in place, which the app does without a restart. */
  async function showVariant({ language, themeMode, size }) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.evaluate((settings) => globalThis.preview.updateSettings(settings), {
      language,
      themeMode,
    });
    await waitUntilIdle();
  }

  try {
    // A development build looks for the bundler's reload sockets.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await page.addInitScript(
      (previewOptions) => {
        globalThis.previewOptions = previewOptions;
        const entries = Object.entries({
          ...previewOptions.storage,
          ...previewOptions.secureStorage,
        });
        if (localStorage.length === 0)
          entries.forEach(([key, value]) => localStorage.setItem(key, value));
      },
      createDeviceOptions({ apiUrl: backend.url, ...options }),
    );
    if (scene.apiState) await setApiState(page, backend, scene.apiState);
    await page.goto(preview.url);
    await page.waitForFunction(() => globalThis.preview?.navigationRef.isReady());
    if (route) {
      await page.evaluate(
        (target) => globalThis.preview.navigationRef.navigate(...target),
        [route, params],
      );
    }
    await waitUntilIdle();
    await scene.act?.({ page, backend });
  } catch (error) {
    await page.close();
    throw new Error([`Scene ${scene.name}: ${error.message}`, ...problems].join('\n'));
  }
  return { page, problems, showVariant };
}
