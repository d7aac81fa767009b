import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import ErrorBanner from '../../../components/ErrorBanner.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

/** Takes the place of a form's footer after a save from a stale copy. */
export default function ReloadFooter({ error, isPending, onReload }) {
  const { t } = useTranslation();
  const message = t('errors.stale_version');
  useAnnouncement(message);
  return (
    <>
      <Banner tone="warning" icon="sync-alert" message={message} />
      <ErrorBanner error={error} />
      <Button
        icon="refresh"
        label={t('owner.conflict.load')}
        isLoading={isPending}
        onPress={onReload}
      />
    </>
  );
}
