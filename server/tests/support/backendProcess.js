import { readdir } from 'node:fs/promises';
import { startTestServer } from './testServer.js';

// The app's tests fork this file to get a real server, and call the fixtures over IPC.

const fixturesUrl = new URL('./fixtures/', import.meta.url);
const fixtures = {};
for (const fileName of await readdir(fixturesUrl)) {
  Object.assign(fixtures, await import(new URL(fileName, fixturesUrl)));
}

const server = await startTestServer();

process.on('message', async ({ callId, name, parameters }) => {
  try {
    process.send({ callId, result: await fixtures[name](server, ...parameters) });
  } catch (error) {
    process.send({ callId, errorMessage: `${name}: ${error.stack}` });
  }
});
process.on('disconnect', () => server.close());
process.send({ url: server.url, fixtureNames: Object.keys(fixtures) });
