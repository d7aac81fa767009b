import { useTranslation } from 'react-i18next';
import { fetchSuspensions } from '../../../api/moderation.js';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import Header from '../../../components/Header.js';
import PagedList from '../../../components/PagedList.js';
import Screen from '../../../components/Screen.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import ItemCard from '../cards/ItemCard.js';
import MemberRow from '../cards/MemberRow.js';
import Quote from '../cards/Quote.js';
import { useOpenDecision } from '../decisions/useDecision.js';

export default function SuspendedMembersScreen() {
  const { t } = useTranslation();
  const openDecision = useOpenDecision();
  const query = usePagedQuery({
    queryKey: ['moderation', 'suspensions'],
    fetchPage: fetchSuspensions,
  });
  return (
    <Screen isScrollable={false} header={<Header title={t('moderation.suspensions.title')} />}>
      <PagedList
        query={query}
        renderItem={({ item: suspension }) => (
          <ItemCard>
            <MemberRow member={suspension.member} sentAt={suspension.createdAt} />
            <Quote text={suspension.reason} />
            <Button
              variant="secondary"
              label={t('moderation.action.lift_suspension')}
              onPress={() => openDecision('lift_suspension', suspension)}
            />
          </ItemCard>
        )}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('moderation.suspensions.emptyTitle')}
            message={t('moderation.suspensions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
