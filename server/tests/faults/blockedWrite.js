import { lockPlace } from '../../src/places/placeQueries.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
import { waitForBlockedQueries } from './databaseState.js';
import { postReview } from './requests.js';

/**
 * Sends a review and holds it inside its transaction, by locking its place, while
 * `interrupt(backendPid)` runs. Returns `{ user, response }`.
 */
export async function interruptWrite(server, interrupt) {
  const [user, place] = await Promise.all([createTestUser(server), createTestPlace(server)]);
  let responsePromise;
  await server.database.runTransaction(async (transaction) => {
    await lockPlace(transaction, place.id);
    // supertest sends a request when it is first awaited.
    responsePromise = Promise.resolve(postReview(server.createClient(user), place));
    const [backendPid] = await waitForBlockedQueries(server.database, 1);
    await interrupt(backendPid);
  });
  return { user, response: await responsePromise };
}
