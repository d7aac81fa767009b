import ListingEditor from '../editors/ListingEditor.js';
import { HOURS_FORM } from './hoursForm.js';
import WeekFields from './WeekFields.js';

export default function EditHoursScreen({ route }) {
  return (
    <ListingEditor placeId={route.params.placeId} sectionForm={HOURS_FORM}>
      {({ form }) => <WeekFields control={form.control} />}
    </ListingEditor>
  );
}
