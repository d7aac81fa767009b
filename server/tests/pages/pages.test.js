import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { UI_LANGUAGES } from '../../../domain/languages.js';
import { getTexts } from '../../src/translations/translate.js';
import { readMailedCode, requestSignInCode } from '../support/fixtures/accounts.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const PATHS = ['/sign-in', '/privacy', '/terms', '/contact', '/delete-account'];
const server = setUpTestServer();

async function fetchPage(path, expectedStatus = 200) {
  const request = server.createClient().get(path);
  return (await request.expect('Content-Type', /html/).expect(expectedStatus)).text;
}

function listKeys(value, path = '') {
  if (typeof value === 'string') return [path];
  return Object.entries(value).flatMap(([key, child]) => listKeys(child, `${path}.${key}`));
}

describe('languages', () => {
  it.each(UI_LANGUAGES)('%s has every text', (language) => {
    expect(listKeys(getTexts(language))).toEqual(listKeys(getTexts('en')));
  });

  it.each(PATHS)('%s is right-to-left in Arabic', async (path) => {
    expect(await fetchPage(`${path}?lang=ar`)).toContain('<html lang="ar" dir="rtl">');
  });

  it('follows the browser when lang is unknown', async () => {
    const request = server.createClient().get('/privacy?lang=xx').set('Accept-Language', 'de-AT');
    expect((await request).text).toContain('Deine Daten werden nie verkauft.');
  });
});

it('gives the address of MAIL_FROM as the contact without CONTACT_EMAIL', async () => {
  expect(await fetchPage('/contact')).toContain('href="mailto:mail@mahalla.example"');
});

it('loads its script and styles from the server, as the Content-Security-Policy requires', async () => {
  const page = await fetchPage('/sign-in');
  expect(page).not.toMatch(/<script(?![^>]* src="\/assets\/)/);
  for (const [path] of page.matchAll(/\/assets\/[\w.]+/g)) {
    await server.createClient().get(path).expect(200);
  }
});

it('leaves the code usable when a mail scanner follows the link', async () => {
  const { code } = await requestSignInCode(server, 'member@mahalla.example');
  await fetchPage(`/sign-in?code=${code}`);
  await server.createClient().post('/auth/sessions').send({ code }).expect(201);
});

describe('GET /place/:id', () => {
  it('shows the name and address, and links to the app', async () => {
    const place = await createTestPlace(server);
    const page = await fetchPage(`/place/${place.id}`);
    expect(page).toContain('Sample restaurant');
    expect(page).toContain('Voorbeeldstraat 1, Amsterdam');
    expect(page).toContain(`href="mahalla://place/${place.id}"`);
  });

  it('keeps markup in a name or address as text', async () => {
    const place = await createTestPlace(server, { name: '<b>A&B</b>', address: '"><i>' });
    const page = await fetchPage(`/place/${place.id}`);
    expect(page).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
    expect(page).not.toMatch(/<[bi]>/);
  });

  it('shows the remaining place after a merge', async () => {
    const place = await createTestPlace(server);
    const duplicate = await createTestPlace(server, { status: 'hidden' });
    await server.database.queryRows('UPDATE places SET merged_into_id = $1 WHERE id = $2', [
      place.id,
      duplicate.id,
    ]);
    expect(await fetchPage(`/place/${duplicate.id}`)).toContain(`mahalla://place/${place.id}`);
  });

  it('returns a 404 page for a hidden, unknown or malformed id', async () => {
    const hiddenPlace = await createTestPlace(server, { status: 'hidden' });
    for (const placeId of [hiddenPlace.id, randomUUID(), 'not-an-id']) {
      expect(await fetchPage(`/place/${placeId}`, 404)).toContain('no longer listed');
    }
  });
});

describe('POST /delete-account', () => {
  function submitForm(fields) {
    return server.createClient().post('/delete-account').type('form').send(fields);
  }

  async function requestDeletionCode(email) {
    await submitForm({ email }).expect(200);
    return readMailedCode(server, email).code;
  }

  it('deletes the account with the mailed code', async () => {
    const user = await createTestUser(server);
    const code = await requestDeletionCode(user.email);
    const { text } = await submitForm({ email: user.email, code }).expect(200);
    expect(text).toContain('Your account has been deleted.');
    expect(await server.database.queryRows('SELECT FROM users')).toEqual([]);
  });

  it('shows the same page with and without an account', async () => {
    const email = 'member@mahalla.example';
    const pageWithoutAccount = (await submitForm({ email })).text;
    await createTestUser(server, { email });
    expect((await submitForm({ email })).text).toBe(pageWithoutAccount);
  });

  it('tells the holder of the code when the address has no account', async () => {
    const email = 'unknown@mahalla.example';
    const { text } = await submitForm({ email, code: await requestDeletionCode(email) });
    expect(text).toContain('There is no account with this address.');
  });

  it("keeps the account and asks again when the code is another address's", async () => {
    const user = await createTestUser(server);
    const code = await requestDeletionCode('other@mahalla.example');
    const { text } = await submitForm({ email: user.email, code }).expect(401);
    expect(text).toContain('This code is wrong');
    expect(text).toContain('name="code"');
    await server.createClient(user).get('/me').expect(200);
  });

  it('refuses a sign-in code', async () => {
    const { email } = await createTestUser(server);
    await submitForm({ email, code: (await requestSignInCode(server, email)).code }).expect(401);
  });

  it('mails a code that does not sign in', async () => {
    const code = await requestDeletionCode((await createTestUser(server)).email);
    await server.createClient().post('/auth/sessions').send({ code }).expect(401);
  });

  it('returns an invalid address to the form as text', async () => {
    const { text } = await submitForm({ email: '"><b>' }).expect(400);
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('returns 400 without a body', async () => {
    await server.createClient().post('/delete-account').expect(400);
  });
});
