import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormat } from '../../hooks/useFormat.js';
import { isolateLeftToRight, joinDetails } from '../../utils/format.js';
import { RADIUS, SPACING } from '../../utils/theme.js';
import { formatCellPosition, getTimetableErrorMessage } from './timetableMessages.js';

/** Says why `file` was refused, and in which cell. */
export default function RefusalCard({ error, file }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const position = formatCellPosition(error.details, t);
  const value = error.details?.value;
  const message = getTimetableErrorMessage(error, t, formatDate);
  useAnnouncement(joinDetails([position, message]));

  return (
    <Card stripeColor="danger" style={styles.card}>
      <ListRow
        leading={<IconTile icon="file-alert-outline" color="danger" />}
        title={t('mosqueTimes.refusal.title')}
        subtitle={file.name}
      />
      {position ? (
        <Row isSpread isWrapping style={[styles.cell, { backgroundColor: colors.dangerTint }]}>
          <AppText variant="label" color="danger" style={styles.text}>
            {position}
          </AppText>
          {value ? (
            <AppText weight="bold" color="danger" style={styles.text}>
              {isolateLeftToRight(`“${value}”`)}
            </AppText>
          ) : null}
        </Row>
      ) : null}
      <AppText>{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  cell: { padding: SPACING.md, borderRadius: RADIUS.chip },
  text: { flexShrink: 1 },
});
