import { createPrivateKey } from 'node:crypto';
import { isIP } from 'node:net';
import { makeValidator } from 'envalid';
import parseAddresses from 'nodemailer/lib/addressparser';
import { parseEmail } from '../../domain/account.js';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];
const ADDRESS_BITS_BY_IP_VERSION = { 4: 32, 6: 128 };

function createUrlValidator(protocols) {
  return makeValidator((value) => {
    // The message leaves the value out, since it can hold a password.
    if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol.slice(0, -1))) {
      throw new Error(`must be a URL that starts with ${protocols.join(':// or ')}://`);
    }
    return value.replace(/\/$/, '');
  });
}

export const httpUrl = createUrlValidator(['https', 'http']);
export const smtpUrl = createUrlValidator(['smtp', 'smtps']);
export const postgresUrl = createUrlValidator(['postgres', 'postgresql']);

export function createIntegerValidator(minimum, maximum) {
  return makeValidator((value) => {
    if (/^\d+$/.test(value) && value >= minimum && value <= maximum) return Number(value);
    throw new Error(`must be an integer from ${minimum} to ${maximum}, received ${value}`);
  });
}

export const emailAddress = makeValidator((value) => {
  if (parseEmail(value)) return value;
  throw new Error(`must be an e-mail address, received ${value}`);
});

export const mailbox = makeValidator((value) => {
  if (parseEmail(parseAddresses(value)[0]?.address ?? '')) return value;
  throw new Error(`must be an e-mail address or "Name <address>", received ${value}`);
});

function isProxyRange(entry) {
  const [, address, prefixLength = 1] = entry.match(/^(.*?)(?:\/(\d+))?$/s);
  const addressBits = ADDRESS_BITS_BY_IP_VERSION[isIP(address)];
  return PROXY_RANGE_NAMES.includes(entry) || (prefixLength >= 1 && prefixLength <= addressBits);
}

/** Express's `true` and a /0 subnet are refused: any client could then choose its own address. */
export const trustedProxies = makeValidator((value) => {
  if (/^\d$/.test(value)) return Number(value);
  if (value.split(',').every((entry) => isProxyRange(entry.trim()))) return value;
  throw new Error(
    `must be a number of proxies from 0 to 9, or a list of addresses, subnets, ${PROXY_RANGE_NAMES.join(', ')}, received ${value}`,
  );
});

export const ecPrivateKey = makeValidator((value) => {
  // Many environment files cannot hold a line break.
  const key = value.replaceAll('\\n', '\n');
  const message = 'must be the contents of a .p8 file: a P-256 private key in PEM format';
  let curveName;
  try {
    curveName = createPrivateKey(key).asymmetricKeyDetails.namedCurve;
  } catch (cause) {
    throw new Error(message, { cause });
  }
  if (curveName !== 'prime256v1') throw new Error(message);
  return key;
});
