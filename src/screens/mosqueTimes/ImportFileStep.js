import { useTranslation } from 'react-i18next';
import { TIMETABLE_KINDS } from '../../../domain/mosqueTimes.js';
import Button from '../../components/Button.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import OptionList from '../../components/OptionList.js';
import PointList from '../../components/PointList.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import RefusalCard from './RefusalCard.js';

const KIND_ICONS = { start: 'clock-outline', iqama: 'account-group-outline' };
const FORMAT_TIPS = {
  files: 'file-table-outline',
  rows: 'table-row',
  preview: 'eye-check-outline',
};

export default function ImportFileStep({
  header,
  kind,
  refusal,
  previewWrite,
  onChangeKind,
  onPickFile,
}) {
  const { t } = useTranslation();
  const question = t('mosqueTimes.import.kindQuestion');
  return (
    <Screen
      // A new refusal starts at the top, where its card is.
      key={refusal?.file.uri}
      header={header}
      footer={
        <>
          <ErrorBanner error={previewWrite.error} onRetry={previewWrite.retry} />
          <Button
            icon="file-upload-outline"
            label={t(refusal ? 'mosqueTimes.import.chooseOther' : 'mosqueTimes.import.choose')}
            isDisabled={!kind}
            isLoading={previewWrite.isPending}
            onPress={onPickFile}
          />
        </>
      }
    >
      {refusal && <RefusalCard {...refusal} />}
      <Section title={question}>
        <OptionList
          label={question}
          options={TIMETABLE_KINDS.map((value) => ({
            value,
            icon: KIND_ICONS[value],
            label: t(`mosqueTimes.kind.${value}`),
            description: t(`mosqueTimes.import.kindHint.${value}`),
          }))}
          value={kind}
          onChange={(value) => !previewWrite.isPending && onChangeKind(value)}
        />
      </Section>
      <Section title={t('mosqueTimes.import.tipsTitle')}>
        <PointList
          color="success"
          points={Object.entries(FORMAT_TIPS).map(([tip, icon]) => ({
            icon,
            text: t(`mosqueTimes.import.tip.${tip}`),
          }))}
        />
      </Section>
    </Screen>
  );
}
