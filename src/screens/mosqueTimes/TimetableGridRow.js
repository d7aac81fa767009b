import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { getWeekdayIndex } from '../../../domain/calendarDate.js';
import { FRIDAY_INDEX } from '../../../domain/mosqueTimes.js';
import { WEEKDAYS } from '../../../domain/openingHours.js';
import AppText from '../../components/AppText.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { SPACING, TOUCH_TARGET } from '../../utils/theme.js';

export const DATE_COLUMN_WIDTH = 40;

function selectColors({ isFlagged, isToday, isFriday }) {
  if (isFlagged) return { background: 'warningTint', foreground: 'warning' };
  if (isToday) return { background: 'successTint', foreground: 'success' };
  return { background: isFriday ? 'muted' : 'card', foreground: 'text' };
}

export default function TimetableGridRow({ day, names, isToday, isFlagged, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const weekdayIndex = getWeekdayIndex(day.date);
  const isFriday = weekdayIndex === FRIDAY_INDEX;
  const { background, foreground } = selectColors({ isFlagged, isToday, isFriday });
  const descriptions = [
    formatDate(day.date, 'weekdayDayMonth'),
    ...[...names, 'jumuah']
      .filter((name) => day[name])
      .map((name) => `${t(`prayerName.${name}`)} ${day[name]}`),
  ];
  const label = descriptions.join(', ');
  const textProps = { variant: 'secondary', color: foreground, maxFontSizeMultiplier: 1.1 };

  const cells = (
    <>
      <View style={styles.cells}>
        <View style={styles.date}>
          <AppText {...textProps} weight="bold">
            {Number(day.date.slice(8))}
          </AppText>
          <AppText {...textProps} color="textSecondary" numberOfLines={1} style={styles.weekday}>
            {t(`weekdayShort.${WEEKDAYS[weekdayIndex]}`)}
          </AppText>
        </View>
        {names.map((name) => (
          <View key={name} style={styles.time}>
            <AppText
              {...textProps}
              variant="badge"
              weight={isToday ? 'bold' : 'regular'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {day[name] ?? '–'}
            </AppText>
          </View>
        ))}
      </View>
      {day.jumuah && (
        <AppText {...textProps} variant="badge" isCentered style={styles.jumuah}>
          {t('place.jumuahAt', { time: day.jumuah })}
        </AppText>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        role="group"
        aria-label={label}
        style={[styles.row, { backgroundColor: colors[background] }]}
      >
        {cells}
      </View>
    );
  }
  // The button lies behind the cells, so that its name is the label and not the bare times.
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress(day.date)}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          styles.row,
          { backgroundColor: colors[pressed ? 'primaryTint' : background] },
        ]}
      />
      <View aria-hidden style={styles.overlay}>
        {cells}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: 10 },
  overlay: { pointerEvents: 'none' },
  cells: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  date: { width: DATE_COLUMN_WIDTH, alignItems: 'center' },
  weekday: { fontSize: 10, lineHeight: 14 },
  time: { flex: 1, alignItems: 'center' },
  jumuah: { paddingBottom: SPACING.xs },
});
