import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge.js';
import EmptyState from '../../../components/EmptyState.js';
import ErrorBanner from '../../../components/ErrorBanner.js';
import HalalBadge from '../../../components/HalalBadge.js';
import Header from '../../../components/Header.js';
import IconButton from '../../../components/IconButton.js';
import QueryView from '../../../components/QueryView.js';
import Row from '../../../components/Row.js';
import Screen from '../../../components/Screen.js';
import { useNow } from '../../../hooks/useNow.js';
import PlaceHeaderCard from '../../owner/PlaceHeaderCard.js';
import PlaceStatusBadge from './PlaceStatusBadge.js';
import PlaceTools from './PlaceTools.js';
import { useModeratedPlace } from './useModeratedPlace.js';

export default function ModeratePlaceScreen({ navigation, route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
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
        <Header
          title={t('moderation.place.title')}
          actions={
            <IconButton
              icon="eye-outline"
              variant="header"
              label={t('owner.manage.viewPage')}
              onPress={() => navigation.navigate('PlaceDetail', { placeId })}
            />
          }
        >
          {place && (
            <PlaceHeaderCard place={place}>
              <Row isWrapping>
                <PlaceStatusBadge status={place.status} />
                {place.halalStatus !== 'unverified' && <HalalBadge place={place} now={now} />}
                {place.owner && (
                  <Badge tone="info" icon="account-check" label={t('moderation.place.claimed')} />
                )}
              </Row>
            </PlaceHeaderCard>
          )}
        </Header>
      }
    >
      {place && <ErrorBanner error={query.error} onRetry={query.refetch} />}
      <QueryView query={query}>{renderPlace}</QueryView>
    </Screen>
  );
}
