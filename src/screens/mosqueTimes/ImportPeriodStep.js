import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { addMonths } from '../../utils/calendarMonth.js';
import FileCard from './FileCard.js';
import Note from './Note.js';
import OptionGrid from './OptionGrid.js';
import RefusalCard from './RefusalCard.js';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_value, index) => index + 1);

/** Asks for the year and month that the file lacks. Neither has a default, so none is guessed. */
export default function ImportPeriodStep({
  header,
  reading,
  refusal,
  previewWrite,
  onRestart,
  onSubmit,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const currentYear = useNow().getUTCFullYear();
  const [period, setPeriod] = useState({});
  const { missingFields } = reading.preview;
  const optionsByField = {
    year: [-1, 0, 1].map((offset) => ({
      value: currentYear + offset,
      label: String(currentYear + offset),
    })),
    month: MONTH_NUMBERS.map((value) => ({
      value,
      label: formatDate(`${addMonths(`${currentYear}-01`, value - 1)}-01`, 'month'),
    })),
  };

  return (
    <Screen
      // A new refusal starts at the top, where its card is.
      key={refusal?.error.message}
      header={header}
      footer={
        <SubmitFooter
          write={previewWrite}
          label={t('action.continue')}
          isDisabled={missingFields.some((field) => !period[field])}
          onSubmit={() => onSubmit(period)}
        />
      }
    >
      {refusal && <RefusalCard {...refusal} />}
      <FileCard file={reading.file} kind={reading.kind} onRestart={onRestart} />
      <Note text={t('mosqueTimes.import.periodHint')} />
      {missingFields.map((field) => (
        <OptionGrid
          key={field}
          title={t(`mosqueTimes.import.question.${field}`)}
          options={optionsByField[field]}
          value={period[field]}
          onChange={(value) => setPeriod({ ...period, [field]: value })}
        />
      ))}
    </Screen>
  );
}
