import { createTransport } from 'nodemailer';
import { UnavailableError, UnprocessableError } from '../errors.js';

const STEP_TIMEOUT_MILLISECONDS = 4000;
// Bounds a server that answers every step slowly. The app waits 15 seconds.
const TOTAL_TIMEOUT_MILLISECONDS = 10_000;
const UNKNOWN_MAILBOX_CODES = [550, 551, 553];

/** `sendMail({ to, subject, text, html })` resolves once the SMTP server has accepted the mail. */
export function createMailer({ config, logger }) {
  const transport = createTransport({
    url: config.smtpUrl,
    dnsTimeout: STEP_TIMEOUT_MILLISECONDS,
    connectionTimeout: STEP_TIMEOUT_MILLISECONDS,
    greetingTimeout: STEP_TIMEOUT_MILLISECONDS,
    socketTimeout: STEP_TIMEOUT_MILLISECONDS,
  });

  function sendWithTimeout(mail) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(reject, TOTAL_TIMEOUT_MILLISECONDS, { code: 'ETIMEDOUT' });
      transport
        .sendMail({ from: config.mailFrom, ...mail })
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  async function sendMail(mail) {
    try {
      await sendWithTimeout(mail);
    } catch ({ code, command, responseCode }) {
      // The error's message is dropped, because it quotes the recipient.
      logger.warn({ code, command, responseCode }, 'Sending mail failed');
      if (command === 'RCPT TO' && UNKNOWN_MAILBOX_CODES.includes(responseCode)) {
        throw new UnprocessableError('mail_rejected', 'The SMTP server rejected the recipient');
      }
      throw new UnavailableError('mail_unavailable', `The SMTP server is unavailable: ${code}`);
    }
  }

  return { sendMail };
}
