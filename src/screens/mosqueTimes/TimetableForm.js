import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import { useConfirmation } from '../../components/DialogProvider.js';
import Screen from '../../components/Screen.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import SaveErrorBanner from './SaveErrorBanner.js';
import { getWarningMessage } from './timetableMessages.js';

/** See TimetableEditor. The form keeps the `version` that its values were read from. */
export default function TimetableForm({
  header,
  query,
  toValues,
  toChanges,
  saveChanges,
  children,
}) {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const readValues = (timetable) => ({ ...toValues(timetable), version: timetable.version });
  const form = useForm({ defaultValues: readValues(query.data) });
  const { isDirty, defaultValues } = form.formState;
  const leaveScreen = useUnsavedChangesGuard(isDirty);

  const write = useWrite(saveChanges, {
    successMessage: t('mosqueTimes.saved'),
    onSuccess: () => leaveScreen(),
    async onError(error, body) {
      if (error.code !== 'timetable_unacknowledged') return;
      const { warnings } = error.details;
      const isConfirmed = await askConfirmation({
        title: t('mosqueTimes.day.confirmTitle'),
        message: [...new Set(warnings.map((warning) => getWarningMessage(warning, t)))].join(
          '\n\n',
        ),
        confirmLabel: t('mosqueTimes.day.saveAnyway'),
        cancelLabel: t('form.keepEditing'),
      });
      if (isConfirmed) {
        write.submit({ ...body, acknowledgedWarnings: warnings.map(({ type }) => type) });
      }
    },
  });

  // The editor opens on the cached copy, which a newer one replaces until the user types.
  useEffect(() => {
    if (!isDirty && query.data.version !== defaultValues.version)
      form.reset(readValues(query.data));
  });

  async function loadLatestVersion() {
    const { data, isSuccess } = await query.refetch();
    if (!isSuccess) return;
    form.reset(readValues(data));
    write.reset();
  }

  const submitForm = form.handleSubmit((values) =>
    write.submit({ ...toChanges(values), version: values.version }),
  );
  return (
    <Screen
      header={header}
      footer={
        <>
          <SaveErrorBanner write={write} onReload={loadLatestVersion} />
          <Button label={t('action.save')} isLoading={write.isPending} onPress={submitForm} />
        </>
      }
    >
      {children(form)}
    </Screen>
  );
}
