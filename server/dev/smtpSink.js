import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that passes each parsed mail to `onMail` and delivers none. */
export async function startSmtpSink(onMail) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  // A client that is killed mid-session resets the connection, which is harmless here.
  smtpServer.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));
  smtpServer.listen(0, '127.0.0.1');
  await once(smtpServer.server, 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
