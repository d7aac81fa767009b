import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/errorMessages.js';
import EmptyState from './EmptyState.js';

/** Takes the place of content that could not be loaded. */
export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error.code === 'network';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? t('state.offlineTitle') : t('state.errorTitle')}
      message={getErrorMessage(error, t)}
      action={{ label: t('action.retry'), onPress: onRetry }}
    />
  );
}
