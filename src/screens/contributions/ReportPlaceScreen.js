import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listReportReasons } from '../../../domain/community.js';
import { LIMITS } from '../../../domain/limits.js';
import { createReport } from '../../api/contributions.js';
import FormTextField from '../../components/FormTextField.js';
import OptionList from '../../components/OptionList.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { usePlace } from '../../hooks/usePlace.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import { createLengthRules } from '../../utils/fieldRules.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';

const REASON_ICONS = {
  closed: 'store-off-outline',
  wrong_hours: 'clock-alert-outline',
  wrong_location: 'map-marker-question-outline',
  not_halal: 'food-off-outline',
  other: 'dots-horizontal-circle-outline',
};

export default function ReportPlaceScreen({ route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const { data: place } = usePlace(placeId);
  const { control, handleSubmit, clearErrors, formState } = useForm({
    defaultValues: { reason: null, note: '' },
  });
  const {
    field: { value: reason, onChange: setReason },
  } = useController({ control, name: 'reason' });
  const leaveScreen = useUnsavedChangesGuard(formState.dirtyFields.note === true);
  const write = useWrite((input, options) => createReport(placeId, input, options), {
    successMessage: t('report.done'),
    onSuccess: () => leaveScreen(),
  });
  // A moderator cannot act on 'other' without a note.
  const isNoteRequired = reason === 'other';

  function selectReason(value) {
    setReason(value);
    clearErrors('note');
  }

  return (
    <Screen
      header={<PlaceTitleHeader placeId={placeId} title={t('report.title')} />}
      footer={
        <SubmitFooter
          write={write}
          label={t('report.submit')}
          fieldErrors={formState.errors}
          isDisabled={reason === null}
          onSubmit={handleSubmit(({ note }) => write.submit({ reason, note: note.trim() }))}
        />
      }
    >
      <Section title={t('report.question')}>
        <OptionList
          label={t('report.question')}
          options={listReportReasons(place?.category).map((value) => ({
            value,
            icon: REASON_ICONS[value],
            label: t(`report.reason.${value}`),
          }))}
          value={reason}
          onChange={selectReason}
        />
      </Section>
      <FormTextField
        control={control}
        name="note"
        rules={createLengthRules(t, { min: isNoteRequired ? 1 : 0, max: LIMITS.noteLength })}
        label={isNoteRequired ? t('report.note') : t('report.optionalNote')}
        placeholder={t('report.notePlaceholder')}
        hint={t('report.noteHint')}
        counterLimit={LIMITS.noteLength}
        multiline
      />
    </Screen>
  );
}
