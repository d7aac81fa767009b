import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import StarRating from '../../components/StarRating.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../utils/theme.js';

export default function RatingField({ control }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'rating',
    rules: { min: { value: 1, message: t('review.ratingRequired') } },
  });
  useAnnouncement(error?.message);

  function selectRating(rating) {
    haptics.tick();
    onChange(rating);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="section" isCentered>
        {t('review.question')}
      </AppText>
      <StarRating rating={value} onChange={selectRating} />
      <AppText variant="secondary" color={error ? 'danger' : 'textSecondary'} isCentered>
        {error?.message ?? t(`review.ratingName.${value}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs },
});
