import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/DialogProvider.js';

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns `leaveScreen(navigate)`, which
 * leaves without asking, for use after a save; it goes back by default.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    // `discardsChanges` is set when another member signs in, who must not get this form.
    const mayLeave =
      data.action.discardsChanges ||
      isLeavingRef.current ||
      (await askConfirmation({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate = navigation.goBack) {
    // A save can finish after the user has left, and going back would then close another screen.
    if (!navigation.isFocused()) return;
    isLeavingRef.current = true;
    navigate();
  };
}
