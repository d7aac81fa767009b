import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getLocalTime } from '../../../domain/timeZones.js';
import EmptyState from '../../components/EmptyState.js';
import { useServices } from '../../hooks/useServices.js';

export default function LimitReached({ quota }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { time } = getLocalTime(new Date(quota.resetsAt), system.getTimeZone());
  return (
    <EmptyState
      icon="timer-sand"
      tone="warning"
      title={t('scanner.limit.title')}
      message={t('scanner.limit.message', { limit: quota.limit, time })}
      action={{
        icon: 'history',
        label: t('scanner.history.title'),
        onPress: () => navigation.navigate('ScanHistory'),
      }}
    />
  );
}
