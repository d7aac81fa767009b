import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMediaSource } from '../../api/media.js';
import Icon from '../../components/Icon.js';
import MediaImage from '../../components/MediaImage.js';
import { useTheme } from '../../components/ThemeContext.js';
import Touchable from '../../components/Touchable.js';
import { joinDetails } from '../../utils/format.js';
import { RADIUS, SPACING } from '../../utils/theme.js';

const STATUS_ICONS = { pending: 'clock-outline', hidden: 'eye-off-outline' };

/** A square photo that opens the viewer. A pending or hidden photo carries a mark. */
export default function PhotoThumbnail({ photo, size, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const statusIcon = STATUS_ICONS[photo.status];
  const label = joinDetails([
    t('photo.by', { name: photo.authorName }),
    statusIcon && t(`photo.status.${photo.status}`),
  ]);
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <MediaImage
        source={getMediaSource(photo.key, { isThumbnail: true })}
        style={[styles.image, { width: size, height: size }]}
      />
      {statusIcon && (
        <View style={[styles.status, { backgroundColor: colors.warningTint }]}>
          <Icon name={statusIcon} size={16} color="warning" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: RADIUS.chip },
  status: {
    position: 'absolute',
    bottom: SPACING.xs,
    start: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
