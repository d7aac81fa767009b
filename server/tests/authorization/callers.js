import { createTestPlace } from '../support/fixtures/places.js';
import { createTestOwner, createTestUser } from '../support/fixtures/users.js';

const SUSPENSION = { suspendedAt: '2027-01-01', suspensionReason: 'Spam' };

const ROLES = {
  guest: { isSignedOut: true },
  member: {},
  owner: { account: { role: 'owner' }, ownsPlace: true },
  otherOwner: { account: { role: 'owner' }, ownsOtherPlace: true },
  suspended: { account: SUSPENSION },
  moderator: { account: { role: 'moderator' } },
  suspendedOwner: { account: { role: 'owner', ...SUSPENSION }, ownsPlace: true },
  suspendedModerator: { account: { role: 'moderator', ...SUSPENSION } },
};

/**
 * Creates a caller with `role`. The result is the context of SAMPLE_REQUESTS, and its `client`
 * sends the request. A guest has a `user` too, to whom the resources of the request belong.
 */
export async function createCaller(server, role, { identityServer } = {}) {
  const { account, isSignedOut, ownsPlace, ownsOtherPlace } = ROLES[role];
  const user = await createTestUser(server, account);

  async function createOwnPlace(overrides) {
    const place = await createTestPlace(server, overrides);
    await server.database.queryRows('UPDATE places SET owner_id = $1 WHERE id = $2', [
      user.id,
      place.id,
    ]);
    return place;
  }

  async function createForeignPlace(overrides) {
    const place = await createTestPlace(server, overrides);
    await createTestOwner(server, place);
    return place;
  }

  if (ownsOtherPlace) await createOwnPlace();
  return {
    server,
    identityServer,
    user,
    client: server.createClient(isSignedOut ? null : user),
    /** Creates the owned place that the request is about. */
    createPlace: ownsPlace ? createOwnPlace : createForeignPlace,
  };
}
