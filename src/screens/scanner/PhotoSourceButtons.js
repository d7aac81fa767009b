import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import { useImagePicker } from '../../hooks/useImagePicker.js';
import { RADIUS } from '../../utils/theme.js';

export default function PhotoSourceButtons({ onPick }) {
  const { t } = useTranslation();
  const pickImage = useImagePicker(onPick);
  return (
    <Row>
      <Button
        icon="camera-outline"
        label={t('scanner.photo.take')}
        onPress={() => pickImage('camera')}
        style={styles.camera}
      />
      <IconButton
        variant="tinted"
        icon="image-outline"
        label={t('media.choosePhoto')}
        onPress={() => pickImage('library')}
        style={styles.library}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  library: { width: 52, height: 48, borderRadius: RADIUS.card },
});
