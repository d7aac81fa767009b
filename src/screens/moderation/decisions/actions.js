const CONTENT_REASONS = ['offensive', 'spam', 'privacy', 'unrelated'];
const DOCUMENT_REASONS = ['unreadable', 'mismatch'];

function defineApproval(icon, reasons, options) {
  return { icon, reasons, color: 'success', ...options };
}

function defineRefusal(icon, reasons, options) {
  return { icon, reasons, color: 'danger', isDestructive: true, isReasonShared: true, ...options };
}

/**
 * How each action of the API is presented. `reasons` are ready-made texts, of which an action that
 * is not destructive starts with the first. With `isReasonShared` the member reads the reason.
 */
export const ACTIONS = {
  approve_claim: defineApproval('store-check-outline', ['proofMatches']),
  reject_claim: defineRefusal('store-remove-outline', DOCUMENT_REASONS),
  uphold_report: defineRefusal('flag-checkered', ['confirmed', 'corrected'], { color: 'warning' }),
  dismiss_report: defineApproval('flag-off-outline', ['unconfirmed'], { isReasonShared: true }),
  approve_photo: defineApproval('image-check-outline', ['followsRules']),
  reject_photo: defineRefusal('image-off-outline', CONTENT_REASONS),
  hide_photo: defineRefusal('eye-off-outline', CONTENT_REASONS),
  restore_photo: defineApproval('eye-outline', ['mistake', 'followsRules']),
  hide_review: defineRefusal('eye-off-outline', CONTENT_REASONS),
  restore_review: defineApproval('eye-outline', ['mistake', 'followsRules']),
  remove_reply: defineRefusal('message-off-outline', CONTENT_REASONS),
  uphold_flag: defineRefusal('eye-off-outline', CONTENT_REASONS),
  dismiss_flag: defineApproval('eye-check-outline', ['followsRules']),
  verify_certificate: defineApproval('check-decagram-outline', ['proofMatches']),
  reject_certificate: defineRefusal('file-remove-outline', [...DOCUMENT_REASONS, 'invalid']),
  revoke_certificate: defineRefusal('file-cancel-outline', ['invalid', 'mistake']),
  approve_suggestion: defineApproval('map-marker-plus-outline', ['checked'], {
    isReasonShared: true,
  }),
  reject_suggestion: defineRefusal('map-marker-remove-outline', [
    'duplicate',
    'outOfScope',
    'unconfirmed',
  ]),
  approve_product: defineApproval('barcode-scan', ['checked']),
  reject_product: defineRefusal('barcode-off', ['misread', 'duplicate'], { isReasonShared: false }),
  withdraw_product: defineRefusal('barcode-off', ['misread', 'mistake'], { isReasonShared: false }),
  edit_place: defineApproval('pencil-outline', ['corrected'], { color: 'primary' }),
  close_place: defineRefusal('store-off-outline', ['closedForGood'], { isReasonShared: false }),
  hide_place: defineRefusal('eye-off-outline', ['outOfScope', 'spam'], { isReasonShared: false }),
  reopen_place: defineApproval('store-check-outline', ['openAgain', 'mistake']),
  merge_place: defineRefusal('call-merge', ['duplicate'], { color: 'warning' }),
  revoke_ownership: defineRefusal('account-remove-outline', ['noLongerManages', 'mistake']),
  suspend_member: defineRefusal('account-cancel-outline', ['repeatedAbuse', 'spam']),
  lift_suspension: defineApproval('account-check-outline', ['served', 'mistake']),
};
