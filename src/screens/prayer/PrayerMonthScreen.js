import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Divider from '../../components/Divider.js';
import Header from '../../components/Header.js';
import Icon from '../../components/Icon.js';
import Screen from '../../components/Screen.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { addMonths, listMonthDates } from '../../utils/calendarMonth.js';
import { joinDetails } from '../../utils/format.js';
import { TIME_NAMES } from '../../utils/prayerTimes.js';
import { SPACING } from '../../utils/theme.js';
import MonthRow, { CELL_TEXT_PROPS, DAY_COLUMN_WIDTH, MONTH_ROW_HEIGHT } from './MonthRow.js';
import PeriodSwitcher from './PeriodSwitcher.js';
import { TIME_ICONS } from './timeIcons.js';
import { usePrayerFormat } from './usePrayerFormat.js';

const ROWS_ABOVE_TODAY = 3;

export default function PrayerMonthScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatHijriDate, formatColumnName } = usePrayerFormat();
  const location = useUserLocation();
  const { method } = usePrayerSettings();
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef(null);
  const today = useToday(location.timeZone);
  const [month, setMonth] = useState((route.params?.date ?? today).slice(0, 7));
  const dates = listMonthDates(month);

  function scrollToToday() {
    const rowIndex = Math.max(0, dates.indexOf(today) - ROWS_ABOVE_TODAY);
    scrollViewRef.current?.scrollTo({ y: rowIndex * MONTH_ROW_HEIGHT, animated: false });
  }

  const header = (
    <Header
      title={t('prayer.monthTable')}
      subtitle={joinDetails([location.name, t(`prayerSettings.methods.${method}.name`)])}
    >
      <PeriodSwitcher
        title={formatDate(dates[0], 'monthYear')}
        subtitle={t('hijri.range', {
          start: formatHijriDate(dates[0], 'dayMonth'),
          end: formatHijriDate(dates.at(-1)),
        })}
        previousLabel={t('prayer.previousMonth')}
        nextLabel={t('prayer.nextMonth')}
        onStep={(step) => setMonth(addMonths(month, step))}
      />
    </Header>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <View aria-hidden style={styles.columns}>
        {TIME_NAMES.map((name) => (
          <View key={name} style={styles.column}>
            <Icon name={TIME_ICONS[name]} size={18} color="primary" />
            <AppText
              variant="badge"
              color="textSecondary"
              style={styles.columnName}
              {...CELL_TEXT_PROPS}
            >
              {formatColumnName(name)}
            </AppText>
          </View>
        ))}
      </View>
      <Divider />
      <ScrollView
        key={month}
        ref={scrollViewRef}
        tabIndex={0}
        onContentSizeChange={scrollToToday}
        contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom: SPACING.lg + bottomInset }}
      >
        {dates.map((date) => (
          <MonthRow key={date} date={date} isToday={date === today} />
        ))}
        <AppText variant="secondary" color="textSecondary" isCentered style={styles.note}>
          {t('prayer.calculatedNote')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.xs + DAY_COLUMN_WIDTH,
    paddingEnd: SPACING.xs,
  },
  column: { flex: 1, alignItems: 'center' },
  columnName: { fontSize: 10 },
  note: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
