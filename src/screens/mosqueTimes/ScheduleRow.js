import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TIMETABLE_KINDS } from '../../../domain/mosqueTimes.js';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { isolateLeftToRight, joinDetails } from '../../utils/format.js';
import { SPACING } from '../../utils/theme.js';
import ScheduleCell from './ScheduleCell.js';

/** One prayer of the day's table. With `marksCalculated`, a calculated time gets a '≈'. */
export default function ScheduleRow({ entry, isNext, hasIqama, marksCalculated }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { prayer, dayOffset } = entry;
  const kinds = hasIqama ? TIMETABLE_KINDS : ['start'];
  const name = t(`prayerName.${prayer}`);
  const dayName =
    dayOffset !== 0 &&
    t(dayOffset > 0 ? 'mosqueTimes.today.tomorrow' : 'mosqueTimes.today.tonight');
  const color = isNext ? 'success' : 'text';

  function formatTime(scheduleTime) {
    if (!scheduleTime) return '–';
    const { source, time } = scheduleTime;
    if (source === 'withheld') return t('mosqueTimes.today.ask');
    return source === 'calculated' && marksCalculated ? isolateLeftToRight(`≈${time}`) : time;
  }

  function describeTime(kind) {
    const { source, time } = entry[kind];
    const value = source === 'withheld' ? t('mosqueTimes.today.ask') : time;
    const suffix = source === 'calculated' ? ` (${t('mosqueTimes.source.calculated')})` : '';
    return `${t(`mosqueTimes.column.${kind}`)} ${value}${suffix}`;
  }

  const descriptions = [
    name,
    dayName,
    ...kinds.filter((kind) => entry[kind]).map(describeTime),
    isNext && t('mosqueTimes.today.next'),
  ];
  return (
    <Row
      accessible
      role="group"
      aria-label={descriptions.filter(Boolean).join(', ')}
      gap="xs"
      style={[styles.row, isNext && { backgroundColor: colors.successTint }]}
    >
      <Column isFlexible>
        <AppText weight={isNext ? 'bold' : 'regular'} color={color}>
          {joinDetails([name, dayName])}
        </AppText>
      </Column>
      {kinds.map((kind) => (
        <ScheduleCell
          key={kind}
          text={formatTime(entry[kind])}
          weight={isNext ? 'bold' : 'medium'}
          color={color}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: 10 },
});
