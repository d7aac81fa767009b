import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WEEKDAYS } from '../../../../domain/openingHours.js';
import Button from '../../../components/Button.js';
import Column from '../../../components/Column.js';
import EmptyState from '../../../components/EmptyState.js';
import { joinDetails } from '../../../utils/format.js';
import CopyDaySheet from './CopyDaySheet.js';
import DayCard from './DayCard.js';
import { findHoursProblem } from './hoursForm.js';

function validateDays(days, t) {
  const problem = findHoursProblem(days);
  if (!problem) return true;
  const message = problem.kind === 'overlap' ? t('errors.hours_overlap') : t('form.invalidTime');
  return joinDetails([t(`weekday.${problem.weekday}`), message]);
}

export default function WeekFields({ control }) {
  const { t } = useTranslation();
  const [expandedWeekday, setExpandedWeekday] = useState(null);
  const [copiedWeekday, setCopiedWeekday] = useState(null);
  const { field: isKnownField } = useController({
    control,
    name: 'isKnown',
    rules: { deps: 'days' },
  });
  const { field: daysField, fieldState } = useController({
    control,
    name: 'days',
    rules: { validate: (value, { isKnown }) => !isKnown || validateDays(value, t) },
  });
  const days = daysField.value;
  const problem = fieldState.invalid ? findHoursProblem(days) : null;

  function updateDays(weekdays, day) {
    const changedDays = Object.fromEntries(weekdays.map((weekday) => [weekday, day]));
    daysField.onChange({ ...days, ...changedDays });
  }

  function editDay(weekday, day) {
    // A card that opened for its problem stays open while the problem is being corrected.
    setExpandedWeekday(weekday);
    updateDays([weekday], day);
  }

  if (!isKnownField.value) {
    return (
      <EmptyState
        icon="clock-outline"
        title={t('hours.unknown')}
        message={t('owner.hours.unknownMessage')}
        action={{
          icon: 'plus',
          label: t('owner.hours.add'),
          onPress: () => isKnownField.onChange(true),
        }}
      />
    );
  }

  return (
    <>
      <Column gap="sm">
        {WEEKDAYS.map((weekday) => {
          const problemKind = problem?.weekday === weekday ? problem.kind : null;
          return (
            <DayCard
              key={weekday}
              weekday={weekday}
              day={days[weekday]}
              problemKind={problemKind}
              isExpanded={weekday === expandedWeekday || problemKind !== null}
              onToggle={() => setExpandedWeekday(weekday === expandedWeekday ? null : weekday)}
              onChange={(day) => editDay(weekday, day)}
              onCopy={() => setCopiedWeekday(weekday)}
            />
          );
        })}
      </Column>
      <Button
        variant="text"
        label={t('owner.hours.setUnknown')}
        onPress={() => isKnownField.onChange(false)}
      />
      {copiedWeekday && (
        <CopyDaySheet
          weekday={copiedWeekday}
          day={days[copiedWeekday]}
          onCopy={(weekdays) => updateDays(weekdays, days[copiedWeekday])}
          onClose={() => setCopiedWeekday(null)}
        />
      )}
    </>
  );
}
