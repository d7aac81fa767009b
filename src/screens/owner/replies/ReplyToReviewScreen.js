import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { createReply, updateReply } from '../../../api/ownership.js';
import FormTextField from '../../../components/FormTextField.js';
import ReviewCard from '../../../components/ReviewCard.js';
import Screen from '../../../components/Screen.js';
import SubmitFooter from '../../../components/SubmitFooter.js';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { createLengthRules } from '../../../utils/fieldRules.js';
import PlaceTitleHeader from '../../place/PlaceTitleHeader.js';
import ReviewPhotos from '../../reviews/ReviewPhotos.js';

export default function ReplyToReviewScreen({ route }) {
  const { review } = route.params;
  const { t } = useTranslation();
  // A reply that was sent from another phone after the inbox had loaded.
  const [concurrentReply, setConcurrentReply] = useState(null);
  const hasReply = Boolean(review.ownerReply ?? concurrentReply);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: review.ownerReply ?? '' },
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const write = useWrite(
    ({ text }, options) =>
      hasReply ? updateReply(review.id, text) : createReply(review.id, text, options),
    {
      successMessage: t('owner.reply.published'),
      onSuccess: () => leaveScreen(),
      onError: ({ code, details }) => {
        if (code === 'reply_exists') setConcurrentReply(details.ownerReply);
      },
    },
  );
  const submitForm = handleSubmit(({ text }) => write.submit({ text: text.trim() }));

  return (
    <Screen
      header={
        <PlaceTitleHeader
          placeId={review.placeId}
          title={hasReply ? t('owner.reply.edit') : t('owner.reply.title')}
        />
      }
      footer={
        <SubmitFooter
          write={write}
          label={hasReply ? t('owner.reply.update') : t('owner.reply.publish')}
          isDisabled={hasReply && !formState.isDirty}
          onSubmit={submitForm}
        />
      }
    >
      <ReviewCard review={{ ...review, ownerReply: concurrentReply }}>
        <ReviewPhotos review={review} />
      </ReviewCard>
      <FormTextField
        control={control}
        name="text"
        label={t('owner.reply.label')}
        hint={t('owner.reply.hint')}
        counterLimit={LIMITS.replyLength}
        rules={createLengthRules(t, { min: 1, max: LIMITS.replyLength })}
        multiline
      />
    </Screen>
  );
}
