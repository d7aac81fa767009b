import { LIMITS } from '../../../../domain/limits.js';
import DatedItemFields from './DatedItemFields.js';
import ListingEditor from './ListingEditor.js';
import { OFFERS_FORM } from './sectionForms.js';

export default function EditOffersScreen({ route }) {
  return (
    <ListingEditor placeId={route.params.placeId} sectionForm={OFFERS_FORM}>
      {(editor) => (
        <DatedItemFields
          {...editor}
          section="offers"
          icon="tag-outline"
          maximumCount={LIMITS.offerCount}
        />
      )}
    </ListingEditor>
  );
}
