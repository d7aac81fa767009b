import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Starts a TCP proxy on loopback for `targetUrl`; `url` is that URL through the proxy. Its modes:
 * - forward: passes everything on.
 * - cut: closes every open and new connection.
 * - stall: accepts connections and keeps them open, but passes nothing on.
 * - dropResponses: passes a request on, and closes the connection when the response starts.
 */
export async function startFaultProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || DEFAULT_POSTGRES_PORT) };
  const sockets = new Set();
  let mode = 'forward';

  function relayData(source, destination, { isResponse }) {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (mode === 'dropResponses' && isResponse) source.destroy();
      else if (mode !== 'stall') destination.write(chunk);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'cut') return client.resetAndDestroy();
    const upstream = connect({ ...target, noDelay: true });
    relayData(client, upstream, { isResponse: false });
    relayData(upstream, client, { isResponse: true });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function setMode(newMode) {
    mode = newMode;
    if (mode === 'cut') for (const socket of sockets) socket.destroy();
  }

  function close() {
    setMode('cut');
    server.close();
  }

  return { url: url.href.replace(/\/$/, ''), setMode, close };
}
