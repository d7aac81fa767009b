import { ACTIONS } from './actions.js';

/**
 * Returns the ready-made reasons for `action`. `label` is in the moderator's language, and `value`,
 * which is sent, is in `memberLocale` when the member will read it.
 */
export function listReasonOptions(action, memberLocale, t) {
  const { reasons, isReasonShared } = ACTIONS[action];
  const readerOptions = isReasonShared && memberLocale ? { lng: memberLocale } : {};
  return reasons.map((reason) => ({
    label: t(`moderation.reason.${reason}`),
    value: t(`moderation.reason.${reason}`, readerOptions),
  }));
}
