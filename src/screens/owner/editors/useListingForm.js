import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fetchListing, saveListingSection } from '../../../api/ownership.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { getErrorMessage } from '../../../utils/errorMessages.js';
import { listChangedRows } from './changedRows.js';

/**
 * Edits one section on the basis of `listing`. After a stale save, `reload` fetches the latest
 * listing. If this section differs there, `conflictRows` says how, and the version advances
 * only once the user has chosen between it and their own values.
 */
export function useListingForm({ listing, sectionForm, successMessage, onListingChange }) {
  const { section, toValues, toEdit, describe, fieldsByErrorCode = {} } = sectionForm;
  const { t } = useTranslation();
  const format = { ...useFormat(), t };
  const showToast = useToast();
  const [uploadProgress, setUploadProgress] = useState(null);
  const [conflictingListing, setConflictingListing] = useState(null);

  const getFormValues = (source) => ({ ...toValues(source, format), reason: '' });
  const [defaultValues] = useState(() => getFormValues(listing));
  const form = useForm({ defaultValues, mode: 'onTouched' });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  const write = useWrite(
    (edit, options) =>
      saveListingSection(listing.id, section, edit, { ...options, onProgress: setUploadProgress }),
    {
      successMessage,
      onSuccess: () => leaveScreen(),
      onError(error) {
        const fieldName = fieldsByErrorCode[error.code];
        if (fieldName) form.setError(fieldName, { message: getErrorMessage(error, t) });
      },
    },
  );

  function adoptListing(latestListing) {
    onListingChange(latestListing);
    setConflictingListing(null);
    write.reset();
  }

  const reload = useMutation({
    mutationFn: () => fetchListing(listing.id),
    onSuccess(latestListing) {
      const serializeSection = (source) => JSON.stringify(describe(source, format));
      if (serializeSection(latestListing) !== serializeSection(listing)) {
        setConflictingListing(latestListing);
        return;
      }
      adoptListing(latestListing);
      showToast(t('owner.conflict.none'));
    },
  });

  return {
    form,
    save: form.handleSubmit(({ reason, ...values }) =>
      write.submit({
        ...toEdit(values),
        version: listing.version,
        reason: reason.trim() || undefined,
      }),
    ),
    isSaving: write.isPending,
    saveError: fieldsByErrorCode[write.error?.code] ? null : write.error,
    uploadProgress,
    reload,
    conflictRows:
      conflictingListing &&
      listChangedRows(
        describe(listing, format),
        describe(conflictingListing, format),
        t('owner.conflict.removed'),
      ),
    keepOwnValues: () => adoptListing(conflictingListing),
    takeLatestValues() {
      form.reset(getFormValues(conflictingListing));
      adoptListing(conflictingListing);
    },
    dismissConflict: () => setConflictingListing(null),
  };
}
