import { useTranslation } from 'react-i18next';
import { fetchBlocks } from '../../api/reviews.js';
import Banner from '../../components/Banner.js';
import EmptyState from '../../components/EmptyState.js';
import Header from '../../components/Header.js';
import PagedList from '../../components/PagedList.js';
import Screen from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import BlockedMemberCard from './BlockedMemberCard.js';

export default function BlockedMembersScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery({ queryKey: ['blocks'], fetchPage: fetchBlocks });
  return (
    <Screen isScrollable={false} header={<Header title={t('block.title')} />}>
      <PagedList
        query={query}
        header={
          query.items?.length > 0 ? (
            <Banner icon="eye-off-outline" message={t('block.notice')} />
          ) : null
        }
        renderItem={({ item }) => <BlockedMemberCard block={item} />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('block.emptyTitle')}
            message={t('block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
