import { FALLBACK_LANGUAGE } from '../../../../domain/languages.js';
import { CONCERN_REASONS } from './rules/concernReasons.js';
import { OK_REASONS } from './rules/okReasons.js';
import { UNKNOWN_REASONS } from './rules/unknownReasons.js';

const REASONS = { ...CONCERN_REASONS, ...UNKNOWN_REASONS, ...OK_REASONS };

/** All reason codes by precedence: an ingredient that has several shows the first. */
export const REASON_CODES = Object.keys(REASONS);

export function getVerdict(reasonCode) {
  if (reasonCode in CONCERN_REASONS) return 'concern';
  return reasonCode in OK_REASONS ? 'ok' : 'unknown';
}

/** Returns the reason in `language`, or in English for a language that has no translation. */
export function getReasonText(reasonCode, language) {
  if (!Object.hasOwn(REASONS, reasonCode)) {
    throw new RangeError(`reasonCode must be a known reason code, received ${reasonCode}`);
  }
  return REASONS[reasonCode][language] ?? REASONS[reasonCode][FALLBACK_LANGUAGE];
}
