import { useTranslation } from 'react-i18next';
import CategoryTile from '../../../components/CategoryTile.js';
import ListCard from '../../../components/ListCard.js';
import ListRow from '../../../components/ListRow.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { joinDetails } from '../../../utils/format.js';

/** A short list of NearbyPlaces, with what tells duplicates apart. */
export default function NearbyPlaceList({ places, onPress }) {
  const { t } = useTranslation();
  const { formatName, formatDistance } = useFormat();
  return (
    <ListCard>
      {places.map((place) => (
        <ListRow
          key={place.id}
          leading={<CategoryTile category={place.category} size={40} />}
          title={formatName(place)}
          subtitle={joinDetails([
            place.reviewCount > 0 && t('review.count', { count: place.reviewCount }),
            place.address || t(`category.${place.category}`),
          ])}
          value={formatDistance(place.distanceMeters)}
          onPress={() => onPress(place)}
        />
      ))}
    </ListCard>
  );
}
