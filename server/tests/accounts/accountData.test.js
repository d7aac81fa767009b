import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestMedia, listMediaFiles } from '../support/fixtures/media.js';
import { addConfirmations, addReview, createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listTableNames } from '../support/testDatabase.js';
import {
  createMemberWithData,
  EXPORT_SECTIONS_BY_COLUMN,
  findTablesContaining,
  listUserReferences,
  MEMBER_MARKER,
  TABLES_WITHOUT_USER_REFERENCE,
} from './memberData.js';

const server = setUpTestServer();

function deleteAccount(user) {
  return server.createClient(user).delete('/me').expect(204);
}

async function fetchPlace(place) {
  return (await server.createClient().get(`/places/${place.id}`).expect(200)).body;
}

async function fetchExport(user) {
  return (await server.createClient(user).get('/me/export').expect(200)).body;
}

async function countReferences(reference, user) {
  const [tableName, columnName] = reference.split('.');
  const sql = `SELECT count(*) FROM ${tableName} WHERE ${columnName} = $1`;
  return (await server.database.queryRow(sql, [user.id])).count;
}

describe('memberData.js', () => {
  it('lists every column that refers to a user', async () => {
    const references = await listUserReferences(server.database);
    expect(Object.keys(EXPORT_SECTIONS_BY_COLUMN).sort()).toEqual(references.sort());
  });

  it('lists every table', async () => {
    const referringTables = Object.keys(EXPORT_SECTIONS_BY_COLUMN).map((key) => key.split('.')[0]);
    expect(new Set([...referringTables, ...TABLES_WITHOUT_USER_REFERENCE])).toEqual(
      new Set(await listTableNames(server.database)),
    );
  });

  it('creates a row for every column that refers to a user', async () => {
    const { member } = await createMemberWithData(server);
    for (const reference of await listUserReferences(server.database)) {
      expect(await countReferences(reference, member), reference).toBeGreaterThan(0);
    }
  });
});

describe('DELETE /me', () => {
  it('leaves no trace of the member in any table', async () => {
    const { member } = await createMemberWithData(server);
    const hashes = [member.id, member.email].map((subject) =>
      createHash('sha256').update(subject).digest('base64url'),
    );
    const uploads = await server.database.queryRows('SELECT key FROM media');
    const traces = [member.id, MEMBER_MARKER, ...hashes, ...uploads.map(({ key }) => key)];
    expect(await findTablesContaining(server.database, traces)).toEqual(
      expect.arrayContaining(['users', 'email_codes', 'rate_limits']),
    );

    await deleteAccount(member);
    expect(await findTablesContaining(server.database, traces)).toEqual([]);
  });

  it("removes the member's files and no others", async () => {
    await createTestMedia(server, await createTestUser(server));
    const otherFileNames = await listMediaFiles(server);
    await deleteAccount((await createMemberWithData(server)).member);
    expect(await listMediaFiles(server)).toEqual(otherFileNames);
  });

  it('corrects the rating and the halal status', async () => {
    const { member, place } = await createMemberWithData(server);
    await addReview(server, place, { rating: 5 });
    await addConfirmations(server, place, 2);
    expect(await fetchPlace(place)).toMatchObject({
      averageRating: 3,
      halalStatus: 'community_confirmed',
    });

    await deleteAccount(member);
    expect(await fetchPlace(place)).toMatchObject({ averageRating: 5, halalStatus: 'unverified' });
  });

  it("releases the member's place with its reviews and verified certificate", async () => {
    const { member, ownedPlace } = await createMemberWithData(server);
    await deleteAccount(member);
    expect(await fetchPlace(ownedPlace)).toMatchObject({
      isClaimed: false,
      reviewCount: 1,
      halalStatus: 'certified',
    });
  });

  it('keeps reports and moderation records, without the member', async () => {
    await deleteAccount((await createMemberWithData(server)).member);
    const { queryRows } = server.database;
    expect(await queryRows('SELECT user_id, reason FROM reports')).toEqual([
      { userId: null, reason: 'closed' },
    ]);
    expect(await queryRows('SELECT FROM moderation_decisions')).toHaveLength(2);
  });

  it('deletes members who reviewed the same places at the same time', async () => {
    const places = [await createTestPlace(server), await createTestPlace(server)];
    const users = [];
    for (let index = 0; index < 8; index += 1) {
      const user = await createTestUser(server);
      for (const place of places.reverse()) await addReview(server, place, { userId: user.id });
      users.push(user);
    }
    await Promise.all(users.map(deleteAccount));
    expect((await fetchPlace(places[0])).reviewCount).toBe(0);
  });

  it('is open to a suspended member', async () => {
    const user = await createTestUser(server, { suspendedAt: server.clock.now() });
    await deleteAccount(user);
    await server.createClient(user).get('/me').expect(401);
  });
});

describe('GET /me/export', () => {
  it('holds every row that refers to the member', async () => {
    const { member } = await createMemberWithData(server);
    const accountData = await fetchExport(member);
    expect(accountData.account).toMatchObject({ id: member.id, email: member.email });
    for (const [reference, section] of Object.entries(EXPORT_SECTIONS_BY_COLUMN)) {
      if (!section) continue;
      expect(accountData[section], section).toHaveLength(await countReferences(reference, member));
    }
  });

  it("holds no secret and no other member's id or address", async () => {
    const { member, otherUser } = await createMemberWithData(server);
    const exportText = JSON.stringify(await fetchExport(member));
    expect(exportText).not.toMatch(/hash|token/i);
    expect(exportText).not.toContain(otherUser.id);
    expect(exportText).not.toContain(otherUser.email);
  });

  it("holds none of another member's rows", async () => {
    await createMemberWithData(server);
    const { account, sessions, exportedAt, ...sections } = await fetchExport(
      await createTestUser(server),
    );
    expect(Object.values(sections).flat()).toEqual([]);
  });
});
