import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormat } from '../../hooks/useFormat.js';
import { getTimetableErrorMessage } from './timetableMessages.js';

/** Shows a failed write of useWrite. After a stale save, `onReload` gets the latest version. */
export default function SaveErrorBanner({ write, onReload }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { error } = write;
  const isStale = error?.code === 'stale_version';
  const isRefusal = error?.status === 422;
  const message = isStale || isRefusal ? getTimetableErrorMessage(error, t, formatDate) : null;
  useAnnouncement(message);

  if (!message) return <ErrorBanner error={error} onRetry={write.retry} />;
  return (
    <Banner
      tone={isStale ? 'warning' : 'danger'}
      message={message}
      action={isStale ? { label: t('mosqueTimes.reload'), onPress: onReload } : null}
    />
  );
}
