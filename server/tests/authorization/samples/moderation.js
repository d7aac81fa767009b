import { addMemberReport, addMemberSuggestion } from '../../support/fixtures/contributions.js';
import { addContentFlag, addProductSubmission } from '../../support/fixtures/moderation.js';
import { addMemberClaim } from '../../support/fixtures/ownership.js';
import { addCertificate, addReview, createTestPlace } from '../../support/fixtures/places.js';
import { createTestUser } from '../../support/fixtures/users.js';
import { AMSTERDAM } from '../../support/positions.js';
import { addForeignPhotoRow, buildEmptyRequest, definePlaceSample } from './builders.js';
import { saveSampleProduct } from './scanner.js';

const REASON = 'Checked by phone';
const PHOTO_PRODUCT_BARCODE = '2000000000039';

// Each takes the context and another member, and returns a row that waits for a decision.
const ITEM_CREATORS = {
  claim: async ({ server }, author) =>
    addMemberClaim(server, await createTestPlace(server), author),
  report: async ({ server, createPlace }, author) =>
    addMemberReport(server, await createPlace(), author, { reason: 'not_halal' }),
  photo: (context) => addForeignPhotoRow(context, 'pending'),
  review: async ({ server, createPlace }) => addReview(server, await createPlace()),
  async flag({ server, createPlace }, author) {
    const review = await addReview(server, await createPlace());
    return addContentFlag(server, { reviewId: review.id }, author);
  },
  certificate: async ({ server, createPlace }) =>
    addCertificate(server, await createPlace(), { status: 'pending', validUntil: '2040-01-01' }),
  suggestion: ({ server }, author) => addMemberSuggestion(server, author),
  submission: ({ server }, author) => addProductSubmission(server, author),
  member: (_context, author) => author,
};

function defineItemSample(itemType, request = {}) {
  return async (context) => {
    const item = await ITEM_CREATORS[itemType](context, await createTestUser(context.server));
    return { id: item.id, ...request };
  };
}

function defineDecisionSample(itemType, action) {
  return defineItemSample(itemType, { body: { action, reason: REASON } });
}

function buildPlaceDecision(action, fields) {
  return { body: { action, reason: REASON, version: 1, ...fields } };
}

export const MODERATION_SAMPLES = {
  getQueueCounts: buildEmptyRequest,
  listPendingClaims: buildEmptyRequest,
  listOpenReports: buildEmptyRequest,
  listPendingPhotos: buildEmptyRequest,
  listOpenFlags: buildEmptyRequest,
  listPendingCertificates: buildEmptyRequest,
  listPendingSuggestions: buildEmptyRequest,
  getPendingSuggestion: defineItemSample('suggestion'),
  listProductSubmissions: buildEmptyRequest,
  listDecisions: buildEmptyRequest,
  listSuspensions: buildEmptyRequest,
  listUnlistedPlaces: () => ({ query: { q: 'Sample' } }),
  getModeratedPlace: definePlaceSample(),
  listModeratedReviews: definePlaceSample({ query: { status: 'visible' } }),
  listModeratedPhotos: definePlaceSample({ query: { status: 'visible' } }),

  decideClaim: defineDecisionSample('claim', 'approve_claim'),
  decideReport: defineDecisionSample('report', 'uphold_report'),
  decidePhoto: defineDecisionSample('photo', 'approve_photo'),
  decideReview: defineDecisionSample('review', 'hide_review'),
  async removeReply({ server, createPlace }) {
    const reply = { ownerReply: 'Never come back.', replyAt: server.clock.now() };
    return {
      id: (await addReview(server, await createPlace(), reply)).id,
      body: { action: 'remove_reply', reason: REASON, replyText: reply.ownerReply },
    };
  },
  decideFlag: defineDecisionSample('flag', 'uphold_flag'),
  decideCertificate: defineDecisionSample('certificate', 'verify_certificate'),
  decideSuggestion: defineDecisionSample('suggestion', 'approve_suggestion'),
  decideProductSubmission: defineDecisionSample('submission', 'approve_product'),
  decideMember: defineDecisionSample('member', 'suspend_member'),
  async withdrawProduct({ server }) {
    await saveSampleProduct(server, PHOTO_PRODUCT_BARCODE, 'photo');
    return { id: PHOTO_PRODUCT_BARCODE, body: { action: 'withdraw_product', reason: REASON } };
  },
  decidePlace: definePlaceSample(buildPlaceDecision('close_place')),
  correctPlace: definePlaceSample(
    buildPlaceDecision('edit_place', {
      place: { name: 'Sample bakery', nameAr: '', category: 'bakery', address: '', ...AMSTERDAM },
    }),
  ),
  mergePlace: async ({ server, createPlace }) => ({
    id: (await createPlace()).id,
    ...buildPlaceDecision('merge_place', { targetId: (await createTestPlace(server)).id }),
  }),
};
