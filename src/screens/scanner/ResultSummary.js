import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import HeaderCard from '../../components/HeaderCard.js';
import MemberText from '../../components/MemberText.js';
import Row from '../../components/Row.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { joinDetails } from '../../utils/format.js';
import { RADIUS } from '../../utils/theme.js';
import { getScanTitle, summarizeScan, VERDICT_STYLES, VERDICTS } from './verdicts.js';

export default function ResultSummary({ scan }) {
  const { t } = useTranslation();
  const { headline } = summarizeScan(scan, t);
  // A possible trace counts as unknown, so that its bar is not all green.
  const totals = { ...scan.verdictCounts, unknown: scan.verdictCounts.unknown + scan.notes.length };
  const verdicts = VERDICTS.filter((verdict) => totals[verdict] > 0);
  useAnnouncement(headline);
  return (
    <HeaderCard>
      <Column>
        <MemberText variant="secondary" color="onHeader" numberOfLines={2}>
          {getScanTitle(scan, t)}
        </MemberText>
        <AppText role="heading" variant="title" color="onHeader">
          {headline}
        </AppText>
      </Column>
      <Row aria-hidden gap="xs">
        {verdicts.map((verdict) => (
          <View
            key={verdict}
            style={[
              styles.segment,
              { flex: totals[verdict], backgroundColor: VERDICT_STYLES[verdict].headerColor },
            ]}
          />
        ))}
      </Row>
      <AppText variant="secondary" color="onHeader">
        {joinDetails(
          verdicts.map((verdict) => t(`scanner.total.${verdict}`, { total: totals[verdict] })),
        )}
      </AppText>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: 16, height: 8, borderRadius: RADIUS.round },
});
