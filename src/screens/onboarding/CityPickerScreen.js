import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchCities } from '../../api/cities.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Header from '../../components/Header.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import SearchField from '../../components/SearchField.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useLocateDevice } from '../../hooks/useLocateDevice.js';
import { useServices } from '../../hooks/useServices.js';
import { selectCity } from '../../stores/locationStore.js';
import { browseCity, useSearchStore } from '../../stores/searchStore.js';
import CityList from './CityList.js';
import OwnCityButton from './OwnCityButton.js';

/** Sets the user's city or, with the `isForSearch` parameter, only the city that Search shows. */
export default function CityPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { locateDevice, isLocating } = useLocateDevice();
  const [locationProblem, setLocationProblem] = useState(route.params?.locationProblem);
  const isForSearch = route.params?.isForSearch === true;
  const isBrowsing = useSearchStore((state) => state.browsedCity !== null);
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useQuery({
    queryKey: ['cities', searchText],
    queryFn: ({ signal }) => fetchCities(searchText, { signal }),
    placeholderData: keepPreviousData,
  });

  function closePicker(browsedCity) {
    browseCity(browsedCity);
    // During onboarding the navigator moves on by itself.
    if (route.name === 'CityPicker') navigation.goBack();
  }

  function handleSelect(city) {
    if (isForSearch) return closePicker(city);
    selectCity(city);
    return closePicker(null);
  }

  async function handleLocate() {
    const outcome = await locateDevice();
    if (outcome === 'located') closePicker(null);
    else setLocationProblem(outcome);
  }

  return (
    <Screen
      header={
        <Header title={t('cityPicker.title')}>
          <SearchField
            label={t('cityPicker.searchLabel')}
            value={text}
            onChangeText={setText}
            autoCapitalize="words"
          />
        </Header>
      }
    >
      {isForSearch && isBrowsing && <OwnCityButton onPress={() => closePicker(null)} />}
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('cityPicker.useLocation')}
        isLoading={isLocating}
        onPress={handleLocate}
      />
      {locationProblem === 'denied' && (
        <Banner
          tone="warning"
          message={t('cityPicker.locationDenied')}
          action={{ label: t('action.openSettings'), onPress: system.openSettings }}
        />
      )}
      {locationProblem === 'unavailable' && (
        <Banner tone="warning" message={t('cityPicker.locationUnavailable')} />
      )}
      <QueryView query={query}>
        {(cities) =>
          cities.length > 0 ? (
            <CityList cities={cities} onSelect={handleSelect} />
          ) : (
            <EmptyState
              icon="city-variant-outline"
              title={t('cityPicker.emptyTitle')}
              message={t('cityPicker.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
