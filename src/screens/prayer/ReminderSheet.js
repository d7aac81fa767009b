import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import Sheet from '../../components/Sheet.js';
import Stepper from '../../components/Stepper.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useServices } from '../../hooks/useServices.js';
import { updateReminder } from '../../stores/reminderStore.js';
import { addMinutes } from '../../utils/prayerTimes.js';
import { MAXIMUM_OFFSET_MINUTES } from '../../utils/reminderNotifications.js';
import { describeOffset } from './describeOffset.js';
import ReminderBanner from './ReminderBanner.js';
import { usePrayerFormat } from './usePrayerFormat.js';
import { useReminders } from './useReminders.js';

const COMMON_OFFSETS = [0, 5, 10, 15, 30];

/** The reminder of one `prayer`. Its `time` on the shown day serves as the example. */
export default function ReminderSheet({ prayer, time, onClose }) {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { formatTime } = usePrayerFormat();
  const { isDenied, getReminder, setReminderEnabled } = useReminders();
  const { isOn, offsetMin } = getReminder(prayer);
  const prayerName = t(`prayerName.${prayer}`);

  function setOffset(minutes) {
    updateReminder(prayer, { offsetMin: minutes });
    // Whoever picks a time expects the reminder.
    if (!isOn && !isDenied) setReminderEnabled(prayer, true);
  }

  return (
    <Sheet title={t('reminder.forPrayer', { prayer: prayerName })} isVisible onClose={onClose}>
      <ReminderBanner />
      <ListCard>
        <SwitchRow
          title={t('reminder.remindMe')}
          subtitle={describeOffset(offsetMin, t)}
          isOn={isOn}
          isDisabled={isDenied}
          onChange={(enabled) => setReminderEnabled(prayer, enabled)}
        />
        <ListRow
          title={t('reminder.offset')}
          trailing={
            <Stepper
              label={t('reminder.offset')}
              value={offsetMin}
              valueLabel={String(offsetMin)}
              min={0}
              max={MAXIMUM_OFFSET_MINUTES}
              onChange={setOffset}
            />
          }
        />
      </ListCard>
      <SegmentedControl
        label={t('reminder.offset')}
        options={COMMON_OFFSETS.map((minutes) => ({ value: minutes, label: String(minutes) }))}
        value={offsetMin}
        onChange={setOffset}
      />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('reminder.example', {
          prayer: prayerName,
          time: formatTime(time),
          reminderTime: formatTime(addMinutes(time, -offsetMin)),
        })}
      </AppText>
      {isOn && notifier.hasExactAlarmSetting() && (
        <ListCard>
          <ListRow
            icon="alarm"
            title={t('reminder.lateTitle')}
            subtitle={t('reminder.lateMessage')}
            onPress={notifier.openExactAlarmSetting}
          />
        </ListCard>
      )}
      <Button label={t('action.done')} onPress={onClose} />
    </Sheet>
  );
}
