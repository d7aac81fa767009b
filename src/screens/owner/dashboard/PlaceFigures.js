import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isFoodCategory } from '../../../../domain/categories.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import Row from '../../../components/Row.js';
import { useTheme } from '../../../components/ThemeContext.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { SPACING } from '../../../utils/theme.js';

const NO_VALUE = '–';

/** The place's rating and counts, for a HeaderCard. */
export default function PlaceFigures({ place }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatRating } = useFormat();
  const figures = {
    rating: place.averageRating === null ? NO_VALUE : formatRating(place.averageRating),
    reviews: formatNumber(place.reviewCount),
    ...(isFoodCategory(place.category) && { confirmations: formatNumber(place.confirmationCount) }),
  };
  return (
    <Row gap="xs" style={[styles.figures, { borderTopColor: colors.headerControl }]}>
      {Object.entries(figures).map(([name, value]) => (
        <Column key={name} accessible isFlexible>
          <AppText variant="subtitle" color="onHeader" isCentered>
            {value}
          </AppText>
          <AppText variant="badge" color="onHeaderSecondary" isCentered>
            {t(`owner.figure.${name}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: {
    alignItems: 'flex-start',
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
