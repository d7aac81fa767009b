import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import ErrorBanner from '../../../components/ErrorBanner.js';
import IconTile from '../../../components/IconTile.js';
import ListCard from '../../../components/ListCard.js';
import ListRow from '../../../components/ListRow.js';
import QueryView from '../../../components/QueryView.js';
import Screen from '../../../components/Screen.js';
import Section from '../../../components/Section.js';
import { useNow } from '../../../hooks/useNow.js';
import PlaceOverviewHeader from '../PlaceOverviewHeader.js';
import { useListing } from '../useListing.js';
import AttentionRow from './AttentionRow.js';
import { listListingRows } from './listingRows.js';
import PlaceFigures from './PlaceFigures.js';
import { useAttentionItems } from './useAttentionItems.js';

export default function ManagePlaceScreen({ navigation, route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const getAttentionItems = useAttentionItems();
  const query = useListing(placeId);

  function renderRows(rows, color) {
    return (
      <ListCard>
        {rows.map((row) => (
          <ListRow
            key={row.section}
            leading={<IconTile icon={row.icon} color={color} size={36} />}
            title={t(`owner.section.${row.section}`)}
            subtitle={row.subtitle}
            onPress={() => navigation.navigate(row.route, { placeId })}
          />
        ))}
      </ListCard>
    );
  }

  function renderListing(listing) {
    const isOwner = listing.ownerId !== null;
    const attentionItems = isOwner ? getAttentionItems(listing) : [];
    const rows = listListingRows(listing, { now, t });
    const editorRows = rows.filter((row) => !row.isOwnerOnly);
    const ownerRows = rows.filter((row) => row.isOwnerOnly);
    return (
      <>
        <ErrorBanner error={query.error} onRetry={query.refetch} />
        {!isOwner && (
          <Banner icon="shield-account-outline" message={t('owner.manage.asModerator')} />
        )}
        {attentionItems.length > 0 && (
          <Section title={t('owner.attention.title')}>
            <ListCard stripeColor={attentionItems[0].color}>
              {attentionItems.map((item) => (
                <AttentionRow key={item.title} placeId={placeId} item={item} />
              ))}
            </ListCard>
          </Section>
        )}
        <Section title={t('owner.manage.listing')}>{renderRows(editorRows, 'primary')}</Section>
        {isOwner && (
          <Section title={t('owner.manage.community')}>{renderRows(ownerRows, 'success')}</Section>
        )}
      </>
    );
  }

  return (
    <Screen
      isHeaderScrolling
      compactTitle={t('owner.manage.title')}
      onRefresh={query.refetch}
      header={
        <PlaceOverviewHeader title={t('owner.manage.title')} placeId={placeId} place={query.data}>
          <PlaceFigures place={query.data} />
        </PlaceOverviewHeader>
      }
    >
      <QueryView query={query}>{renderListing}</QueryView>
    </Screen>
  );
}
