import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { joinDetails } from '../../utils/format.js';
import { isFriday } from '../../utils/prayerSchedule.js';
import { TIME_NAMES } from '../../utils/prayerTimes.js';
import { RADIUS, SPACING } from '../../utils/theme.js';
import { useDayTimes } from './useDayTimes.js';
import { usePrayerFormat } from './usePrayerFormat.js';

export const MONTH_ROW_HEIGHT = 46;
export const DAY_COLUMN_WIDTH = 50;
export const CELL_TEXT_PROPS = {
  isCentered: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
};

export default function MonthRow({ date, isToday }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const { formatTime, formatHijriDate } = usePrayerFormat();
  const times = useDayTimes(date);
  const color = isToday ? 'onAccent' : 'text';
  const label = joinDetails([
    formatDate(date, 'weekdayDayMonth'),
    formatHijriDate(date),
    ...TIME_NAMES.map((name) => `${t(`prayerName.${name}`)} ${formatTime(times[name])}`),
  ]);

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[
        styles.row,
        isFriday(date) && { backgroundColor: colors.primaryTint },
        isToday && { backgroundColor: colors.accent },
      ]}
    >
      <View style={styles.day}>
        <AppText variant="secondary" weight="bold" color={color} {...CELL_TEXT_PROPS}>
          {Number(date.slice(8))}
        </AppText>
        <AppText
          variant="badge"
          weight="regular"
          color={isToday ? color : 'textSecondary'}
          {...CELL_TEXT_PROPS}
        >
          {formatDate(date, 'weekday')}
        </AppText>
      </View>
      {TIME_NAMES.map((name) => (
        <AppText
          key={name}
          variant="secondary"
          weight={isToday ? 'medium' : 'regular'}
          color={name === 'sunrise' && !isToday ? 'textSecondary' : color}
          style={styles.time}
          {...CELL_TEXT_PROPS}
        >
          {formatTime(times[name])}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MONTH_ROW_HEIGHT,
    marginHorizontal: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  day: { width: DAY_COLUMN_WIDTH },
  time: { flex: 1 },
});
