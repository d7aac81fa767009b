import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../components/Header.js';
import LocationButton from '../../components/LocationButton.js';
import Screen from '../../components/Screen.js';
import SearchField from '../../components/SearchField.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import {
  recordCurrentQuery,
  selectSearchView,
  updateFilters,
  useSearchStore,
} from '../../stores/searchStore.js';
import FilterChips from './FilterChips.js';
import RecentSearches from './RecentSearches.js';
import SearchList from './SearchList.js';
import SearchMap from './SearchMap.js';

// On a narrow screen, or beside a longer city name, the view toggle drops its labels.
const SHORT_NAME_LENGTH = 11;

export default function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { filters, view, browsedCity } = useSearchStore();
  const isNarrow = useIsNarrow();
  const userLocation = useUserLocation();
  const [isTyping, setIsTyping] = useState(false);
  const origin = browsedCity ?? userLocation;

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          hasBackButton={false}
          leading={
            <LocationButton
              name={formatName(origin)}
              onPress={() => navigation.navigate('CityPicker', { isForSearch: true })}
            />
          }
          actions={
            <SegmentedControl
              variant="header"
              isIconOnly={isNarrow || formatName(origin).length > SHORT_NAME_LENGTH}
              label={t('search.view')}
              value={view}
              onChange={selectSearchView}
              options={[
                { value: 'list', label: t('search.list'), icon: 'format-list-bulleted' },
                { value: 'map', label: t('search.map'), icon: 'map-outline' },
              ]}
            />
          }
        >
          <SearchField
            label={t('search.fieldLabel')}
            value={filters.q}
            onChangeText={(q) => updateFilters({ q })}
            onFocus={() => setIsTyping(true)}
            onBlur={() => setIsTyping(false)}
            onSubmitEditing={recordCurrentQuery}
          />
        </Header>
      }
    >
      {view === 'list' ? (
        <SearchList
          origin={origin}
          filters={filters}
          header={
            <>
              {isTyping && filters.q === '' && <RecentSearches />}
              <FilterChips filters={filters} />
            </>
          }
        />
      ) : (
        // A new city starts a new map, while a small move of the device leaves the view alone.
        <SearchMap
          key={origin.isDevicePosition ? 'device' : `${origin.lat},${origin.lng}`}
          origin={origin}
          filters={filters}
        />
      )}
    </Screen>
  );
}
