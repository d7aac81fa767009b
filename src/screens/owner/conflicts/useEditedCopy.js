import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * Loads the copy that an editor's form is based on from the server, never from a cache. It is held
 * outside the query cache, so that no refetch or expired session resets the form.
 */
export function useEditedCopy(queryKey, fetchCopy) {
  const [copy, setCopy] = useState(null);
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchCopy({ signal }),
    enabled: copy === null,
    gcTime: 0,
  });
  if (copy === null && query.data) setCopy(query.data);
  return { query, copy, setCopy };
}
