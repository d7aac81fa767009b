import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { getErrorMessage } from '../utils/errorMessages.js';
import Banner from './Banner.js';

/** Shows a failed request, or nothing when `error` is null. Retry is offered where it can help. */
export default function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  const message = error && getErrorMessage(error, t);
  useAnnouncement(message);
  if (!error) return null;

  const isOffline = error.code === 'offline' || error.code === 'network';
  const canRetry = onRetry && (!error.status || error.status >= 500);
  return (
    <Banner
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'cloud-off-outline' : undefined}
      message={message}
      action={canRetry ? { label: t('action.retry'), onPress: onRetry } : null}
    />
  );
}
