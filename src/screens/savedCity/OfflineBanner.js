import { differenceInDays } from 'date-fns/differenceInDays';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import { useSavedCityStore } from '../../stores/savedCityStore.js';

/** Says what the screen is showing while offline, and renders nothing otherwise. */
export default function OfflineBanner() {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const now = useNow();
  const isOffline = useIsOffline();
  const savedCity = useSavedCityStore((state) => state.savedCity);
  if (!isOffline) return null;
  if (!savedCity) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('savedCity.offlineWithoutCopy')}
        message={t('savedCity.stillWorks')}
      />
    );
  }

  const name = savedCity.city ? formatName(savedCity.city) : t('location.current');
  const dayCount = differenceInDays(now, savedCity.savedAt);
  const age =
    dayCount > 0
      ? t('savedCity.savedDaysAgo', { name, count: dayCount })
      : t('savedCity.savedRecently', { name });
  const message = savedCity.isTruncated
    ? `${age}\n${t('savedCity.truncated', { total: savedCity.places.length })}`
    : age;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('savedCity.offlineTitle')}
      message={message}
    />
  );
}
