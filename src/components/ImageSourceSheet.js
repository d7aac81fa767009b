import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices.js';
import ActionSheet from './ActionSheet.js';
import { useConfirmation } from './DialogProvider.js';
import { useToast } from './ToastProvider.js';

/**
 * Offers the camera and the library, and calls `onPick` with the resized file. Keep it mounted
 * while hidden. `extraActions` are further ActionSheet actions.
 */
export default function ImageSourceSheet({ title, isVisible, onClose, onPick, extraActions = [] }) {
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

  async function pickImage(source) {
    try {
      const { status, image } = await imagePicker.pickImage(source);
      if (status === 'denied') offerSettings();
      if (status === 'picked') onPick(await imagePicker.prepareUpload(image));
    } catch {
      showToast(t('media.pickFailed'), { isError: true });
    }
  }

  return (
    <ActionSheet
      title={title ?? t('media.addPhoto')}
      isVisible={isVisible}
      onClose={onClose}
      actions={[
        { icon: 'camera-outline', label: t('media.takePhoto'), onPress: () => pickImage('camera') },
        {
          icon: 'image-outline',
          label: t('media.choosePhoto'),
          onPress: () => pickImage('library'),
        },
        ...extraActions,
      ]}
    />
  );
}
