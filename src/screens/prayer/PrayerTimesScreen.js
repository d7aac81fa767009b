import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, countDaysBetween } from '../../../domain/calendarDate.js';
import AppText from '../../components/AppText.js';
import Chip from '../../components/Chip.js';
import Column from '../../components/Column.js';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import { useForeground } from '../../hooks/useForeground.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { joinDetails } from '../../utils/format.js';
import Countdown from './Countdown.js';
import PeriodSwitcher from './PeriodSwitcher.js';
import PrayerDayCard from './PrayerDayCard.js';
import ReminderBanner from './ReminderBanner.js';
import SunArc from './SunArc.js';
import { usePrayerFormat } from './usePrayerFormat.js';
import { usePrayerSchedule } from './usePrayerSchedule.js';
import { useReminders } from './useReminders.js';

const RELATIVE_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const ARC_TEXT_PROPS = { color: 'onHeader', isCentered: true, maxFontSizeMultiplier: 1.1 };

export default function PrayerTimesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatHijriDate } = usePrayerFormat();
  const location = useUserLocation();
  const { method } = usePrayerSettings();
  const { today, nextEvent } = usePrayerSchedule();
  const { isDenied } = useReminders();
  // Null follows today across midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? today;
  const relativeDay = RELATIVE_DAYS[countDaysBetween(today, date)];
  // Whoever returns to the app must not mistake another day's times for today's.
  useForeground(() => setSelectedDate(null));

  function stepDate(dayCount) {
    const newDate = addDays(date, dayCount);
    setSelectedDate(newDate === today ? null : newDate);
  }

  const header = (
    <Header
      title={t('prayer.title')}
      hasBackButton={false}
      actions={
        <>
          <IconButton
            icon="calendar-month-outline"
            variant="header"
            label={t('prayer.monthTable')}
            onPress={() => navigation.navigate('PrayerMonth', { date })}
          />
          <IconButton
            icon="compass-outline"
            variant="header"
            label={t('qibla.title')}
            onPress={() => navigation.navigate('Qibla')}
          />
        </>
      }
    >
      <SunArc date={date}>
        {date === today ? (
          <Column accessible>
            <AppText variant="section" {...ARC_TEXT_PROPS}>
              {t(`prayerName.${nextEvent.prayer}`)}
            </AppText>
            <Countdown
              time={nextEvent.time}
              variant="secondary"
              weight="medium"
              {...ARC_TEXT_PROPS}
            />
          </Column>
        ) : (
          <Chip
            icon="calendar-today"
            label={t('prayer.showToday')}
            onPress={() => setSelectedDate(null)}
          />
        )}
      </SunArc>
      <PeriodSwitcher
        title={
          relativeDay
            ? t(`prayer.day.${relativeDay}`, { date: formatDate(date, 'dayMonth') })
            : formatDate(date, 'weekdayDayMonth')
        }
        subtitle={joinDetails([formatHijriDate(date), location.name])}
        previousLabel={t('prayer.previousDay')}
        nextLabel={t('prayer.nextDay')}
        onStep={stepDate}
      />
    </Header>
  );

  return (
    <Screen header={header} isHeaderScrolling>
      {/* A refusal is the user's own choice, so its notice does not push the times down. */}
      {!isDenied && <ReminderBanner />}
      <Column gap="sm">
        <PrayerDayCard date={date} isToday={date === today} nextEvent={nextEvent} />
        {isDenied ? (
          <ReminderBanner />
        ) : (
          <AppText variant="badge" weight="regular" color="textSecondary" isCentered>
            {t('reminder.hint')}
          </AppText>
        )}
      </Column>
      <ListCard>
        <ListRow
          icon="tune-variant"
          title={t(`prayerSettings.methods.${method}.name`)}
          subtitle={
            method === 'Diyanet' ? t('prayerSettings.notOfficial') : t('prayerSettings.summary')
          }
          onPress={() => navigation.navigate('PrayerSettings')}
        />
      </ListCard>
    </Screen>
  );
}
