import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fetchLikelyDuplicates } from '../../api/contributions.js';
import Banner from '../../components/Banner.js';
import CategoryTile from '../../components/CategoryTile.js';
import Column from '../../components/Column.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsOffline } from '../../stores/connectionStore.js';

/** Lists the places near the pin that the suggestion may duplicate. It never blocks the form. */
export default function DuplicateWarning({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName } = useFormat();
  const isOffline = useIsOffline();
  const category = useWatch({ control, name: 'category' });
  const position = useDebouncedValue(useWatch({ control, name: 'position' }));
  const name = useDebouncedValue(useWatch({ control, name: 'name' }).trim());
  const { data } = useQuery({
    queryKey: ['likelyDuplicates', position, category, name],
    queryFn: ({ signal }) => fetchLikelyDuplicates({ position, category, name }, { signal }),
    enabled: position !== null && category !== null && !isOffline,
    placeholderData: keepPreviousData,
  });
  const places = data?.items ?? [];
  useAnnouncement(places.length > 0 ? t('suggestion.duplicateTitle') : null);
  if (places.length === 0) return null;

  return (
    <Column gap="sm">
      <Banner
        tone="warning"
        title={t('suggestion.duplicateTitle')}
        message={t('suggestion.duplicateMessage')}
      />
      <ListCard>
        {places.map((place) => (
          <ListRow
            key={place.id}
            leading={<CategoryTile category={place.category} size={40} />}
            title={formatName(place)}
            subtitle={place.address || t(`category.${place.category}`)}
            onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          />
        ))}
      </ListCard>
    </Column>
  );
}
