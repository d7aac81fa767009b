import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorBanner from '../../components/ErrorBanner.js';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import LocationButton from '../../components/LocationButton.js';
import PlaceCard from '../../components/PlaceCard.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { useOpenPlace } from '../../hooks/useOpenPlace.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { NO_FILTERS, startNearbySearch } from '../../stores/searchStore.js';
import HomeDateLine from '../prayer/HomeDateLine.js';
import NextPrayerCard from '../prayer/NextPrayerCard.js';
import OfflineBanner from '../savedCity/OfflineBanner.js';
import NoPlacesState from '../search/NoPlacesState.js';
import ShortcutTiles from './ShortcutTiles.js';
import { useHomePlaces } from './useHomePlaces.js';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const location = useUserLocation();
  const homePlaces = useHomePlaces(location);
  const openPlace = useOpenPlace();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  function openSearch() {
    startNearbySearch(NO_FILTERS);
    navigation.navigate('Search');
  }

  function renderPlaces(places) {
    if (places.length === 0) return <NoPlacesState />;
    return (
      <Section
        title={location.isDevicePosition ? t('home.nearYou') : t('home.nearCentre')}
        action={{ label: t('action.seeAll'), onPress: openSearch }}
      >
        <ErrorBanner error={homePlaces.error} onRetry={homePlaces.refetch} />
        {places.map((place) => (
          <PlaceCard
            key={place.id}
            place={place}
            caption={place === homePlaces.nearestMosque ? t('home.nearestMosque') : undefined}
            onPress={openPlace}
          />
        ))}
      </Section>
    );
  }

  return (
    <Screen
      isHeaderScrolling
      scrollRef={scrollRef}
      onRefresh={homePlaces.refetch}
      header={
        <Header
          hasBackButton={false}
          leading={
            <LocationButton name={location.name} onPress={() => navigation.navigate('CityPicker')}>
              <HomeDateLine />
            </LocationButton>
          }
          actions={
            <IconButton
              icon="compass-outline"
              variant="header"
              label={t('home.qibla')}
              onPress={() => navigation.navigate('Qibla')}
            />
          }
        >
          <NextPrayerCard nearestMosque={homePlaces.nearestMosque} />
        </Header>
      }
    >
      <OfflineBanner />
      <ShortcutTiles />
      <QueryView query={homePlaces}>{renderPlaces}</QueryView>
    </Screen>
  );
}
