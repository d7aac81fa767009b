import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Badge from '../../../components/Badge.js';
import Card from '../../../components/Card.js';
import CategoryTile from '../../../components/CategoryTile.js';
import Column from '../../../components/Column.js';
import Icon from '../../../components/Icon.js';
import ReplyNote from '../../../components/ReplyNote.js';
import Row from '../../../components/Row.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { joinDetails } from '../../../utils/format.js';
import { SPACING } from '../../../utils/theme.js';

const STATUS_BADGES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
};

export default function ClaimCard({ claim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName, formatTimestamp } = useFormat();
  const { place, status } = claim;
  return (
    <Card
      onPress={() => navigation.navigate('ClaimPlace', { placeId: place.id })}
      style={styles.card}
    >
      <CategoryTile category={place.category} />
      <Column gap="xs" isFlexible>
        <Column>
          <AppText variant="label">{formatName(place)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {joinDetails([formatTimestamp(claim.decidedAt ?? claim.createdAt), place.city])}
          </AppText>
        </Column>
        <Row>
          <Badge {...STATUS_BADGES[status]} label={t(`owner.claimStatus.${status}`)} />
        </Row>
        {claim.decisionReason ? (
          <ReplyNote label={t('contribution.moderatorNote')} text={claim.decisionReason} />
        ) : null}
      </Column>
      <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  chevron: { alignSelf: 'center' },
});
