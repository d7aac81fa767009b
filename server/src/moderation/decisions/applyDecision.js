import { createOnce } from '../../database/idempotency.js';
import { recordDecision } from '../decisionLog.js';
import { rejectCertificate, revokeCertificate, verifyCertificate } from './certificates.js';
import { createStatusChange, dismissFlag, removeReply, upholdFlag } from './content.js';
import { liftSuspension, suspendMember } from './members.js';
import { mergePlace } from './merge.js';
import { approveClaim, rejectClaim, revokeOwnership } from './ownership.js';
import { correctPlace, createPlaceStatusChange } from './places.js';
import { approveProduct, rejectProduct, withdrawProduct } from './products.js';
import { dismissReport, upholdReport } from './reports.js';
import { approveSuggestion, rejectSuggestion } from './suggestions.js';

// A handler takes `{ transaction, moderatorId, id, input, reason, now }`, applies the action to
// the item `id`, and returns the fields of recordDecision that identify the item.
const HANDLERS = {
  approve_claim: approveClaim,
  reject_claim: rejectClaim,
  uphold_report: upholdReport,
  dismiss_report: dismissReport,
  approve_photo: createStatusChange('photos', 'pending', 'visible'),
  reject_photo: createStatusChange('photos', 'pending', 'hidden'),
  hide_photo: createStatusChange('photos', 'visible', 'hidden'),
  restore_photo: createStatusChange('photos', 'hidden', 'visible'),
  hide_review: createStatusChange('reviews', 'visible', 'hidden'),
  restore_review: createStatusChange('reviews', 'hidden', 'visible'),
  remove_reply: removeReply,
  uphold_flag: upholdFlag,
  dismiss_flag: dismissFlag,
  verify_certificate: verifyCertificate,
  reject_certificate: rejectCertificate,
  revoke_certificate: revokeCertificate,
  approve_suggestion: approveSuggestion,
  reject_suggestion: rejectSuggestion,
  approve_product: approveProduct,
  reject_product: rejectProduct,
  withdraw_product: withdrawProduct,
  edit_place: correctPlace,
  close_place: createPlaceStatusChange('closed'),
  hide_place: createPlaceStatusChange('hidden'),
  reopen_place: createPlaceStatusChange('active'),
  merge_place: mergePlace,
  revoke_ownership: revokeOwnership,
  suspend_member: suspendMember,
  lift_suspension: liftSuspension,
};

/** Applies and records a decision in one transaction. A retry with the same key does neither. */
export function applyDecision({ database, clock }, { moderatorId, id, input, idempotencyKey }) {
  const { action } = input;
  return database.runTransaction((transaction) =>
    // The operation leaves `id` out: a member's id must not outlive the account.
    createOnce(
      transaction,
      { userId: moderatorId, operation: action, idempotencyKey },
      async () => {
        const reason = input.reason.trim();
        const decision = { transaction, moderatorId, id, input, reason, now: clock.now() };
        const item = await HANDLERS[action](decision);
        return recordDecision(transaction, { ...decision, action, ...item });
      },
    ),
  );
}
