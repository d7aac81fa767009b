import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchUnlistedPlaces } from '../../../api/moderation.js';
import EmptyState from '../../../components/EmptyState.js';
import Header from '../../../components/Header.js';
import ListCard from '../../../components/ListCard.js';
import PagedList from '../../../components/PagedList.js';
import Screen from '../../../components/Screen.js';
import SearchField from '../../../components/SearchField.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import PlaceRow from '../cards/PlaceRow.js';

export default function UnlistedPlacesScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const query = usePagedQuery({
    queryKey: ['moderation', 'unlistedPlaces', q],
    fetchPage: (options) => fetchUnlistedPlaces({ ...options, q }),
  });
  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('moderation.unlisted.title')}>
          <SearchField label={t('moderation.search')} value={text} onChangeText={setText} />
        </Header>
      }
    >
      <PagedList
        query={query}
        renderItem={({ item: place }) => (
          <ListCard stripeColor={place.status === 'hidden' ? 'danger' : 'warning'}>
            <PlaceRow place={place} />
          </ListCard>
        )}
        emptyState={
          <EmptyState
            icon="store-search-outline"
            title={t('moderation.unlisted.emptyTitle')}
            message={t('moderation.unlisted.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
