import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeDistanceMeters } from '../../../domain/distance.js';
import Banner from '../../components/Banner.js';
import EmptyState from '../../components/EmptyState.js';
import Header from '../../components/Header.js';
import PagedList from '../../components/PagedList.js';
import PlaceCard from '../../components/PlaceCard.js';
import Screen from '../../components/Screen.js';
import { useFavouriteSync } from '../../hooks/useFavouriteSync.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { openTab } from '../../navigation/navigationRef.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import { useFavouritesStore } from '../../stores/favouritesStore.js';

export default function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const userLocation = useUserLocation();
  const savedPlaces = useFavouritesStore((state) => state.places);
  const { isLoading, error, refetch } = useFavouriteSync();
  const places = useMemo(
    () =>
      savedPlaces.map((place) => ({
        ...place,
        distanceMeters: computeDistanceMeters(userLocation, place),
      })),
    [savedPlaces, userLocation],
  );
  const isListKnown = places.length > 0 || isOffline || !(isLoading || error);

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('favourite.title')}
          subtitle={places.length > 0 && t('favourite.count', { count: places.length })}
        />
      }
    >
      <PagedList
        query={{
          items: isListKnown ? places : undefined,
          error: isOffline ? null : error,
          refetch,
        }}
        header={
          isOffline ? (
            <Banner tone="warning" icon="cloud-off-outline" message={t('favourite.offline')} />
          ) : null
        }
        renderItem={({ item }) => (
          <PlaceCard
            place={item}
            onPress={({ id }) => navigation.navigate('PlaceDetail', { placeId: id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t('favourite.emptyTitle')}
            message={t('favourite.emptyMessage')}
            action={{ label: t('contribution.findPlace'), onPress: () => openTab('Search') }}
          />
        }
      />
    </Screen>
  );
}
