import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../../domain/limits.js';
import Button from '../../../components/Button.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import ExpandableCard from '../editors/ExpandableCard.js';
import { describeDay } from './hoursForm.js';
import IntervalFields from './IntervalFields.js';

const MODE_TILES = {
  open: { icon: 'clock-outline', color: 'success' },
  allDay: { icon: 'hours-24', color: 'info' },
  closed: { icon: 'door-closed', color: 'textSecondary' },
};

/** `problemKind` is the `kind` of findHoursProblem if the problem is on this day. */
export default function DayCard({
  weekday,
  day,
  problemKind,
  isExpanded,
  onToggle,
  onChange,
  onCopy,
}) {
  const { t } = useTranslation();
  const { mode, intervals } = day;
  const isOpen = mode === 'open';
  const setIntervals = (newIntervals) => onChange({ mode, intervals: newIntervals });

  return (
    <ExpandableCard
      leading={<IconTile {...MODE_TILES[mode]} size={36} />}
      title={t(`weekday.${weekday}`)}
      subtitle={describeDay(day, t)}
      hasError={problemKind !== null}
      isExpanded={isExpanded}
      onToggle={onToggle}
    >
      <SegmentedControl
        label={t(`weekday.${weekday}`)}
        options={Object.keys(MODE_TILES).map((value) => ({
          value,
          label: t(`owner.dayMode.${value}`),
        }))}
        value={mode}
        onChange={(newMode) => onChange({ mode: newMode, intervals })}
      />
      {isOpen &&
        intervals.map((interval, index) => (
          <IntervalFields
            key={index}
            interval={interval}
            showsErrors={problemKind === 'invalidTime'}
            isRemovable={intervals.length > 1}
            onChange={(newInterval) =>
              setIntervals(
                intervals.map((other, otherIndex) => (otherIndex === index ? newInterval : other)),
              )
            }
            onRemove={() =>
              setIntervals(intervals.filter((_other, otherIndex) => otherIndex !== index))
            }
          />
        ))}
      <Row isSpread isWrapping style={styles.actions}>
        {isOpen && intervals.length < LIMITS.intervalsPerDay && (
          <Button
            variant="text"
            icon="plus"
            label={t('owner.hours.addInterval')}
            onPress={() => setIntervals([...intervals, { open: '', close: '' }])}
          />
        )}
        <Button variant="text" icon="content-copy" label={t('owner.hours.copy')} onPress={onCopy} />
      </Row>
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0 },
});
