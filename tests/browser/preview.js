import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { chromium } from 'playwright-core';
import serveHandler from 'serve-handler';

const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic', '--disable-background-networking'];

function findChromium() {
  const lookUp =
    'command -v chromium || command -v chromium-browser || command -v google-chrome || true';
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', lookUp], { encoding: 'utf8' }).trim();
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Exports the browser preview as a development build, in which React reports its warnings. */
export async function buildPreview(outputDirectory) {
  const expoArguments = [
    'export',
    '--platform',
    'web',
    '--dev',
    '--no-minify',
    '--output-dir',
    path.resolve(outputDirectory),
  ];
  await promisify(execFile)('npx', ['expo', ...expoArguments], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** Serves a build of buildPreview on loopback and starts Chromium. */
export async function startPreview(buildDirectory) {
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: buildDirectory }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  return {
    browser,
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      await browser.close();
      server.close();
    },
  };
}
