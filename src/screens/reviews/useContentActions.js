import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { blockAuthor, deletePhoto, deleteReview } from '../../api/reviews.js';
import { useConfirmation } from '../../components/DialogProvider.js';
import { useWrite } from '../../hooks/useWrite.js';
import { requireSignIn } from '../../navigation/signInFlow.js';
import { useMember } from '../../stores/sessionStore.js';

/** Returns `listReviewActions(review)` and `listPhotoActions(photo)`, which give menu actions. */
export function useContentActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const isModerator = useMember()?.role === 'moderator';
  const showsErrorToast = true;
  const block = useWrite(blockAuthor, { successMessage: t('block.done'), showsErrorToast });
  const reviewDeletion = useWrite(deleteReview, {
    successMessage: t('review.deleted'),
    showsErrorToast,
  });
  const photoDeletion = useWrite(deletePhoto, {
    successMessage: t('photo.deleted'),
    showsErrorToast,
  });

  function createHideAction({ reviewId, photoId }, subject) {
    const action = reviewId ? 'hide_review' : 'hide_photo';
    const params = { action, id: reviewId ?? photoId, subject };
    return {
      icon: 'eye-off-outline',
      label: t(`moderation.action.${action}`),
      isDestructive: true,
      onPress: () => requireSignIn(() => navigation.navigate('ModerationDecision', params)),
    };
  }

  /** `content` is `{ reviewId }` or `{ photoId }`. */
  function listSafetyActions(content, name) {
    async function confirmBlock() {
      const isConfirmed = await askConfirmation({
        title: t('block.confirmTitle', { name }),
        message: t('block.confirmMessage'),
        confirmLabel: t('block.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) block.submit(content);
    }

    return [
      {
        icon: 'flag-outline',
        label: content.reviewId ? t('flag.review') : t('flag.photo'),
        onPress: () => requireSignIn(() => navigation.navigate('FlagContent', content)),
      },
      {
        icon: 'account-cancel-outline',
        label: t('block.action', { name }),
        isDestructive: true,
        onPress: () => requireSignIn(confirmBlock),
      },
      ...(isModerator ? [createHideAction(content, name)] : []),
    ];
  }

  function createDeleteAction(dialog, deleteContent) {
    const confirmLabel = t('action.delete');
    return {
      icon: 'delete-outline',
      label: dialog.title,
      isDestructive: true,
      async onPress() {
        if (await askConfirmation({ ...dialog, confirmLabel, isDestructive: true }))
          deleteContent();
      },
    };
  }

  function listReviewActions({ id, placeId, isOwn, authorName }) {
    if (!isOwn) return listSafetyActions({ reviewId: id }, authorName);
    return [
      {
        icon: 'pencil-outline',
        label: t('action.edit'),
        onPress: () => requireSignIn(() => navigation.navigate('WriteReview', { placeId })),
      },
      createDeleteAction({ title: t('review.delete'), message: t('review.deleteMessage') }, () =>
        reviewDeletion.submit(id),
      ),
    ];
  }

  function listPhotoActions({ id, isOwn, authorName }) {
    if (!isOwn) return listSafetyActions({ photoId: id }, authorName);
    return [
      createDeleteAction({ title: t('photo.delete'), message: t('photo.deleteMessage') }, () =>
        photoDeletion.submit(id),
      ),
    ];
  }

  return { listReviewActions, listPhotoActions };
}
