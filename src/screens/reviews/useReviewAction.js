import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requireSignIn } from '../../navigation/signInFlow.js';
import { useOwnReview } from './useReviewQueries.js';

/** Returns `{ label, onPress }` to write or edit a review, or null for the place's owner. */
export function useReviewAction(place) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownReview = useOwnReview(place.id);
  // The API gives ownerId only to the owner.
  if (place.ownerId) return null;
  return {
    label: ownReview ? t('review.edit') : t('review.write'),
    onPress: () => requireSignIn(() => navigation.navigate('WriteReview', { placeId: place.id })),
  };
}
