import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/DialogProvider.js';
import { useToast } from '../components/ToastProvider.js';
import { useServices } from './useServices.js';

/**
 * Returns `pickImage(source)`, which calls `onPick` with the full-size `{ uri, width, height }`,
 * offers the settings when the camera is denied, and shows a toast when either step fails.
 */
export function useImagePicker(onPick) {
  const { t } = useTranslation();
  const { imagePicker, system } = useServices();
  const askConfirmation = useConfirmation();
  const showToast = useToast();

  async function offerSettings() {
    const isConfirmed = await askConfirmation({
      title: t('media.cameraDeniedTitle'),
      message: t('media.cameraDeniedMessage'),
      confirmLabel: t('action.openSettings'),
    });
    if (isConfirmed) system.openSettings();
  }

  return async function pickImage(source) {
    try {
      const { status, image } = await imagePicker.pickImage(source);
      if (status === 'denied') offerSettings();
      if (status === 'picked') await onPick(image);
    } catch {
      showToast(t('media.pickFailed'), { isError: true });
    }
  };
}
