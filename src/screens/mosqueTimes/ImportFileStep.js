import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TIMETABLE_KINDS } from '../../../domain/mosqueTimes.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import IconTile from '../../components/IconTile.js';
import OptionList from '../../components/OptionList.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { SPACING } from '../../utils/theme.js';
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
  errorBanner,
  isPending,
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
          {errorBanner}
          <Button
            icon="file-upload-outline"
            label={t(refusal ? 'mosqueTimes.import.chooseOther' : 'mosqueTimes.import.choose')}
            isDisabled={!kind}
            isLoading={isPending}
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
          onChange={(value) => !isPending && onChangeKind(value)}
        />
      </Section>
      <Section title={t('mosqueTimes.import.tipsTitle')}>
        <Card style={styles.tips}>
          {Object.entries(FORMAT_TIPS).map(([tip, icon]) => (
            <Row key={tip} gap="md">
              <IconTile icon={icon} color="success" size={36} />
              <Column isFlexible>
                <AppText variant="secondary">{t(`mosqueTimes.import.tip.${tip}`)}</AppText>
              </Column>
            </Row>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tips: { gap: SPACING.md },
});
