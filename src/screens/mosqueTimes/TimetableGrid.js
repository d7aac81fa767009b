import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TIME_NAMES_BY_KIND } from '../../../domain/mosqueTimes.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Divider from '../../components/Divider.js';
import Icon from '../../components/Icon.js';
import { SPACING } from '../../utils/theme.js';
import TimetableGridRow, { DATE_COLUMN_WIDTH } from './TimetableGridRow.js';

/**
 * A table with a row for each of `days`, which are `{ date, fajr, ... }`.
 *
 * @param {(date: string) => boolean} [props.isFlagged] marks the days that a warning names
 */
export default function TimetableGrid({ days, kind, today, isFlagged, onPressDay }) {
  const { t } = useTranslation();
  const names = TIME_NAMES_BY_KIND[kind];
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.heading}>
        {names.map((name) => (
          <View key={name} style={styles.headingCell}>
            {name === 'sunrise' ? (
              <Icon name="weather-sunset-up" size={17} color="textSecondary" />
            ) : (
              <AppText
                variant="badge"
                color="textSecondary"
                maxFontSizeMultiplier={1.1}
                style={styles.headingText}
              >
                {t(`prayerName.${name}`)}
              </AppText>
            )}
          </View>
        ))}
      </View>
      <Divider />
      {days.map((day) => (
        <TimetableGridRow
          key={day.date}
          day={day}
          names={names}
          isToday={day.date === today}
          isFlagged={isFlagged?.(day.date)}
          onPress={onPressDay}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.xs },
  heading: { flexDirection: 'row', paddingStart: DATE_COLUMN_WIDTH, paddingVertical: SPACING.sm },
  headingCell: { flex: 1, alignItems: 'center' },
  // A long name may reach into the spare width of its neighbours.
  headingText: { marginHorizontal: -SPACING.sm, fontSize: 10 },
});
