import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import ErrorBanner from '../../../components/ErrorBanner.js';
import FormTextField from '../../../components/FormTextField.js';
import Header from '../../../components/Header.js';
import Screen from '../../../components/Screen.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { createLengthRules } from '../../../utils/fieldRules.js';
import SubmitFooter from '../../reviews/SubmitFooter.js';
import ConflictSheet from './ConflictSheet.js';
import { useListingForm } from './useListingForm.js';

/** ListingEditor once the listing has loaded. */
export default function ListingForm({ saveLabel, successMessage, children, ...options }) {
  const { listing, sectionForm } = options;
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const editor = useListingForm({
    ...options,
    successMessage: successMessage ?? t('owner.editor.saved'),
  });
  const { form, reload, saveError } = editor;
  const { isDirty, isSubmitted, errors } = form.formState;
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  const errorSummary = errors[sectionForm.summaryField]?.message ?? t('owner.editor.checkFields');

  const staleFooter = (
    <>
      <Banner tone="warning" icon="sync-alert" message={t('errors.stale_version')} />
      <ErrorBanner error={reload.error} />
      <Button
        icon="refresh"
        label={t('owner.conflict.load')}
        isLoading={reload.isPending}
        onPress={reload.mutate}
      />
    </>
  );
  const saveFooter = (
    <>
      {hasFieldErrors && <Banner tone="danger" message={errorSummary} />}
      <SubmitFooter
        write={{ error: saveError, isPending: editor.isSaving }}
        label={saveLabel ?? t('action.save')}
        progress={editor.isSaving ? editor.uploadProgress : null}
        isDisabled={!isDirty}
        onSubmit={editor.save}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header title={t(`owner.section.${sectionForm.section}`)} subtitle={formatName(listing)} />
      }
      footer={saveError?.code === 'stale_version' ? staleFooter : saveFooter}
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
      {editor.conflictRows && (
        <ConflictSheet
          rows={editor.conflictRows}
          onTakeLatest={editor.takeLatestValues}
          onKeepOwn={editor.keepOwnValues}
          onClose={editor.dismissConflict}
        />
      )}
    </Screen>
  );
}
