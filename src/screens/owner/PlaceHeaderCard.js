import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import CategoryTile from '../../components/CategoryTile.js';
import Column from '../../components/Column.js';
import HeaderCard from '../../components/HeaderCard.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { joinDetails } from '../../utils/format.js';

/** Names the place that a screen is about. `children` go below the name. */
export default function PlaceHeaderCard({ place, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatName } = useFormat();
  return (
    <HeaderCard>
      <Row gap="md">
        <CategoryTile
          category={place.category}
          size={48}
          style={{ backgroundColor: colors.card }}
        />
        <Column isFlexible>
          <AppText variant="section" color="onHeader" numberOfLines={2}>
            {formatName(place)}
          </AppText>
          <AppText variant="secondary" color="onHeaderSecondary" numberOfLines={2}>
            {joinDetails([place.address || t(`category.${place.category}`), place.city])}
          </AppText>
        </Column>
      </Row>
      {children}
    </HeaderCard>
  );
}
