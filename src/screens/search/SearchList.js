import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import EmptyState from '../../components/EmptyState.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import PagedList from '../../components/PagedList.js';
import PlaceCard from '../../components/PlaceCard.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOpenPlace } from '../../hooks/useOpenPlace.js';
import { usePlaceSearch } from '../../hooks/usePlaceSearch.js';
import { NO_FILTERS, recordCurrentQuery, updateFilters } from '../../stores/searchStore.js';
import { joinDetails } from '../../utils/format.js';
import { SPACING } from '../../utils/theme.js';
import OfflineBanner from '../savedCity/OfflineBanner.js';
import NoPlacesState from './NoPlacesState.js';

function hasFilters({ q, categories, language, openNow, hoursUnknown }) {
  return Boolean(q.trim() || categories.length > 0 || language || openNow || hoursUnknown);
}

export default function SearchList({ origin, filters, header }) {
  const { t } = useTranslation();
  const { formatDistance, formatName } = useFormat();
  const search = usePlaceSearch(origin, filters);
  const openPlace = useOpenPlace();
  const listRef = useRef(null);
  const nearestPlace = search.items?.[0];
  const summary =
    nearestPlace && t('search.withinRadius', { distance: formatDistance(search.radiusMeters) });
  useAnnouncement(nearestPlace && joinDetails([summary, formatName(nearestPlace)]));
  useScrollToTop(listRef);

  // The list keeps its offset when its items change, which would hide the nearest results.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters, origin.name]);

  const handlePress = useCallback(
    (place) => {
      recordCurrentQuery();
      openPlace(place);
    },
    [openPlace],
  );
  const renderPlace = useCallback(
    ({ item }) => <PlaceCard place={item} onPress={handlePress} />,
    [handlePress],
  );

  return (
    <PagedList
      ref={listRef}
      query={search}
      renderItem={renderPlace}
      header={
        <Column gap="sm" style={styles.header}>
          {header}
          <OfflineBanner />
          {summary && (
            <AppText variant="secondary" color="textSecondary">
              {summary}
            </AppText>
          )}
        </Column>
      }
      emptyState={
        hasFilters(filters) ? (
          <EmptyState
            icon="map-search-outline"
            title={t('search.noMatchTitle')}
            message={t('search.noMatchMessage')}
            action={{ label: t('search.clearFilters'), onPress: () => updateFilters(NO_FILTERS) }}
          />
        ) : (
          <NoPlacesState />
        )
      }
      footer={
        filters.openNow ? (
          <ListCard>
            <ListRow
              icon="clock-alert-outline"
              title={t('search.unknownHoursTitle')}
              subtitle={t('search.unknownHoursMessage')}
              onPress={() => updateFilters({ openNow: false, hoursUnknown: true })}
            />
          </ListCard>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.xs },
});
