import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchNearbyPlaces } from '../../../api/places.js';
import Banner from '../../../components/Banner.js';
import EmptyState from '../../../components/EmptyState.js';
import Header from '../../../components/Header.js';
import QueryView from '../../../components/QueryView.js';
import Screen from '../../../components/Screen.js';
import SearchField from '../../../components/SearchField.js';
import Section from '../../../components/Section.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { useFormat } from '../../../hooks/useFormat.js';
import NearbyPlaceList from './NearbyPlaceList.js';
import { useModeratedPlace } from './useModeratedPlace.js';

/** Picks the place that the duplicate `placeId` is merged into. */
export default function MergePlaceScreen({ navigation, route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const placeQuery = useModeratedPlace(placeId);
  const place = placeQuery.data;
  const searchQuery = useQuery({
    queryKey: ['moderation', 'mergeTargets', placeId, q],
    queryFn: ({ signal }) => fetchNearbyPlaces(place, { q }, { signal }),
    enabled: Boolean(place && q),
  });

  function selectTarget(target) {
    navigation.replace('ModerationDecision', {
      action: 'merge_place',
      id: placeId,
      subject: t('moderation.merge.subject', {
        duplicate: formatName(place),
        target: formatName(target),
      }),
      fields: { version: place.version, targetId: target.id },
    });
  }

  function renderTargets(title, places) {
    const targets = places.filter((target) => target.id !== placeId);
    if (targets.length === 0) {
      return (
        <EmptyState
          icon="map-search-outline"
          tone="info"
          title={t('moderation.merge.emptyTitle')}
          message={t('moderation.merge.emptyMessage')}
        />
      );
    }
    return (
      <Section title={title}>
        <NearbyPlaceList places={targets} onPress={selectTarget} />
      </Section>
    );
  }

  return (
    <Screen
      header={
        <Header title={t('moderation.action.merge_place')} subtitle={place && formatName(place)}>
          <SearchField label={t('moderation.search')} value={text} onChangeText={setText} />
        </Header>
      }
    >
      <Banner icon="call-merge" message={t('moderation.merge.hint')} />
      {place && q ? (
        <QueryView query={searchQuery}>
          {({ items }) => renderTargets(t('moderation.merge.results'), items)}
        </QueryView>
      ) : (
        <QueryView query={placeQuery}>
          {({ duplicates }) => renderTargets(t('moderation.merge.likely'), duplicates)}
        </QueryView>
      )}
    </Screen>
  );
}
