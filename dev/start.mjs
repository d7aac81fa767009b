import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const API_PORT = process.env.PORT ?? '3000';
const POLL_INTERVAL_MILLISECONDS = 200;
const children = new Set();

function stopChildren() {
  for (const child of children) child.kill('SIGTERM');
}

/** Starts a Node process. When it ends the others are stopped, and its failure is passed on. */
function startChild(nodeArguments, options) {
  const child = spawn(process.execPath, nodeArguments, options);
  children.add(child);
  child.on('exit', (code) => {
    children.delete(child);
    process.exitCode ||= code ?? 0;
    stopChildren();
  });
}

/** Mailed links need an address that a phone on the same network can open. */
function findNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

/** Resolves to false when the API exits before it answers. */
async function waitForApi() {
  while (children.size > 0) {
    const response = await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MILLISECONDS);
  }
  return false;
}

if (!existsSync('server/node_modules')) {
  console.error('The server’s packages are missing: run "npm ci --prefix server" first.');
  process.exit(1);
}
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

startChild(['server/dev/main.js'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { PUBLIC_URL: `http://${findNetworkAddress()}:${API_PORT}`, ...process.env, PORT: API_PORT },
});
if (await waitForApi()) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  // Expo keeps the terminal, for its QR code and keyboard shortcuts.
  startChild([expoCli, 'start', 'dev', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
  });
}
