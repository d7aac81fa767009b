import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import CategoryTile from '../../../components/CategoryTile.js';
import Column from '../../../components/Column.js';
import HalalBadge from '../../../components/HalalBadge.js';
import Icon from '../../../components/Icon.js';
import IconTile from '../../../components/IconTile.js';
import ListCard from '../../../components/ListCard.js';
import ListRow from '../../../components/ListRow.js';
import OpenStatusBadge from '../../../components/OpenStatusBadge.js';
import RatingText from '../../../components/RatingText.js';
import Row from '../../../components/Row.js';
import { useTheme } from '../../../components/ThemeContext.js';
import Touchable from '../../../components/Touchable.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';
import { SPACING } from '../../../utils/theme.js';
import AttentionRow from './AttentionRow.js';

export default function OwnedPlaceCard({ place, attentionItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { categoryColors } = useTheme();
  const { formatName } = useFormat();
  const now = useNow();
  return (
    <ListCard stripeColor={categoryColors[place.category]}>
      <Touchable
        onPress={() => navigation.navigate('ManagePlace', { placeId: place.id })}
        style={styles.summary}
      >
        <Row gap="md">
          <CategoryTile category={place.category} />
          <Column isFlexible>
            <AppText variant="section" numberOfLines={2}>
              {formatName(place)}
            </AppText>
            <Row isWrapping style={styles.details}>
              <AppText variant="secondary" color="textSecondary">
                {place.city}
              </AppText>
              <RatingText place={place} />
            </Row>
          </Column>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
        <Row isWrapping>
          <OpenStatusBadge place={place} now={now} />
          <HalalBadge place={place} now={now} />
        </Row>
      </Touchable>
      {attentionItems.map((item) => (
        <AttentionRow key={item.title} placeId={place.id} item={item} />
      ))}
      {attentionItems.length === 0 && (
        <ListRow
          leading={<IconTile icon="check" color="success" size={36} />}
          title={t('owner.attention.none')}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingVertical: SPACING.md },
  details: { rowGap: 0 },
});
