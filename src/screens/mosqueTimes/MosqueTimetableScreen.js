import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findPublishedTimes } from '../../../domain/mosqueSchedule.js';
import { TIMETABLE_KINDS } from '../../../domain/mosqueTimes.js';
import Column from '../../components/Column.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { listMonthDates } from '../../utils/calendarMonth.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';
import MonthSwitcher from './MonthSwitcher.js';
import Note from './Note.js';
import TimetableGrid from './TimetableGrid.js';
import { useTimetableMonth } from './useTimetableMonth.js';

export default function MosqueTimetableScreen({ navigation, route }) {
  const { placeId, month } = route.params;
  const { t } = useTranslation();
  const [kind, setKind] = useState('start');
  const query = useTimetableMonth(placeId, month);

  return (
    <Screen
      header={
        <PlaceTitleHeader placeId={placeId} title={t('mosqueTimes.month.title')}>
          <MonthSwitcher
            month={month}
            isOnHeader
            onChange={(nextMonth) => navigation.setParams({ month: nextMonth })}
          />
        </PlaceTitleHeader>
      }
      onRefresh={query.refetch}
    >
      <SegmentedControl
        label={t('mosqueTimes.month.title')}
        options={TIMETABLE_KINDS.map((value) => ({ value, label: t(`mosqueTimes.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <QueryView query={query}>
        {({ mosqueTimes, today }) => (
          <Column gap="sm">
            <Note text={t(`mosqueTimes.month.hint.${kind}`)} />
            <TimetableGrid
              days={listMonthDates(month).map((date) => ({
                date,
                ...findPublishedTimes(mosqueTimes, date, kind),
              }))}
              kind={kind}
              today={today}
              onPressDay={(date) => navigation.navigate('EditMosqueDay', { placeId, date })}
            />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
