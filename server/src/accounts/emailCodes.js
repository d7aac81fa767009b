import { randomInt } from 'node:crypto';
import {
  parseEmail,
  parseSignInCode,
  SIGN_IN_CODE_ALPHABET,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../domain/account.js';
import { UnauthorizedError, ValidationError } from '../errors.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { getClientNetwork } from './clientNetwork.js';
import { renderCodeMail } from './codeMail.js';
import { hashSecret } from './sessions.js';

const WINDOW_SECONDS = 15 * 60;
export const MAILS_PER_ADDRESS = 5;
// A mosque's Wi-Fi or a mobile carrier puts many people behind one address.
export const MAILS_PER_CLIENT = 60;
export const ATTEMPTS_PER_CLIENT = 120;

function generateCode() {
  return Array.from(
    { length: SIGN_IN_CODE_LENGTH },
    () => SIGN_IN_CODE_ALPHABET[randomInt(SIGN_IN_CODE_ALPHABET.length)],
  ).join('');
}

function requireEmail(text) {
  const email = parseEmail(text);
  if (email) return email;
  throw new ValidationError('invalid_email', 'email must be one e-mail address', {
    parameter: 'email',
  });
}

/** Returns `countAttempt(ipAddress)`, which limits attempts to present any credential. */
export function createAttemptCounter(database) {
  const limiter = createRateLimiter(database, {
    name: 'signInAttempts',
    limit: ATTEMPTS_PER_CLIENT,
    durationSeconds: WINDOW_SECONDS,
  });
  return (ipAddress) => limiter.countRequest(getClientNetwork(ipAddress));
}

/**
 * Returns `sendCode({ purpose, email, language, ipAddress })`. It never reads the users table, so
 * neither its result nor its duration reveals whether the address has an account.
 */
export function createCodeSender({ config, database, mailer, clock }) {
  const createLimiter = (name, limit) =>
    createRateLimiter(database, { name, limit, durationSeconds: WINDOW_SECONDS });
  const clientLimiter = createLimiter('mailsPerClient', MAILS_PER_CLIENT);
  const addressLimiter = createLimiter('mailsPerAddress', MAILS_PER_ADDRESS);

  return async function sendCode({ purpose, email: typedEmail, language, ipAddress }) {
    const email = requireEmail(typedEmail);
    await clientLimiter.countRequest(getClientNetwork(ipAddress));
    await addressLimiter.countRequest(email);

    const code = generateCode();
    const expiresAt = new Date(clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000);
    await database.queryRows(
      `INSERT INTO email_codes (code_hash, email, purpose, locale, expires_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [hashSecret(code), email, purpose, language, expiresAt],
    );

    const groupedCode = code.match(/.{4}/g).join('-');
    // Browsers never send the fragment, so the code stays out of proxy logs.
    const link = purpose === 'signIn' ? `${config.publicUrl}/sign-in#code=${groupedCode}` : null;
    await mailer.sendMail({
      to: email,
      ...renderCodeMail({ purpose, language, code: groupedCode, link }),
    });
  };
}

/**
 * Uses up `code` and returns its `{ email, locale }`, or throws a 401. With `email`, the code must
 * have been sent to that address. Of concurrent callers, only one deletes the row.
 */
export async function redeemCode(transaction, { purpose, code, email, now }) {
  const redeemedCode = await transaction.queryRow(
    `DELETE FROM email_codes
     WHERE code_hash = $1 AND purpose = $2 AND expires_at > $3 AND email = coalesce($4, email)
     RETURNING email, locale`,
    [
      hashSecret(parseSignInCode(code) ?? ''),
      purpose,
      now,
      email === undefined ? null : requireEmail(email),
    ],
  );
  if (!redeemedCode) throw new UnauthorizedError('invalid_code', 'code is wrong, used or expired');
  await deleteCodes(transaction, redeemedCode.email);
  return redeemedCode;
}

export async function deleteCodes(transaction, email) {
  // A locked code is being redeemed, and waiting for that request could deadlock.
  await transaction.queryRows(
    `DELETE FROM email_codes WHERE code_hash IN (
       SELECT code_hash FROM email_codes WHERE email = $1 FOR UPDATE SKIP LOCKED)`,
    [email],
  );
}
