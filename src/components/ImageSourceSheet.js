import { useTranslation } from 'react-i18next';
import { useImagePicker } from '../hooks/useImagePicker.js';
import { useServices } from '../hooks/useServices.js';
import ActionSheet from './ActionSheet.js';

/**
 * Offers the camera and the library, and calls `onPick` with the resized file. Keep it mounted
 * while hidden. `extraActions` are further ActionSheet actions.
 */
export default function ImageSourceSheet({ title, isVisible, onClose, onPick, extraActions = [] }) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const pickImage = useImagePicker(async (image) => onPick(await imagePicker.prepareUpload(image)));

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
