import { describe, expect, it } from 'vitest';
import { UI_LANGUAGES } from '../../../domain/languages.js';
import { getClientNetwork } from '../../src/accounts/clientNetwork.js';
import {
  ATTEMPTS_PER_CLIENT,
  createAttemptCounter,
  createCodeSender,
  MAILS_PER_ADDRESS,
  MAILS_PER_CLIENT,
} from '../../src/accounts/emailCodes.js';
import { getTexts } from '../../src/translations/translate.js';
import { requestSignInCode } from '../support/fixtures/accounts.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { findTablesContaining } from './memberData.js';

const EMAIL = 'member@mahalla.example';
const server = setUpTestServer();

function requestLink(body) {
  return server.createClient().post('/auth/email-links').send(body);
}

function redeemCode(body) {
  return server.createClient().post('/auth/sessions').send(body);
}

describe('the mail', () => {
  it('holds a code of 12 Base32 characters and a link with the code in its fragment', async () => {
    const { code, link } = await requestSignInCode(server, EMAIL);
    expect(code).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}-?){3}$/);
    expect(link).toBe(`${server.url}/sign-in#code=${code}`);
    expect(server.mails[0].html).toContain(`href="${link}"`);
  });

  it.each(UI_LANGUAGES)('is written in the requested language %s', async (locale) => {
    await requestLink({ email: EMAIL, locale }).expect(204);
    const { mail, direction } = getTexts(locale);
    expect(server.mails[0].subject).toBe(mail.signIn.subject);
    expect(server.mails[0].html).toContain(`dir="${direction}"`);
  });

  it('follows Accept-Language without a locale', async () => {
    await requestLink({ email: EMAIL }).set('Accept-Language', 'nl-BE, en;q=0.5');
    expect(server.mails[0].subject).toBe('Inloggen bij Mahalla');
  });

  it('is answered the same way with and without an account', async () => {
    await createTestUser(server, { email: EMAIL });
    const knownResponse = await requestLink({ email: EMAIL });
    const unknownResponse = await requestLink({ email: 'unknown@mahalla.example' });
    expect([knownResponse.status, knownResponse.text]).toEqual([204, '']);
    expect([unknownResponse.status, unknownResponse.text]).toEqual([204, '']);
  });

  it.each([
    '',
    'member',
    'member@localhost',
    'a@mahalla.example, b@mahalla.example',
    'Member <a@mahalla.example>',
    'a@mahalla.example\r\nBcc: b@mahalla.example',
  ])('is not sent to %j', async (email) => {
    const { body } = await requestLink({ email }).expect(400);
    expect(body.error.code).toBe('invalid_email');
    expect(server.mails).toEqual([]);
  });
});

describe('redeeming a code', () => {
  it('creates an account without a name, in the language of the request', async () => {
    await requestLink({ email: ' Member@Mahalla.example ', locale: 'tr' });
    const [code] = server.mails[0].text.match(/\w{4}-\w{4}-\w{4}/);
    const { body } = await redeemCode({ code }).expect(201);
    expect(body.user).toMatchObject({ email: EMAIL, displayName: null, locale: 'tr' });
    await server.createClient(body).get('/me').expect(200);
  });

  it('signs in to the existing account of the address', async () => {
    const user = await createTestUser(server, { email: EMAIL });
    const { code } = await requestSignInCode(server, EMAIL);
    expect((await redeemCode({ code })).body.user.id).toBe(user.id);
  });

  it('accepts lower case, spaces and look-alike letters', async () => {
    const { code } = await requestSignInCode(server, EMAIL);
    const typedCode = code.toLowerCase().replace(/-/g, ' ').replace(/0/g, 'o').replace(/1/g, 'l');
    await redeemCode({ code: typedCode }).expect(201);
  });

  it('succeeds once among twenty concurrent requests', async () => {
    const { code } = await requestSignInCode(server, EMAIL);
    const responses = await Promise.all(Array.from({ length: 20 }, () => redeemCode({ code })));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(401)]);
    expect(await server.database.queryRows('SELECT FROM sessions')).toHaveLength(1);
  });

  it.each([
    ['2027-01-13T12:54:59Z', 201],
    ['2027-01-13T12:55:00Z', 401],
  ])('at %s, for a code sent at 12:40, returns %i', async (time, expectedStatus) => {
    const { code } = await requestSignInCode(server, EMAIL);
    server.clock.setTime(time);
    await redeemCode({ code }).expect(expectedStatus);
  });

  it.each(['0000-0000-0000', 'short', ''])('returns invalid_code for %j', async (code) => {
    await requestSignInCode(server, EMAIL);
    expect((await redeemCode({ code }).expect(401)).body.error.code).toBe('invalid_code');
  });

  it('refuses a code with another address, and leaves it usable', async () => {
    const { code } = await requestSignInCode(server, EMAIL);
    await redeemCode({ code, email: 'other@mahalla.example' }).expect(401);
    await redeemCode({ code, email: EMAIL }).expect(201);
  });

  it("invalidates the address's other codes", async () => {
    const firstMail = await requestSignInCode(server, EMAIL);
    const secondMail = await requestSignInCode(server, EMAIL);
    await redeemCode({ code: firstMail.code }).expect(201);
    await redeemCode({ code: secondMail.code }).expect(401);
  });

  it('stores neither the code nor the token as text', async () => {
    const { body } = await redeemCode({ code: (await requestSignInCode(server, EMAIL)).code });
    const { code } = await requestSignInCode(server, EMAIL);
    const secrets = [body.token, code, code.replace(/-/g, '')];
    expect(await findTablesContaining(server.database, secrets)).toEqual([]);
  });
});

describe('rate limits', () => {
  it('count the mails to one address across processes, in any letter case', async () => {
    const sendFromOtherProcess = createCodeSender(server);
    for (let index = 0; index < MAILS_PER_ADDRESS; index += 1) {
      const ipAddress = `192.0.2.${index}`;
      await sendFromOtherProcess({ purpose: 'signIn', email: EMAIL, language: 'en', ipAddress });
    }
    const response = await requestLink({ email: EMAIL.toUpperCase() }).expect(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    expect(server.mails).toHaveLength(MAILS_PER_ADDRESS);
  });

  it('count the mails that one client requests', async () => {
    const responses = await Promise.all(
      Array.from({ length: MAILS_PER_CLIENT + 1 }, (_value, index) =>
        requestLink({ email: `member-${index}@mahalla.example` }),
      ),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  it("count one client's attempts to redeem", async () => {
    const countAttempt = createAttemptCounter(server.database);
    await Promise.all(Array.from({ length: ATTEMPTS_PER_CLIENT }, () => countAttempt('127.0.0.1')));
    await redeemCode({ code: '0000-0000-0000' }).expect(429);
  });

  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
    ['2001:db8::7', '2001:db8:0:0'],
    ['2001::2:3:4:5:6', '2001:0:0:2'],
  ])('treat %s as client %s', (ipAddress, expectedNetwork) => {
    expect(getClientNetwork(ipAddress)).toBe(expectedNetwork);
  });
});
