import { addMemberFavourite } from '../../support/fixtures/contributions.js';
import { addPlaceRow, addReview } from '../../support/fixtures/places.js';
import { addUserBlock } from '../../support/fixtures/reviews.js';
import { createTestUser } from '../../support/fixtures/users.js';
import { AMSTERDAM } from '../../support/positions.js';
import {
  addForeignPhotoRow,
  addPhotoRow,
  addUploadRow,
  buildEmptyRequest,
  definePlaceSample,
} from './builders.js';

const REVIEW = { rating: 4, text: 'Friendly staff and a clean prayer room.' };
const SUGGESTION = { name: 'Sample bakery', category: 'bakery', ...AMSTERDAM };

async function addOwnReview({ server, user, createPlace }) {
  return (await addReview(server, await createPlace(), { userId: user.id })).id;
}

async function addForeignReview({ server, createPlace }) {
  return (await addReview(server, await createPlace())).id;
}

export const COMMUNITY_SAMPLES = {
  listPlaceReviews: definePlaceSample(),
  createReview: definePlaceSample({ body: REVIEW }),
  updateReview: async (context) => ({ id: await addOwnReview(context), body: REVIEW }),
  deleteReview: async (context) => ({ id: await addOwnReview(context) }),
  listOwnReviews: buildEmptyRequest,

  listPlacePhotos: definePlaceSample(),
  addPlacePhotos: async (context) => ({
    id: (await context.createPlace()).id,
    body: { photoKeys: [await addUploadRow(context, 'photo')] },
  }),
  deletePhoto: async (context) => ({ id: (await addPhotoRow(context, context.user)).id }),

  flagReview: async (context) => ({
    id: await addForeignReview(context),
    body: { reason: 'spam' },
  }),
  flagPhoto: async (context) => ({
    id: (await addForeignPhotoRow(context)).id,
    body: { reason: 'spam' },
  }),
  listBlocks: buildEmptyRequest,
  blockMember: async (context) => ({ body: { reviewId: await addForeignReview(context) } }),
  deleteBlock: async ({ server, user }) => ({
    id: (await addUserBlock(server, user, await createTestUser(server))).id,
  }),

  getConfirmations: definePlaceSample(),
  confirmHalal: definePlaceSample(),
  async withdrawConfirmation({ server, user, createPlace }) {
    const place = await createPlace();
    await addPlaceRow(server, place, 'halal_confirmations', { userId: user.id });
    return { id: place.id };
  },

  createReport: definePlaceSample({ body: { reason: 'wrong_hours', note: 'Opens at noon.' } }),
  listOwnReports: buildEmptyRequest,
  createSuggestion: () => ({ body: { ...SUGGESTION, address: 'Voorbeeldstraat 8' } }),
  listLikelyDuplicates: () => ({ query: SUGGESTION }),
  listOwnSuggestions: buildEmptyRequest,

  listFavourites: buildEmptyRequest,
  addFavourite: definePlaceSample(),
  async removeFavourite({ server, user, createPlace }) {
    return { id: (await addMemberFavourite(server, await createPlace(), user)).placeId };
  },
};
