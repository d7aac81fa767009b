import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CategoryTile from '../../../components/CategoryTile.js';
import ListRow from '../../../components/ListRow.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { joinDetails } from '../../../utils/format.js';
import { formatFullAddress } from '../../../utils/placeLinks.js';

/** Names a place and opens ModeratePlace. */
export default function PlaceRow({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName } = useFormat();
  return (
    <ListRow
      leading={<CategoryTile category={place.category} size={40} />}
      title={formatName(place)}
      subtitle={joinDetails([
        place.status !== 'active' && t(`moderation.status.${place.status}`),
        formatFullAddress(place) || t(`category.${place.category}`),
      ])}
      onPress={() => navigation.push('ModeratePlace', { placeId: place.id })}
    />
  );
}
