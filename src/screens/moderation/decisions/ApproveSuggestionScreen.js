import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchPendingSuggestion } from '../../../api/moderation.js';
import Banner from '../../../components/Banner.js';
import Column from '../../../components/Column.js';
import { useOpenPlace } from '../../../hooks/useOpenPlace.js';
import NearbyPlaceList from '../places/NearbyPlaceList.js';
import PlaceFields, { toPlaceFields } from '../places/PlaceFields.js';
import DecisionForm from './DecisionForm.js';
import LoadedDecision from './LoadedDecision.js';

export default function ApproveSuggestionScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const query = useQuery({
    queryKey: ['moderation', 'suggestion', id],
    queryFn: ({ signal }) => fetchPendingSuggestion(id, { signal }),
  });

  function renderDuplicates(duplicates) {
    if (duplicates.length === 0) {
      return <Banner tone="success" message={t('moderation.suggestion.noDuplicates')} />;
    }
    return (
      <Column gap="sm">
        <Banner tone="warning" message={t('moderation.suggestion.duplicates')} />
        <NearbyPlaceList places={duplicates} onPress={openPlace} />
      </Column>
    );
  }

  return (
    <LoadedDecision action="approve_suggestion" query={query}>
      {(suggestion) => (
        <DecisionForm
          action="approve_suggestion"
          id={id}
          subject={suggestion.name}
          memberLocale={suggestion.member?.locale}
          fields={toPlaceFields(suggestion)}
          toInput={(place) => ({ place })}
          renderFields={(control) => (
            <>
              {renderDuplicates(suggestion.duplicates)}
              <PlaceFields control={control} />
            </>
          )}
        />
      )}
    </LoadedDecision>
  );
}
