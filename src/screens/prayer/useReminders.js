import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/DialogProvider.js';
import { useServices } from '../../hooks/useServices.js';
import {
  setPermissionStatus,
  updateReminder,
  useReminderStatusStore,
  useReminderStore,
} from '../../stores/reminderStore.js';

/** Reads and switches the reminders, asking for what the system needs. useReminderSync schedules them. */
export function useReminders() {
  const { t } = useTranslation();
  const { haptics, notifier } = useServices();
  const askConfirmation = useConfirmation();
  const reminders = useReminderStore((state) => state.reminders);
  const permissionStatus = useReminderStatusStore((state) => state.permissionStatus);

  async function requestPermission() {
    try {
      await notifier.setChannelName(t('reminder.channelName'));
      const status = await notifier.requestPermission();
      setPermissionStatus(status);
      return status === 'granted';
    } catch {
      useReminderStatusStore.setState({ hasSchedulingFailed: true });
      return false;
    }
  }

  async function offerExactAlarms() {
    if (!notifier.hasExactAlarmSetting() || useReminderStore.getState().hasOfferedExactAlarms)
      return;
    useReminderStore.setState({ hasOfferedExactAlarms: true });
    const isConfirmed = await askConfirmation({
      title: t('reminder.exactAlarmTitle'),
      message: t('reminder.exactAlarmMessage'),
      confirmLabel: t('action.openSettings'),
      cancelLabel: t('reminder.later'),
    });
    if (isConfirmed) await notifier.openExactAlarmSetting();
  }

  async function setReminderEnabled(prayer, enabled) {
    if (enabled && permissionStatus !== 'granted' && !(await requestPermission())) return;
    updateReminder(prayer, { enabled });
    haptics.tick();
    if (enabled) offerExactAlarms();
  }

  return {
    isDenied: permissionStatus === 'denied',
    /** A saved reminder that the system would not deliver is shown as off. */
    getReminder: (prayer) => ({
      isOn: reminders[prayer].enabled && permissionStatus === 'granted',
      offsetMin: reminders[prayer].offsetMin,
    }),
    setReminderEnabled,
  };
}
