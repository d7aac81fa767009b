import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePlace } from '../../hooks/usePlace.js';
import { openTab } from '../../navigation/navigationRef.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import OfflineBanner from '../savedCity/OfflineBanner.js';
import PlaceHeader from './PlaceHeader.js';
import PlaceSections from './PlaceSections.js';

export default function PlaceDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { placeId, preview } = route.params;
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const query = usePlace(placeId);
  // A mistyped link gives a 400.
  const isMissing = [400, 404].includes(query.error?.status);

  return (
    <Screen
      isHeaderScrolling
      compactTitle={query.data && formatName(query.data)}
      header={<PlaceHeader place={query.data} preview={preview} />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {isMissing ? (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('errors.place_not_found')}
          action={{ label: t('placeDetail.searchInstead'), onPress: () => openTab('Search') }}
        />
      ) : (
        <QueryView query={query}>
          {(place) => (
            <>
              {isOffline ? (
                <OfflineBanner />
              ) : (
                <ErrorBanner error={query.error} onRetry={query.refetch} />
              )}
              <PlaceSections place={place} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
