import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, expect, it } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer.js';

const EMAIL = 'member@mahalla.example';

let handleConnection;
const smtpServer = createServer((socket) => handleConnection(socket));
const server = setUpTestServer(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return { environment: { SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}` } };
});
afterAll(() => {
  smtpServer.close();
});

async function requestLink() {
  const response = await server.createClient().post('/auth/email-links').send({ email: EMAIL });
  return [response.status, response.body.error.code];
}

it('returns 503 when the SMTP server drops the connection', async () => {
  handleConnection = (socket) => socket.destroy();
  expect(await requestLink()).toEqual([503, 'mail_unavailable']);
});

it('returns 503 when the SMTP server hangs, and serves other requests meanwhile', async () => {
  handleConnection = (socket) => socket.resume();
  const pendingResult = requestLink();
  await once(smtpServer, 'connection');
  await server.createClient().get('/health').expect(200);
  expect(await pendingResult).toEqual([503, 'mail_unavailable']);
}, 20_000);

it('returns 422 for an unknown mailbox, without logging the reply that quotes it', async () => {
  handleConnection = (socket) => {
    socket.write('220 ready\r\n');
    socket.on('data', (command) =>
      socket.write(String(command).startsWith('RCPT') ? `550 ${EMAIL} unknown\r\n` : '250 ok\r\n'),
    );
  };
  expect(await requestLink()).toEqual([422, 'mail_rejected']);
  expect(server.logLines.join()).not.toContain(EMAIL);
});
