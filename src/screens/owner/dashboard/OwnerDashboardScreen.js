import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchOwnership } from '../../../api/ownership.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Column from '../../../components/Column.js';
import ErrorBanner from '../../../components/ErrorBanner.js';
import Header from '../../../components/Header.js';
import HeaderCard from '../../../components/HeaderCard.js';
import Icon from '../../../components/Icon.js';
import QueryView from '../../../components/QueryView.js';
import Row from '../../../components/Row.js';
import Screen from '../../../components/Screen.js';
import Section from '../../../components/Section.js';
import { openTab } from '../../../navigation/navigationRef.js';
import ClaimCard from '../claims/ClaimCard.js';
import OwnedPlaceCard from './OwnedPlaceCard.js';
import OwnerIntroduction from './OwnerIntroduction.js';
import { useAttentionItems } from './useAttentionItems.js';

export default function OwnerDashboardScreen() {
  const { t } = useTranslation();
  const getAttentionItems = useAttentionItems();
  const query = useQuery({ queryKey: ['ownership'], queryFn: fetchOwnership, staleTime: 0 });
  const { places = [], claims = [] } = query.data ?? {};
  const attentionCount = places.flatMap(getAttentionItems).length;

  const summary = (
    <HeaderCard>
      <Row gap="md">
        <Icon
          name={attentionCount > 0 ? 'bell-ring-outline' : 'check-circle-outline'}
          size={30}
          color="onHeader"
        />
        <Column isFlexible>
          <AppText variant="secondary" color="onHeaderSecondary">
            {t('owner.dashboard.placeCount', { count: places.length })}
          </AppText>
          <AppText variant="section" color="onHeader">
            {attentionCount > 0
              ? t('owner.dashboard.attentionCount', { count: attentionCount })
              : t('owner.dashboard.upToDate')}
          </AppText>
        </Column>
      </Row>
    </HeaderCard>
  );

  const content = (
    <>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {places.length > 0 && (
        <Section title={t('owner.dashboard.places')}>
          {places.map((place) => (
            <OwnedPlaceCard
              key={place.id}
              place={place}
              attentionItems={getAttentionItems(place)}
            />
          ))}
        </Section>
      )}
      {claims.length > 0 && (
        <Section title={t('owner.dashboard.claims')}>
          {claims.map((claim) => (
            <ClaimCard key={claim.id} claim={claim} />
          ))}
        </Section>
      )}
      <Button
        variant="secondary"
        icon="plus"
        label={t('owner.dashboard.claimAnother')}
        onPress={() => openTab('Search')}
      />
    </>
  );

  return (
    <Screen
      isHeaderScrolling
      compactTitle={t('owner.dashboard.title')}
      header={<Header title={t('owner.dashboard.title')}>{places.length > 0 && summary}</Header>}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() => (places.length + claims.length > 0 ? content : <OwnerIntroduction />)}
      </QueryView>
    </Screen>
  );
}
