import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import Header from '../../components/Header.js';
import HeaderCard from '../../components/HeaderCard.js';
import Screen from '../../components/Screen.js';
import { useToast } from '../../components/ToastProvider.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSavedCityDownload } from '../../hooks/useSavedCityDownload.js';
import { useStorageStatusStore } from '../../stores/createStore.js';
import { selectIsCityUnsaved, useSavedCityStore } from '../../stores/savedCityStore.js';
import { joinDetails } from '../../utils/format.js';
import SavedPrayerTimes from './SavedPrayerTimes.js';

export default function SavedCityScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatName, formatTimestamp } = useFormat();
  const showToast = useToast();
  const savedCity = useSavedCityStore((state) => state.savedCity);
  const isUnsaved = useStorageStatusStore(selectIsCityUnsaved);
  const download = useSavedCityDownload();

  async function handleUpdate() {
    const { isSuccess } = await download.refetch();
    if (isSuccess && !selectIsCityUnsaved(useStorageStatusStore.getState()))
      showToast(t('savedCity.updated'));
  }

  function getTitle() {
    if (!savedCity) return t('savedCity.noCopy');
    return savedCity.city ? formatName(savedCity.city) : t('location.current');
  }

  return (
    <Screen
      isHeaderScrolling
      compactTitle={t('savedCity.title')}
      header={
        <Header title={t('savedCity.title')}>
          <HeaderCard>
            <AppText variant="title" color="onHeader">
              {getTitle()}
            </AppText>
            {savedCity && (
              <AppText variant="secondary" color="onHeaderSecondary">
                {joinDetails([
                  t('cityPicker.placeCount', { count: savedCity.places.length }),
                  t('savedCity.savedOn', { date: formatTimestamp(savedCity.savedAt) }),
                ])}
              </AppText>
            )}
          </HeaderCard>
        </Header>
      }
    >
      {isUnsaved ? (
        <Banner tone="danger" message={t('state.storageFailed')} />
      ) : (
        <Banner icon="cloud-check-outline" message={t('savedCity.explanation')} />
      )}
      {savedCity?.isTruncated && (
        <Banner
          tone="warning"
          message={t('savedCity.truncated', { total: savedCity.places.length })}
        />
      )}
      <ErrorBanner error={download.error} />
      <Button
        icon="refresh"
        label={t('savedCity.update')}
        isLoading={download.isFetching}
        onPress={handleUpdate}
      />
      <Button
        variant="secondary"
        icon="map-marker-outline"
        label={t('cityPicker.hint')}
        onPress={() => navigation.navigate('CityPicker')}
      />
      <SavedPrayerTimes />
    </Screen>
  );
}
