import { hasListingSection } from '../../../domain/ownership.js';
import { assertPlaceEditor, isModerator } from '../accounts/authorization.js';
import { createOnce } from '../database/idempotency.js';
import { ConflictError } from '../errors.js';
import { recordDecision } from '../moderation/decisionLog.js';
import { listPlaceDetails } from '../places/placeDetails.js';
import { createPlaceNotFoundError, getPlace, lockPlace } from '../places/placeQueries.js';
import { assertCurrentVersion, editPlace } from '../places/placeWrites.js';
import { addAttention } from './attention.js';
import { listAnnouncements, listCurrentCertificates, listOffers } from './listingQueries.js';
import { SECTION_WRITERS } from './listingSections.js';

function assertEditable(user, place) {
  if (place.mergedIntoId) throw createPlaceNotFoundError(place.id);
  assertPlaceEditor(user, place);
}

export async function getListing({ database, clock }, { placeId, user }) {
  assertEditable(user, await getPlace(database, placeId, { includeHidden: isModerator(user) }));
  const now = clock.now();
  // The version is read first, so an edit between these queries makes the copy stale, never current.
  const places = await listPlaceDetails(database, [placeId], { now, viewerId: user.id });
  const [listing] = await addAttention(database, places, now);
  return {
    ...listing,
    offers: await listOffers(database, placeId),
    announcements: await listAnnouncements(database, placeId),
    certificates: await listCurrentCertificates(database, placeId),
  };
}

/** Replaces one section. A retry with the same key succeeds although its version is stale by then. */
export function saveListingSection(
  { database, clock },
  { placeId, user, section, edit, idempotencyKey },
) {
  return database.runTransaction(async (transaction) => {
    const now = clock.now();
    const place = await lockPlace(transaction, placeId, { includeHidden: isModerator(user) });
    assertEditable(user, place);
    if (!hasListingSection(place.category, section)) {
      throw new ConflictError('section_unavailable', `A ${place.category} has no ${section}`);
    }

    const request = { userId: user.id, operation: `save ${section} ${placeId}`, idempotencyKey };
    await createOnce(transaction, request, async () => {
      assertCurrentVersion(place, edit.version);
      const changes = await SECTION_WRITERS[section]({ transaction, place, user, now }, edit);
      await editPlace(transaction, place, changes, now);
      if (place.ownerId !== user.id) {
        await recordDecision(transaction, {
          moderatorId: user.id,
          action: 'edit_place',
          placeId,
          reason: edit.reason?.trim() ?? '',
          now,
        });
      }
      return placeId;
    });
  });
}
