import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readConfig } from '../../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://mahalla@localhost/mahalla',
  PUBLIC_URL: 'https://mahalla.example',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Mahalla <mail@mahalla.example>',
  MEDIA_DIRECTORY: 'media',
};
const APPLE_IDS = { APPLE_CLIENT_ID: 'app.mahalla', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };

function readConfigWith(variables) {
  return readConfig({ ...REQUIRED_VARIABLES, ...variables });
}

function listProblems(variables) {
  try {
    readConfigWith(variables);
    return [];
  } catch (error) {
    return error.message.split('\n');
  }
}

function generatePrivateKey(namedCurve) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve });
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

it('needs only the required variables, and leaves optional services off', () => {
  expect(readConfig(REQUIRED_VARIABLES)).toMatchObject({
    port: 3000,
    trustProxy: 'loopback',
    apple: undefined,
    google: undefined,
    ai: undefined,
  });
});

it('names each missing variable on a line of its own', () => {
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `${name} is required`);
  expect(() => readConfig({})).toThrow(new Error(expectedLines.join('\n')));
});

it('treats an empty value as unset', () => {
  expect(listProblems({ MEDIA_DIRECTORY: '', PORT: '', AI_BASE_URL: '' })).toEqual([
    'MEDIA_DIRECTORY is required',
  ]);
});

it.each([
  ['PORT', '65536', 'must be an integer from 0 to 65535, received 65536'],
  ['DATABASE_POOL_SIZE', '1', 'must be an integer from 2 to 100, received 1'],
  ['DATABASE_POOL_SIZE', '2.5', 'must be an integer'],
  ['OCR_WORKER_COUNT', '0', 'must be an integer from 1 to 32'],
  ['OCR_WORKER_COUNT', '2 workers', 'must be an integer'],
  ['PUBLIC_URL', 'mahalla.example', 'must be a URL that starts with https://'],
  ['MAIL_FROM', 'Mahalla', 'must be an e-mail address'],
  ['CONTACT_EMAIL', 'mahalla.example', 'must be an e-mail address'],
  ['LOG_LEVEL', 'verbose', 'Value "verbose" not in choices'],
  ['TRUST_PROXY', 'true', 'must be a number of proxies'],
  ['TRUST_PROXY', '0.0.0.0/0', 'must be a number of proxies'],
  ['TRUST_PROXY', '10.0.0.0/33', 'must be a number of proxies'],
  ['TRUST_PROXY', 'loopback, proxy.example', 'must be a number of proxies'],
])('refuses %s=%s', (name, value, expectedMessage) => {
  expect(listProblems({ [name]: value })).toEqual([
    expect.stringContaining(`${name}: ${expectedMessage}`),
  ]);
});

it.each([
  ['2', 2],
  ['loopback, 10.0.0.0/8,fd00::1', 'loopback, 10.0.0.0/8,fd00::1'],
])('reads TRUST_PROXY=%s', (value, expectedValue) => {
  expect(readConfigWith({ TRUST_PROXY: value }).trustProxy).toBe(expectedValue);
});

it('keeps a password out of the message', () => {
  expect(listProblems({ DATABASE_URL: 'mysql://mahalla:secret@localhost' })).toEqual([
    'DATABASE_URL: must be a URL that starts with postgres:// or postgresql://',
  ]);
});

it('names the variable that a half-configured service lacks', () => {
  expect(listProblems({ AI_MODEL: 'sample' })).toEqual([
    'AI_BASE_URL is required when AI_MODEL is set',
  ]);
});

describe('APPLE_PRIVATE_KEY', () => {
  it('may spell its line breaks as \\n', () => {
    const key = generatePrivateKey('P-256');
    const config = readConfigWith({ ...APPLE_IDS, APPLE_PRIVATE_KEY: key.replaceAll('\n', '\\n') });
    expect(config.apple.privateKey).toBe(key);
  });

  it.each([
    ['a file name', 'AuthKey.p8'],
    ['a key on another curve', generatePrivateKey('P-384')],
  ])('gives one message for %s', (_description, value) => {
    expect(listProblems({ ...APPLE_IDS, APPLE_PRIVATE_KEY: value })).toEqual([
      expect.stringMatching(/^APPLE_PRIVATE_KEY: must be the contents of a .p8 file/),
    ]);
  });
});
