import { useTranslation } from 'react-i18next';
import { fetchDecisions } from '../../../api/moderation.js';
import EmptyState from '../../../components/EmptyState.js';
import Header from '../../../components/Header.js';
import PagedList from '../../../components/PagedList.js';
import Screen from '../../../components/Screen.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import DecisionCard from './DecisionCard.js';

/** All decisions, or with the route param `placeId` those about one place. */
export default function DecisionLogScreen({ route }) {
  const placeId = route.params?.placeId;
  const { t } = useTranslation();
  const query = usePagedQuery({
    queryKey: ['moderation', 'decisions', placeId],
    fetchPage: (options) => fetchDecisions({ ...options, placeId }),
  });
  const title = placeId ? t('moderation.place.history') : t('moderation.log.title');
  return (
    <Screen isScrollable={false} header={<Header title={title} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <DecisionCard decision={item} />}
        emptyState={
          <EmptyState
            icon="history"
            tone="info"
            title={t('moderation.log.emptyTitle')}
            message={t('moderation.log.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
