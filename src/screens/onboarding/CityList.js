import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { joinDetails } from '../../utils/format.js';

export default function CityList({ cities, onSelect }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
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
          subtitle={joinDetails([
            t(`country.${city.country}`, city.country),
            city.placeCount > 0
              ? t('cityPicker.placeCount', { count: city.placeCount })
              : t('cityPicker.noPlaces'),
          ])}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListCard>
  );
}
