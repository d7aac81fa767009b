import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState.js';
import ErrorBanner from '../../../components/ErrorBanner.js';
import QueryView from '../../../components/QueryView.js';
import Screen from '../../../components/Screen.js';
import PlaceOverviewHeader from '../../owner/PlaceOverviewHeader.js';
import PlaceBadges from './PlaceBadges.js';
import PlaceTools from './PlaceTools.js';
import { useModeratedPlace } from './useModeratedPlace.js';

export default function ModeratePlaceScreen({ navigation, route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const query = useModeratedPlace(placeId);
  const place = query.data;

  function renderPlace({ mergedIntoId }) {
    if (!mergedIntoId) return <PlaceTools place={place} />;
    return (
      <EmptyState
        icon="call-merge"
        title={t('moderation.merge.mergedTitle')}
        message={t('moderation.merge.mergedMessage')}
        action={{
          label: t('moderation.merge.openTarget'),
          onPress: () => navigation.setParams({ placeId: mergedIntoId }),
        }}
      />
    );
  }

  return (
    <Screen
      isHeaderScrolling
      onRefresh={query.refetch}
      header={
        <PlaceOverviewHeader title={t('moderation.place.title')} placeId={placeId} place={place}>
          <PlaceBadges place={place} />
        </PlaceOverviewHeader>
      }
    >
      {place && <ErrorBanner error={query.error} onRetry={query.refetch} />}
      <QueryView query={query}>{renderPlace}</QueryView>
    </Screen>
  );
}
