import { insertPlaces } from '../../places/placeWrites.js';
import { lockItemInStatus } from './locks.js';
import { describeItem, saveOutcome } from './outcomes.js';
import { readPlaceFields } from './places.js';

async function lockPendingSuggestion({ transaction, id }) {
  return (await lockItemInStatus(transaction, 'suggestions', id, 'pending')).item;
}

/** Creates the place, with the moderator's corrections in `input.place` if there are any. */
export async function approveSuggestion(decision) {
  const { transaction, id, input, now } = decision;
  const suggestion = await lockPendingSuggestion(decision);
  const { phone, website, languages, facilities } = suggestion;
  const fields = await readPlaceFields(transaction, input.place ?? { ...suggestion, nameAr: '' });
  const place = { ...fields, phone, website, languages, facilities };
  const [placeId] = await insertPlaces(transaction, [place], now);
  await transaction.queryRows('UPDATE suggestions SET place_id = $2 WHERE id = $1', [id, placeId]);
  await saveOutcome(decision, 'suggestions', id, 'approved');
  return { ...describeItem(suggestion), placeId };
}

export async function rejectSuggestion(decision) {
  const suggestion = await lockPendingSuggestion(decision);
  await saveOutcome(decision, 'suggestions', suggestion.id, 'rejected');
  return { ...describeItem(suggestion), itemLabel: suggestion.name };
}
