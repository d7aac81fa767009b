import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPlaceContent } from '../../../api/moderation.js';
import EmptyState from '../../../components/EmptyState.js';
import Header from '../../../components/Header.js';
import PagedList from '../../../components/PagedList.js';
import Screen from '../../../components/Screen.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import ContentCard from '../cards/ContentCard.js';
import { useModeratedPlace } from './useModeratedPlace.js';

const STATUSES = ['visible', 'hidden'];

/** A place's reviews or photos, by `kind`, which can be hidden without a flag and shown again. */
export default function PlaceContentScreen({ route }) {
  const { placeId, kind } = route.params;
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const [status, setStatus] = useState('visible');
  const place = useModeratedPlace(placeId).data;
  const query = usePagedQuery({
    queryKey: ['moderation', 'content', placeId, kind, status],
    fetchPage: (options) => fetchPlaceContent(placeId, kind, { ...options, status }),
  });
  const title = t(`moderation.place.${kind}`);

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={title} subtitle={place && formatName(place)}>
          <SegmentedControl
            variant="header"
            label={title}
            options={STATUSES.map((value) => ({ value, label: t(`moderation.status.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        </Header>
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ContentCard item={item} type={kind === 'reviews' ? 'review' : 'photo'} />
        )}
        emptyState={
          <EmptyState
            icon={status === 'hidden' ? 'eye-check-outline' : 'tray-remove'}
            title={t(`moderation.content.empty.${status}`)}
            message={t(`moderation.content.emptyMessage.${status}`)}
          />
        }
      />
    </Screen>
  );
}
