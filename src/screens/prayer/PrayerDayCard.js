import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLocalTime } from '../../../domain/timeZones.js';
import Card from '../../components/Card.js';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { isRamadan } from '../../utils/hijriDate.js';
import { isFastingPrayer } from '../../utils/prayerSchedule.js';
import { PRAYERS, TIME_NAMES } from '../../utils/prayerTimes.js';
import PrayerRow from './PrayerRow.js';
import ReminderSheet from './ReminderSheet.js';
import { useDayTimes } from './useDayTimes.js';
import { useReminders } from './useReminders.js';

/** The six times of `date` with their reminders. */
export default function PrayerDayCard({ date, isToday, nextEvent }) {
  const { t } = useTranslation();
  const { timeZone } = useUserLocation();
  const { hijriCorrection } = usePrayerSettings();
  const { isDenied, getReminder, setReminderEnabled } = useReminders();
  const [editedPrayer, setEditedPrayer] = useState(null);
  const times = useDayTimes(date);

  function describeTime(name) {
    if (isFastingPrayer(name) && isRamadan(date, hijriCorrection))
      return t(`prayer.fasting.${name}`);
    return getLocalTime(times[name], timeZone).date > date ? t('prayer.afterMidnight') : null;
  }

  function createReminderProps(prayer) {
    const reminder = getReminder(prayer);
    return {
      ...reminder,
      isDisabled: isDenied,
      onToggle: () => setReminderEnabled(prayer, !reminder.isOn),
      onEdit: () => setEditedPrayer(prayer),
    };
  }

  return (
    <Card style={styles.card}>
      {isToday && nextEvent.date < date && (
        <PrayerRow
          name={nextEvent.prayer}
          time={nextEvent.time}
          note={t('prayer.tonight')}
          isNext
        />
      )}
      {TIME_NAMES.map((name) => (
        <PrayerRow
          key={name}
          name={name}
          time={times[name]}
          note={describeTime(name)}
          isNext={nextEvent.date === date && nextEvent.prayer === name}
          reminder={PRAYERS.includes(name) ? createReminderProps(name) : undefined}
        />
      ))}
      {editedPrayer && (
        <ReminderSheet
          prayer={editedPrayer}
          time={times[editedPrayer]}
          onClose={() => setEditedPrayer(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, gap: 0 },
});
