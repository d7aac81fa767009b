import { useTranslation } from 'react-i18next';
import { fetchQueue } from '../../api/moderation.js';
import EmptyState from '../../components/EmptyState.js';
import Header from '../../components/Header.js';
import PagedList from '../../components/PagedList.js';
import Screen from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { QUEUES, useQueueCounts } from './queues.js';

export default function QueueScreen({ navigation, route }) {
  const { queue } = route.params;
  const { t } = useTranslation();
  const { ItemCard } = QUEUES[queue];
  const count = useQueueCounts().data?.counts[queue];
  const query = usePagedQuery({
    queryKey: ['moderation', 'queue', queue],
    fetchPage: (options) => fetchQueue(queue, options),
    staleTime: 0,
  });
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t(`moderation.queue.${queue}`)}
          subtitle={count > 0 && t('moderation.waitingCount', { count })}
        />
      }
    >
      <PagedList
        query={query}
        initialNumToRender={4}
        renderItem={({ item }) => <ItemCard item={item} />}
        emptyState={
          <EmptyState
            icon="check-all"
            title={t('moderation.emptyTitle')}
            message={t('moderation.emptyMessage')}
            action={{
              label: t('moderation.allQueues'),
              onPress: () => navigation.popTo('Moderation'),
            }}
          />
        }
      />
    </Screen>
  );
}
