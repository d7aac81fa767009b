import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from './Icon.js';
import Row from './Row.js';
import Touchable from './Touchable.js';

const RATINGS = [1, 2, 3, 4, 5];

/** Five stars for a whole `rating`. With `onChange` it is an input, where 0 is no choice yet. */
export default function StarRating({ rating, size = 16, onChange }) {
  const { t } = useTranslation();
  const renderStar = (value, starSize) => (
    <Icon
      key={value}
      name={value <= rating ? 'star' : 'star-outline'}
      size={starSize}
      color={value <= rating ? 'rating' : 'outline'}
    />
  );

  if (!onChange) {
    return (
      <Row accessible role="img" aria-label={t('review.stars', { rating })} style={styles.stars}>
        {RATINGS.map((value) => renderStar(value, size))}
      </Row>
    );
  }
  return (
    <Row role="radiogroup" aria-label={t('review.ratingLabel')} style={styles.stars}>
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t('review.stars', { rating: value })}
          aria-checked={value === rating}
          onPress={() => onChange(value)}
          style={styles.touchTarget}
        >
          {renderStar(value, 40)}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 0 },
  touchTarget: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
