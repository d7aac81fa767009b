import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip.js';
import IconButton from '../../components/IconButton.js';
import {
  clearRecentQueries,
  updateFilters,
  useRecentSearchStore,
} from '../../stores/searchStore.js';
import ChipScroller from './ChipScroller.js';

export default function RecentSearches() {
  const { t } = useTranslation();
  const queries = useRecentSearchStore((state) => state.queries);
  if (queries.length === 0) return null;

  return (
    <ChipScroller>
      {queries.map((q) => (
        <Chip key={q} icon="history" label={q} onPress={() => updateFilters({ q })} />
      ))}
      <IconButton
        icon="delete-outline"
        label={t('search.clearRecent')}
        onPress={clearRecentQueries}
      />
    </ChipScroller>
  );
}
