import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getMediaSource } from '../../../api/media.js';
import MediaImage from '../../../components/MediaImage.js';
import PhotoViewer from '../../../components/PhotoViewer.js';
import Touchable from '../../../components/Touchable.js';
import { RADIUS } from '../../../utils/theme.js';

/** An upload that opens full-screen. It is never cropped, since all of it is being judged. */
export default function ImagePreview({ mediaKey, label, isSmall = false }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsViewerOpen(true)}>
        <MediaImage
          source={getMediaSource(mediaKey, { isThumbnail: isSmall })}
          contentFit="contain"
          style={[styles.image, isSmall && styles.smallImage]}
        />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer sources={[getMediaSource(mediaKey)]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.chip },
  smallImage: { width: 88 },
});
