import { LIMITS } from '../../../../domain/limits.js';
import DatedItemFields from './DatedItemFields.js';
import ListingEditor from './ListingEditor.js';
import { ANNOUNCEMENTS_FORM } from './sectionForms.js';

export default function EditAnnouncementsScreen({ route }) {
  return (
    <ListingEditor placeId={route.params.placeId} sectionForm={ANNOUNCEMENTS_FORM}>
      {(editor) => (
        <DatedItemFields
          {...editor}
          section="announcements"
          icon="bullhorn-outline"
          maximumCount={LIMITS.announcementCount}
          hasBody
        />
      )}
    </ListingEditor>
  );
}
