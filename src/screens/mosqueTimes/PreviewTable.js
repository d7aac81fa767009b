import { useState } from 'react';
import Column from '../../components/Column.js';
import MonthSwitcher from './MonthSwitcher.js';
import TimetableGrid from './TimetableGrid.js';

/** The imported days a month at a time, opening on the first month that a warning names. */
export default function PreviewTable({ days, warnings, kind }) {
  const dateRanges = warnings.flatMap((warning) => warning.dateRanges);
  const firstMonth = days[0].date.slice(0, 7);
  const [month, setMonth] = useState(dateRanges[0]?.firstDate.slice(0, 7) ?? firstMonth);
  return (
    <Column gap="sm">
      <MonthSwitcher
        month={month}
        firstMonth={firstMonth}
        lastMonth={days.at(-1).date.slice(0, 7)}
        onChange={setMonth}
      />
      <TimetableGrid
        days={days.filter(({ date }) => date.startsWith(month))}
        kind={kind}
        isFlagged={(date) =>
          dateRanges.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate)
        }
      />
    </Column>
  );
}
