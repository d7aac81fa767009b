import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { submitDecision } from '../../../api/moderation.js';
import { useWrite } from '../../../hooks/useWrite.js';

/** Whether the item has changed or gone since the moderator loaded it. */
export function isOutdatedError(error) {
  return error?.status === 404 || error?.status === 409;
}

/** The useWrite for `action`. A conflict reloads the lists, so that the decided item leaves them. */
export function useDecision(action, options) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useWrite((input, request) => submitDecision({ action, ...input }, request), {
    successMessage: t(`moderation.done.${action}`),
    onError(error) {
      if (isOutdatedError(error)) queryClient.invalidateQueries({ queryKey: ['moderation'] });
    },
    ...options,
  });
}

/**
 * Returns `openDecision(action, item, params)`, which opens ModerationDecision for a queue item or
 * other record with an `id`, and perhaps a `member`.
 */
export function useOpenDecision() {
  const navigation = useNavigation();
  return (action, { id, member }, params) =>
    navigation.navigate('ModerationDecision', {
      action,
      id,
      subject: member?.displayName,
      memberLocale: member?.locale,
      ...params,
    });
}
