import { useFormat } from '../../../hooks/useFormat.js';
import DecisionForm from '../decisions/DecisionForm.js';
import LoadedDecision from '../decisions/LoadedDecision.js';
import PlaceFields, { toPlaceFields } from './PlaceFields.js';
import { useModeratedPlace } from './useModeratedPlace.js';

function toVersionedFields(place) {
  return { ...toPlaceFields(place), version: place.version };
}

export default function CorrectPlaceScreen({ route }) {
  const { placeId } = route.params;
  const { formatName } = useFormat();
  const query = useModeratedPlace(placeId);

  async function reloadFields() {
    const { data, error } = await query.refetch();
    return error ? undefined : toVersionedFields(data);
  }

  return (
    <LoadedDecision action="edit_place" query={query}>
      {(place) => (
        <DecisionForm
          action="edit_place"
          id={placeId}
          subject={formatName(place)}
          fields={toVersionedFields(place)}
          reloadFields={reloadFields}
          toInput={({ version, ...fields }) => ({ version, place: fields })}
          renderFields={(control) => <PlaceFields control={control} />}
        />
      )}
    </LoadedDecision>
  );
}
