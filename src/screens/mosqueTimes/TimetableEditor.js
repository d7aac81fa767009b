import { fetchTimetableMonth } from '../../api/mosqueTimes.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import { useEditedCopy } from '../owner/conflicts/useEditedCopy.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';
import TimetableForm from './TimetableForm.js';

/**
 * The frame of the day, Jumu'ah and iqama editors: loading, saving, a stale copy and leaving.
 *
 * @param {(timetable: object) => object} props.toValues the form's values for a TimetableMonth
 * @param {(values: object) => object} props.toChanges the request body for valid values
 * @param {(timetable: object) => object[]} props.describe see ConflictFooter
 * @param {(body: object, options: object) => Promise} props.saveChanges
 * @param {(form: object) => import('react').ReactNode} props.children
 */
export default function TimetableEditor({ placeId, month, title, ...formProps }) {
  const fetchCopy = (options) => fetchTimetableMonth(placeId, month, options);
  const { query, copy, setCopy } = useEditedCopy(['timetableEditor', placeId, month], fetchCopy);
  const header = <PlaceTitleHeader placeId={placeId} title={title} />;
  if (copy) {
    return (
      <TimetableForm
        header={header}
        timetable={copy}
        fetchTimetable={fetchCopy}
        onTimetableChange={setCopy}
        {...formProps}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryView query={query} />
    </Screen>
  );
}
