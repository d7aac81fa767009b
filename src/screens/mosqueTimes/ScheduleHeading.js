import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TIMETABLE_KINDS } from '../../../domain/mosqueTimes.js';
import Row from '../../components/Row.js';
import ScheduleCell from './ScheduleCell.js';

export default function ScheduleHeading({ hasIqama }) {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap="xs" style={styles.row}>
      {(hasIqama ? TIMETABLE_KINDS : ['start']).map((kind) => (
        <ScheduleCell
          key={kind}
          text={t(`mosqueTimes.column.${kind}`)}
          variant="secondary"
          color="textSecondary"
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingHorizontal: 10, paddingTop: 6, paddingBottom: 2 },
});
