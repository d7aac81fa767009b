import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../components/ThemeContext.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { RADIUS } from '../../utils/theme.js';

/** How much of the interval between two prayers has passed. */
export default function PrayerProgress({ startTime, endTime }) {
  const { colors } = useTheme();
  const percentage = useClockValue((now) =>
    Math.floor((100 * (now - startTime)) / (endTime - startTime)),
  );
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.headerControl }]}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
});
