import Card from '../../../components/Card.js';
import ContactFields from '../../../components/ContactFields.js';
import PlaceFeatureField from '../../../components/PlaceFeatureField.js';
import ListingEditor from './ListingEditor.js';
import { DETAILS_FORM } from './sectionForms.js';

export default function EditDetailsScreen({ route }) {
  return (
    <ListingEditor placeId={route.params.placeId} sectionForm={DETAILS_FORM}>
      {({ form: { control } }) => (
        <>
          <Card>
            <ContactFields control={control} />
          </Card>
          <PlaceFeatureField control={control} name="languages" />
          <PlaceFeatureField control={control} name="facilities" />
        </>
      )}
    </ListingEditor>
  );
}
