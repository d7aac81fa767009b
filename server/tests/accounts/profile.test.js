import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { deleteExpiredCredentials } from '../../src/accounts/accountCleanUp.js';
import { createSession } from '../../src/accounts/sessions.js';
import { requestSignInCode } from '../support/fixtures/accounts.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;
const UNREGISTERED = { displayName: null, termsAcceptedAt: null };
const server = setUpTestServer();

function advanceDays(dayCount) {
  server.clock.setTime(server.clock.now().getTime() + dayCount * DAY_MILLISECONDS);
}

async function startSession(user) {
  return { token: await createSession(server.database, user.id, server.clock.now()) };
}

function updateProfile(user, changes) {
  return server.createClient(user).patch('/me').send(changes);
}

describe('sessions', () => {
  it('expire after 90 days without use', async () => {
    const session = await startSession(await createTestUser(server));
    advanceDays(90);
    await server.createClient(session).get('/me').expect(401);
  });

  it('are renewed by use', async () => {
    const session = await startSession(await createTestUser(server));
    advanceDays(60);
    await server.createClient(session).get('/me').expect(200);
    advanceDays(60);
    await server.createClient(session).get('/me').expect(200);
  });

  it('are answered with 503, not 401, while the database is unreachable', async () => {
    const user = await createTestUser(server);
    const query = vi.spyOn(server.database.pool, 'query');
    query.mockRejectedValueOnce(new Error('Connection terminated unexpectedly'));
    await server.createClient(user).get('/me').expect(503);
    query.mockRestore();
    await server.createClient(user).get('/me').expect(200);
  });

  it('end on sign-out, on that device only', async () => {
    const user = await createTestUser(server);
    const otherSession = await startSession(user);
    await server.createClient(user).delete('/auth/sessions/current').expect(204);
    await server.createClient(user).get('/me').expect(401);
    await server.createClient(otherSession).get('/me').expect(200);
  });
});

describe('providers that are not configured', () => {
  it('are not listed', async () => {
    await server.createClient().get('/auth/providers').expect(200, { items: [] });
  });

  it('are refused', async () => {
    const request = server.createClient().post('/auth/sessions/google');
    const { body } = await request.send({ identityToken: 'a.b.c' }).expect(404);
    expect(body.error.code).toBe('provider_not_configured');
  });
});

describe('PATCH /me', () => {
  it('registers with a trimmed name and records the consent', async () => {
    const user = await createTestUser(server, UNREGISTERED);
    await updateProfile(user, { displayName: ' أمينة ', acceptsTerms: true }).expect(200);
    expect(await server.database.queryRow('SELECT * FROM users')).toMatchObject({
      displayName: 'أمينة',
      termsAcceptedAt: server.clock.now(),
    });
  });

  it.each([undefined, false])('refuses a first name with acceptsTerms %s', async (acceptsTerms) => {
    const user = await createTestUser(server, UNREGISTERED);
    const { body } = await updateProfile(user, {
      displayName: 'Sample author',
      acceptsTerms,
    }).expect(400);
    expect(body.error.details.parameter).toBe('acceptsTerms');
  });

  it.each([
    ' a ',
    '1234',
    'me@mahalla.example',
    'two\nlines',
    '\u202eSample author',
    '\u3164\u3164',
    'a'.repeat(41),
  ])('refuses the name %j', async (displayName) => {
    await updateProfile(await createTestUser(server), { displayName }).expect(400);
  });

  it('changes the language and keeps the name', async () => {
    const { body } = await updateProfile(await createTestUser(server), { locale: 'de' });
    expect(body).toMatchObject({ locale: 'de', displayName: 'Sample member' });
  });

  it('refuses a role', async () => {
    await updateProfile(await createTestUser(server), { role: 'moderator' }).expect(400);
  });

  it('refuses a new name while the account is suspended', async () => {
    const user = await createTestUser(server, { suspendedAt: server.clock.now() });
    await updateProfile(user, { displayName: 'Another name' }).expect(403);
  });
});

describe('the clean-up', () => {
  it('deletes expired codes and sessions', async () => {
    await startSession(await createTestUser(server));
    await requestSignInCode(server, 'member@mahalla.example');
    advanceDays(90);
    await deleteExpiredCredentials(server);
    expect(await server.database.queryRows('SELECT FROM email_codes')).toEqual([]);
    // The session of createTestUser has not expired.
    expect(await server.database.queryRows('SELECT FROM sessions')).toHaveLength(1);
  });

  it('deletes only accounts that have not consented for a day', async () => {
    const member = await createTestUser(server, { createdAt: server.clock.now() });
    await createTestUser(server, { ...UNREGISTERED, createdAt: server.clock.now() });
    advanceDays(2);
    const newUser = await createTestUser(server, {
      ...UNREGISTERED,
      createdAt: server.clock.now(),
    });
    await deleteExpiredCredentials(server);
    const rows = await server.database.queryRows('SELECT id FROM users ORDER BY created_at');
    expect(rows).toEqual([{ id: member.id }, { id: newUser.id }]);
  });
});

describe('grant:moderator', () => {
  function runScript(email) {
    return promisify(execFile)(process.execPath, ['scripts/grantModerator.js', email], {
      env: { DATABASE_URL: server.config.databaseUrl },
    });
  }

  it('gives the role to an account, in any letter case', async () => {
    const user = await createTestUser(server);
    await runScript(user.email.toUpperCase());
    expect((await server.createClient(user).get('/me')).body.role).toBe('moderator');
  }, 20_000);

  it('fails for an address without an account', async () => {
    await expect(runScript('unknown@mahalla.example')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account has the address'),
    });
  }, 20_000);
});
