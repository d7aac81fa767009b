import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { SPACING } from '../../utils/theme.js';
import { formatWarningDates, getWarningMessage } from './timetableMessages.js';

const ICONS = {
  hour_early: 'clock-alert-outline',
  hour_late: 'clock-alert-outline',
  other_location: 'map-marker-alert-outline',
  unusual_time: 'alert-outline',
};

export default function WarningCard({ warning }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Card stripeColor="warning" style={styles.card}>
      <ListRow
        leading={<IconTile icon={ICONS[warning.type]} color="warning" />}
        title={t(`mosqueTimes.warning.${warning.type}.title`)}
        subtitle={t('mosqueTimes.dayCount', { count: warning.dayCount })}
      />
      <AppText variant="label" color="warning">
        {formatWarningDates(warning, t, formatDate)}
      </AppText>
      <AppText variant="secondary">{getWarningMessage(warning, t)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
