import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLocalTime } from '../../../domain/timeZones.js';
import { saveTimetable } from '../../api/mosqueTimes.js';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import { useConfirmation } from '../../components/DialogProvider.js';
import HeaderCard from '../../components/HeaderCard.js';
import Screen from '../../components/Screen.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';
import { useWrite } from '../../hooks/useWrite.js';
import { formatDateRange } from '../../utils/dateRange.js';
import { SPACING } from '../../utils/theme.js';
import ReloadFooter from '../owner/conflicts/ReloadFooter.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';
import FileCard from './FileCard.js';
import PreviewNotices from './PreviewNotices.js';
import PreviewTable from './PreviewTable.js';
import { localizeTimetableError } from './timetableMessages.js';
import WarningCard from './WarningCard.js';

export default function ImportPreviewStep({
  placeId,
  reading,
  previewWrite,
  onReload,
  onRestart,
  onSaved,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const askConfirmation = useConfirmation();
  const today = getLocalTime(useNow(), useServices().system.getTimeZone()).date;
  const [isCorrected, setIsCorrected] = useState(false);
  const { file, kind, preview } = reading;
  const { days, warnings } = isCorrected ? preview.correction : preview;
  const dateRange = { firstDate: days[0].date, lastDate: days.at(-1).date };
  const hasWarnings = warnings.length > 0;
  const write = useWrite((body, options) => saveTimetable(placeId, body, options), {
    successMessage: t('mosqueTimes.preview.published'),
    onSuccess: onSaved,
  });

  async function publishTimetable() {
    const mayPublish =
      !hasWarnings ||
      (await askConfirmation({
        title: t('mosqueTimes.preview.confirmTitle'),
        message: t('mosqueTimes.preview.confirmMessage'),
        confirmLabel: t('mosqueTimes.preview.confirm'),
        isDestructive: true,
      }));
    if (!mayPublish) return;
    const acknowledgedWarnings = warnings.map(({ type }) => type);
    write.submit({ version: preview.version, kind, days, acknowledgedWarnings });
  }

  const footer =
    write.error?.code === 'stale_version' ? (
      <ReloadFooter
        error={previewWrite.error}
        isPending={previewWrite.isPending}
        onReload={onReload}
      />
    ) : (
      <SubmitFooter
        write={{
          ...write,
          error: write.error && localizeTimetableError(write.error, t, formatDate),
        }}
        variant={hasWarnings ? 'secondary' : 'primary'}
        label={t(hasWarnings ? 'mosqueTimes.preview.publishAnyway' : 'mosqueTimes.preview.publish')}
        onSubmit={publishTimetable}
      />
    );

  return (
    <Screen
      isHeaderScrolling
      compactTitle={t('mosqueTimes.preview.title')}
      header={
        <PlaceTitleHeader placeId={placeId} title={t('mosqueTimes.preview.title')}>
          <HeaderCard style={styles.summary}>
            <AppText variant="title" color="onHeader">
              {t('mosqueTimes.dayCount', { count: days.length })}
            </AppText>
            <AppText color="onHeaderSecondary">{formatDateRange(dateRange, formatDate)}</AppText>
          </HeaderCard>
        </PlaceTitleHeader>
      }
      footer={footer}
    >
      {warnings.map((warning) => (
        <WarningCard key={warning.type} warning={warning} />
      ))}
      {preview.correction && !isCorrected && (
        <Button
          icon="clock-edit-outline"
          label={t('mosqueTimes.preview.correct')}
          onPress={() => setIsCorrected(true)}
        />
      )}
      {isCorrected && (
        <Banner
          icon="clock-check-outline"
          message={t('mosqueTimes.preview.corrected')}
          action={{ label: t('mosqueTimes.preview.undo'), onPress: () => setIsCorrected(false) }}
        />
      )}
      {!hasWarnings && <Banner tone="success" message={t('mosqueTimes.preview.matches')} />}
      <PreviewNotices preview={preview} today={today} />
      <FileCard file={file} kind={kind} onRestart={onRestart} />
      <PreviewTable days={days} warnings={warnings} kind={kind} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 0, paddingVertical: SPACING.md },
});
