import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../domain/limits.js';
import { getMediaSource } from '../../api/media.js';
import AppText from '../../components/AppText.js';
import Field from '../../components/Field.js';
import Icon from '../../components/Icon.js';
import ImageSourceSheet from '../../components/ImageSourceSheet.js';
import MediaImage from '../../components/MediaImage.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import Touchable from '../../components/Touchable.js';
import { isolateLeftToRight } from '../../utils/format.js';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../utils/theme.js';
import { usePhotoTileSize } from './usePhotoTileSize.js';

/** Edits the photos of usePhotoDraft. */
export default function PhotoField({ draft, label, isDisabled }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tileSize = usePhotoTileSize();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { photos } = draft;
  const tile = [styles.tile, { width: tileSize, height: tileSize }];

  return (
    <Field
      label={label}
      hint={t('photo.moderationHint')}
      counter={isolateLeftToRight(`${photos.length} / ${LIMITS.reviewPhotoCount}`)}
    >
      <Row isWrapping>
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <MediaImage
              source={photo.file ?? getMediaSource(photo.key, { isThumbnail: true })}
              style={tile}
            />
            <Touchable
              aria-label={t('photo.remove', { position: index + 1 })}
              isDisabled={isDisabled}
              onPress={() => draft.removePhoto(photo)}
              style={styles.removeTarget}
            >
              <View style={[styles.removeDisc, { backgroundColor: colors.backdrop }]}>
                <Icon name="close" size={18} color="onHeader" />
              </View>
            </Touchable>
          </View>
        ))}
        {photos.length < LIMITS.reviewPhotoCount && (
          <Touchable
            isDisabled={isDisabled}
            onPress={() => setIsSheetVisible(true)}
            style={[tile, styles.addTile, { backgroundColor: colors.primaryTint }]}
          >
            <Icon name="camera-plus-outline" size={26} color="primary" />
            <AppText variant="badge" color="primary" isCentered maxFontSizeMultiplier={1.2}>
              {t('media.addPhoto')}
            </AppText>
          </Touchable>
        )}
      </Row>
      <ImageSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={draft.addFile}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.chip },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.xs },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: SPACING.xs, borderRadius: RADIUS.round },
});
