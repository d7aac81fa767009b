import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { RADIUS, SPACING } from '../../utils/theme.js';

const STATUS_BADGES = {
  open: { tone: 'warning', icon: 'clock-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  resolved: { tone: 'success', icon: 'check' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'neutral', icon: 'close' },
};

/** A report or suggestion with its outcome. `header` names its place. */
export default function ContributionCard({ contribution, header, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimestamp } = useFormat();
  const { status, decisionReason, createdAt } = contribution;
  return (
    <Card>
      {header}
      {children}
      <Row isSpread isWrapping>
        <Badge {...STATUS_BADGES[status]} label={t(`contribution.status.${status}`)} />
        <AppText variant="secondary" color="textSecondary">
          {formatTimestamp(createdAt)}
        </AppText>
      </Row>
      {decisionReason ? (
        <Column style={[styles.decision, { backgroundColor: colors.muted }]}>
          <AppText variant="secondary" color="textSecondary">
            {t('contribution.moderatorNote')}
          </AppText>
          <AppText>{decisionReason}</AppText>
        </Column>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  decision: { padding: SPACING.md, borderRadius: RADIUS.chip },
});
