import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TIMETABLE_LIMITS } from '../../../domain/mosqueTimes.js';
import { previewTimetable } from '../../api/mosqueTimes.js';
import { useToast } from '../../components/ToastProvider.js';
import { useServices } from '../../hooks/useServices.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';
import ImportFileStep from './ImportFileStep.js';
import ImportPeriodStep from './ImportPeriodStep.js';
import ImportPreviewStep from './ImportPreviewStep.js';

// Phones report many types for a CSV file, and the server judges by the content.
const FILE_TYPES = ['*/*'];

export default function ImportTimetableScreen({ route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const showToast = useToast();
  const [kind, setKind] = useState(null);
  // The last request that the server read, `{ file, kind, year, month }`, with its `preview`.
  const [reading, setReading] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const hasDays = reading?.preview.days.length > 0;
  const leaveScreen = useUnsavedChangesGuard(hasDays);

  const previewWrite = useWrite((request) => previewTimetable(placeId, request), {
    onSuccess(preview, request) {
      setRefusal(null);
      setReading({ ...request, preview });
    },
    onError(error, { file }) {
      if (error.status === 422) setRefusal({ error, file });
    },
  });
  // A refused file has its own card, so the footer shows only the other errors.
  const footerWrite = {
    ...previewWrite,
    error: previewWrite.error?.status === 422 ? null : previewWrite.error,
  };
  const header = <PlaceTitleHeader placeId={placeId} title={t('mosqueTimes.import.title')} />;

  function restartImport() {
    previewWrite.reset();
    setReading(null);
    setRefusal(null);
  }

  function readFile(file) {
    restartImport();
    const limit = TIMETABLE_LIMITS.fileBytes;
    if (file.size > limit) {
      const details = { limitName: 'fileBytes', limit };
      setRefusal({ file, error: { code: 'timetable_too_large', details } });
    } else {
      previewWrite.submit({ file, kind });
    }
  }

  function pickFile() {
    documentPicker.pickDocument(FILE_TYPES).then(
      (file) => file && readFile(file),
      () => showToast(t('owner.attachment.unreadable'), { isError: true }),
    );
  }

  if (hasDays) {
    const { preview, ...request } = reading;
    return (
      <ImportPreviewStep
        key={preview.version}
        placeId={placeId}
        reading={reading}
        previewWrite={footerWrite}
        onReload={() => previewWrite.submit(request)}
        onRestart={restartImport}
        onSaved={() => leaveScreen()}
      />
    );
  }

  const stepProps = { header, refusal, previewWrite: footerWrite };
  if (reading) {
    return (
      <ImportPeriodStep
        {...stepProps}
        reading={reading}
        onRestart={restartImport}
        onSubmit={(period) => previewWrite.submit({ file: reading.file, kind, ...period })}
      />
    );
  }
  return <ImportFileStep {...stepProps} kind={kind} onChangeKind={setKind} onPickFile={pickFile} />;
}
