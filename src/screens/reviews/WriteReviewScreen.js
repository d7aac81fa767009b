import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits.js';
import { createReview, updateReview } from '../../api/reviews.js';
import Banner from '../../components/Banner.js';
import FormTextField from '../../components/FormTextField.js';
import Screen from '../../components/Screen.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import { createLengthRules } from '../../utils/fieldRules.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';
import PhotoField from './PhotoField.js';
import PublicNameNotice from './PublicNameNotice.js';
import RatingField from './RatingField.js';
import { usePhotoDraft } from './usePhotoDraft.js';
import { useOwnReview } from './useReviewQueries.js';

/** Writes a review of the place, or edits the member's existing one. */
export default function WriteReviewScreen({ route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const queryClient = useQueryClient();
  const ownReview = useOwnReview(placeId);
  const draft = usePhotoDraft(ownReview?.photos);
  // The existing review can arrive after the member has started typing.
  const { control, handleSubmit, formState } = useForm({
    values: { rating: ownReview?.rating ?? 0, text: ownReview?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = Object.keys(formState.dirtyFields).length > 0 || draft.hasChanges;
  const leaveScreen = useUnsavedChangesGuard(hasChanges);

  async function sendReview({ rating, text }, options) {
    const input = { rating, text: text.trim(), photoKeys: await draft.uploadPhotos() };
    return ownReview ? updateReview(ownReview.id, input) : createReview(placeId, input, options);
  }

  const write = useWrite(sendReview, {
    successMessage: t('review.saved'),
    onSuccess: () => leaveScreen(),
    // Loading the existing review turns the next submit into an edit.
    onError: (error) => error.code === 'review_exists' && queryClient.invalidateQueries(),
  });
  // The photo ids are part of the input, so that other photos get another idempotency key.
  const submitForm = handleSubmit((values) =>
    write.submit({ ...values, photoIds: draft.photos.map((photo) => photo.id) }),
  );

  return (
    <Screen
      header={
        <PlaceTitleHeader
          placeId={placeId}
          title={ownReview ? t('review.edit') : t('review.write')}
        />
      }
      footer={
        <SubmitFooter
          write={write}
          label={ownReview ? t('action.save') : t('review.submit')}
          fieldErrors={formState.errors}
          progress={draft.progress}
          isDisabled={Boolean(ownReview) && !hasChanges}
          onSubmit={submitForm}
        />
      }
    >
      {ownReview?.status === 'hidden' && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('review.hidden')}
          message={[ownReview.hiddenReason, t('review.staysHidden')].filter(Boolean).join('\n')}
          isMemberText
        />
      )}
      <RatingField control={control} />
      <FormTextField
        control={control}
        name="text"
        rules={createLengthRules(t, LIMITS.reviewTextLength)}
        label={t('review.textLabel')}
        placeholder={t('review.textPlaceholder')}
        counterLimit={LIMITS.reviewTextLength.max}
        multiline
      />
      <PublicNameNotice kind="review" />
      <PhotoField draft={draft} label={t('review.photosLabel')} isDisabled={write.isPending} />
    </Screen>
  );
}
