import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../utils/theme.js';
import { useTheme } from './ThemeContext.js';

/** The progress of an upload, from 0 to 1. */
export default function ProgressBar({ progress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ width: `${percentage}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
});
