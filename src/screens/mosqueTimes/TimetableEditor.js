import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import MosqueHeader from './MosqueHeader.js';
import TimetableForm from './TimetableForm.js';
import { useTimetableMonth } from './useTimetableMonth.js';

/**
 * The frame of the day, Jumu'ah and iqama editors: loading, saving, a stale copy and leaving.
 *
 * @param {(timetable: object) => object} props.toValues the form's values for a TimetableMonth
 * @param {(values: object) => object} props.toChanges the request body for valid values
 * @param {(body: object) => Promise} props.saveChanges
 * @param {(form: object) => import('react').ReactNode} props.children
 */
export default function TimetableEditor({ placeId, month, title, ...formProps }) {
  const query = useTimetableMonth(placeId, month);
  const header = <MosqueHeader placeId={placeId} title={title} />;
  if (query.data) return <TimetableForm header={header} query={query} {...formProps} />;
  return (
    <Screen header={header}>
      <QueryView query={query} />
    </Screen>
  );
}
