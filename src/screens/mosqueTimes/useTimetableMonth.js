import { useQuery } from '@tanstack/react-query';
import { fetchTimetableMonth } from '../../api/mosqueTimes.js';

/** `month` is 'YYYY-MM'; without it the server picks the mosque's current month. */
export function useTimetableMonth(placeId, month) {
  return useQuery({
    queryKey: ['timetable', placeId, month],
    queryFn: ({ signal }) => fetchTimetableMonth(placeId, month, { signal }),
  });
}
