import { useTranslation } from 'react-i18next';
import { fetchOwnSuggestions } from '../../api/contributions.js';
import EmptyState from '../../components/EmptyState.js';
import PagedList from '../../components/PagedList.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import ContributionCard from './ContributionCard.js';
import PlaceLabelRow from './PlaceLabelRow.js';

export default function SuggestionList({ onSuggest }) {
  const { t } = useTranslation();
  const query = usePagedQuery({ queryKey: ['ownSuggestions'], fetchPage: fetchOwnSuggestions });

  function renderSuggestion({ item: suggestion }) {
    const { placeId, name, category, address } = suggestion;
    return (
      <ContributionCard
        contribution={suggestion}
        header={<PlaceLabelRow place={{ id: placeId, name, category }} subtitle={address} />}
      />
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderSuggestion}
      emptyState={
        <EmptyState
          icon="map-marker-plus-outline"
          title={t('suggestion.emptyTitle')}
          message={t('suggestion.emptyMessage')}
          action={{ label: t('suggestion.title'), onPress: onSuggest }}
        />
      }
    />
  );
}
