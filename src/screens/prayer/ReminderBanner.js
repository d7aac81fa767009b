import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useServices } from '../../hooks/useServices.js';
import { refreshReminders, useReminderStatusStore } from '../../stores/reminderStore.js';

/** Says why reminders will not arrive. Renders nothing when they will. */
export default function ReminderBanner() {
  const { t } = useTranslation();
  const { system } = useServices();
  const { permissionStatus, hasSchedulingFailed } = useReminderStatusStore();

  if (permissionStatus === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title={t('reminder.deniedTitle')}
        message={t('reminder.deniedMessage')}
        action={{ label: t('action.openSettings'), onPress: system.openSettings }}
      />
    );
  }
  if (!hasSchedulingFailed) return null;
  return (
    <Banner
      tone="danger"
      title={t('reminder.failed')}
      action={{ label: t('action.retry'), onPress: refreshReminders }}
    />
  );
}
