import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CategoryTile from '../../components/CategoryTile.js';
import Column from '../../components/Column.js';
import Divider from '../../components/Divider.js';
import ListRow from '../../components/ListRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { joinDetails } from '../../utils/format.js';
import { SPACING } from '../../utils/theme.js';

/** Names a place at the top of a card, and opens it when it has an `id` and is still listed. */
export default function PlaceLabelRow({ place, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName } = useFormat();
  const canOpen = place.id && place.status !== 'hidden';
  return (
    <Column gap="xs" style={styles.container}>
      <ListRow
        leading={<CategoryTile category={place.category} size={40} />}
        title={formatName(place)}
        subtitle={joinDetails([t(`category.${place.category}`), subtitle ?? place.city])}
        onPress={
          canOpen ? () => navigation.navigate('PlaceDetail', { placeId: place.id }) : undefined
        }
      />
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
});
