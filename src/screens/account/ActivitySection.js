import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Row from '../../components/Row.js';
import { SPACING } from '../../utils/theme.js';

const TILES = [
  { routeName: 'Favourites', icon: 'heart', color: 'danger' },
  { routeName: 'MyReviews', icon: 'star', color: 'rating' },
  { routeName: 'MyContributions', icon: 'map-marker-plus', color: 'success' },
  { routeName: 'ScanHistory', icon: 'barcode-scan', color: 'info' },
];

/** The ways to what the member has saved, written and manages. */
export default function ActivitySection({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row isWrapping gap="md" style={styles.grid}>
        {TILES.map(({ routeName, icon, color }) => (
          <Card key={routeName} onPress={() => navigation.navigate(routeName)} style={styles.tile}>
            <IconTile icon={icon} color={color} size={40} />
            <AppText variant="label">{t(`profile.tile.${routeName}`)}</AppText>
          </Card>
        ))}
      </Row>
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title={t('owner.dashboard.title')}
          subtitle={t('profile.myPlacesHint')}
          onPress={() => navigation.navigate('OwnerDashboard')}
        />
        {member.role === 'moderator' && !member.suspendedAt && (
          <ListRow
            icon="shield-account-outline"
            title={t('profile.moderation')}
            subtitle={t('profile.moderationHint')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexBasis: '40%', flexGrow: 1, padding: SPACING.md },
});
