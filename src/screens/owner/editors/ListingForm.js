import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { fetchListing, saveListingSection } from '../../../api/ownership.js';
import FormTextField from '../../../components/FormTextField.js';
import Header from '../../../components/Header.js';
import Screen from '../../../components/Screen.js';
import SubmitFooter from '../../../components/SubmitFooter.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { getErrorMessage } from '../../../utils/errorMessages.js';
import { createLengthRules } from '../../../utils/fieldRules.js';
import ConflictFooter from '../conflicts/ConflictFooter.js';

/** ListingEditor once the listing has loaded. */
export default function ListingForm({
  listing,
  sectionForm,
  saveLabel,
  successMessage,
  onListingChange,
  children,
}) {
  const { section, toValues, toEdit, describe, summaryField, fieldsByErrorCode = {} } = sectionForm;
  const { t } = useTranslation();
  const format = { ...useFormat(), t };
  const [uploadProgress, setUploadProgress] = useState(null);

  const getFormValues = (copy) => ({ ...toValues(copy, format), reason: '' });
  const [defaultValues] = useState(() => getFormValues(listing));
  const form = useForm({ defaultValues, mode: 'onTouched' });
  const { isDirty, isSubmitted, errors } = form.formState;
  const leaveScreen = useUnsavedChangesGuard(isDirty);

  const write = useWrite(
    (edit, options) =>
      saveListingSection(listing.id, section, edit, { ...options, onProgress: setUploadProgress }),
    {
      successMessage: successMessage ?? t('owner.editor.saved'),
      onSuccess: () => leaveScreen(),
      onError(error) {
        const fieldName = fieldsByErrorCode[error.code];
        if (fieldName) form.setError(fieldName, { message: getErrorMessage(error, t) });
      },
    },
  );
  const submitForm = form.handleSubmit(({ reason, ...values }) =>
    write.submit({
      ...toEdit(values),
      version: listing.version,
      reason: reason.trim() || undefined,
    }),
  );

  function rebaseForm(latestListing) {
    onListingChange(latestListing);
    write.reset();
  }

  const footer =
    write.error?.code === 'stale_version' ? (
      <ConflictFooter
        copy={listing}
        fetchCopy={() => fetchListing(listing.id)}
        describe={(copy) => describe(copy, format)}
        onRebase={rebaseForm}
        onDiscard={(latestListing) => form.reset(getFormValues(latestListing))}
      />
    ) : (
      <SubmitFooter
        write={{ ...write, error: fieldsByErrorCode[write.error?.code] ? null : write.error }}
        label={saveLabel ?? t('action.save')}
        fieldErrors={isSubmitted ? errors : {}}
        fieldErrorMessage={errors[summaryField]?.message}
        progress={write.isPending ? uploadProgress : null}
        isDisabled={!isDirty}
        onSubmit={submitForm}
      />
    );

  return (
    <Screen
      header={
        <Header title={t(`owner.section.${section}`)} subtitle={format.formatName(listing)} />
      }
      footer={footer}
    >
      {children({ form, listing })}
      {listing.ownerId === null && (
        <FormTextField
          control={form.control}
          name="reason"
          label={t('owner.editor.reason')}
          hint={t('owner.editor.reasonHint')}
          rules={createLengthRules(t, { max: LIMITS.noteLength })}
        />
      )}
    </Screen>
  );
}
