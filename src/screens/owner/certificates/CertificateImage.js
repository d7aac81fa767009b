import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMediaSource } from '../../../api/media.js';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import MediaImage from '../../../components/MediaImage.js';
import PhotoViewer from '../../../components/PhotoViewer.js';
import Row from '../../../components/Row.js';
import Touchable from '../../../components/Touchable.js';
import { RADIUS, SPACING } from '../../../utils/theme.js';

/** The photo of a certificate, which opens full screen. */
export default function CertificateImage({ imageKey, aspectRatio }) {
  const { t } = useTranslation();
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const source = getMediaSource(imageKey);
  return (
    <>
      <Touchable onPress={() => setIsViewerVisible(true)} style={styles.button}>
        <MediaImage
          source={source}
          contentFit="contain"
          label={t('owner.certificate.photo')}
          style={[styles.image, { aspectRatio }]}
        />
        <Row gap="xs" style={styles.caption}>
          <Icon name="magnify-plus-outline" size={18} color="primary" />
          <AppText variant="secondary" weight="medium" color="primary">
            {t('owner.certificate.enlarge')}
          </AppText>
        </Row>
      </Touchable>
      {isViewerVisible && (
        <PhotoViewer
          sources={[source]}
          initialIndex={0}
          onClose={() => setIsViewerVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACING.sm, marginTop: SPACING.xs },
  image: { width: '100%', borderRadius: RADIUS.chip },
  caption: { justifyContent: 'center' },
});
