import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/DialogProvider.js';
import Screen from '../../components/Screen.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import ConflictFooter from '../owner/conflicts/ConflictFooter.js';
import { getWarningMessage, localizeTimetableError } from './timetableMessages.js';

/** TimetableEditor once the timetable has loaded. */
export default function TimetableForm({
  header,
  timetable,
  fetchTimetable,
  toValues,
  toChanges,
  describe,
  saveChanges,
  onTimetableChange,
  children,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const askConfirmation = useConfirmation();
  const form = useForm({ defaultValues: toValues(timetable) });
  const { isDirty, errors } = form.formState;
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

  const submitForm = form.handleSubmit((values) =>
    write.submit({ ...toChanges(values), version: timetable.version }),
  );

  function rebaseForm(latestTimetable) {
    onTimetableChange(latestTimetable);
    write.reset();
  }

  const footer =
    write.error?.code === 'stale_version' ? (
      <ConflictFooter
        copy={timetable}
        fetchCopy={fetchTimetable}
        describe={describe}
        onRebase={rebaseForm}
        onDiscard={(latestTimetable) => form.reset(toValues(latestTimetable))}
      />
    ) : (
      <SubmitFooter
        write={{
          ...write,
          error: write.error && localizeTimetableError(write.error, t, formatDate),
        }}
        label={t('action.save')}
        fieldErrors={errors}
        isDisabled={!isDirty}
        onSubmit={submitForm}
      />
    );

  return (
    <Screen header={header} footer={footer}>
      {children(form)}
    </Screen>
  );
}
