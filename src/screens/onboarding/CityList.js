import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { joinDetails } from '../../utils/format.js';

export default function CityList({ cities, onSelect }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();

  function describeCity({ country, nearbyCityName, placeCount, isDistrict }) {
    return joinDetails([
      t(`country.${country}`, country),
      nearbyCityName && t('cityPicker.near', { name: nearbyCityName }),
      placeCount > 0 && t('cityPicker.placeCount', { count: placeCount }),
      // A district's places count towards the city around it.
      placeCount === 0 && !isDistrict && t('cityPicker.noPlaces'),
    ]);
  }

  return (
    <ListCard>
      {cities.map((city) => (
        <ListRow
          key={city.id}
          leading={
            <IconTile
              icon="city-variant-outline"
              size={40}
              color={city.placeCount > 0 ? 'success' : 'textSecondary'}
            />
          }
          title={formatName(city)}
          subtitle={describeCity(city)}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListCard>
  );
}
