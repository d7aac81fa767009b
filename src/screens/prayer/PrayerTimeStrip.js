import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import { useTheme } from '../../components/ThemeContext.js';
import { RADIUS, SPACING } from '../../utils/theme.js';
import { useDayTimes } from './useDayTimes.js';
import { usePrayerFormat } from './usePrayerFormat.js';

/** The times `names` of `date` side by side, for a HeaderCard. */
export default function PrayerTimeStrip({ date, names, selectedName }) {
  const { colors } = useTheme();
  const { formatColumnName, formatTime } = usePrayerFormat();
  const times = useDayTimes(date);
  return (
    <View style={styles.strip}>
      {names.map((name) => {
        const isSelected = name === selectedName;
        const textProps = {
          color: isSelected ? 'onHeaderSelection' : 'onHeader',
          isCentered: true,
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
          maxFontSizeMultiplier: 1.3,
        };
        return (
          <View
            key={name}
            style={[styles.cell, isSelected && { backgroundColor: colors.headerSelection }]}
          >
            <AppText variant="badge" weight="regular" {...textProps}>
              {formatColumnName(name)}
            </AppText>
            <AppText variant="secondary" weight="bold" {...textProps}>
              {formatTime(times[name])}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  cell: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs, borderRadius: RADIUS.chip },
});
