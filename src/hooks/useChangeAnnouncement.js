import { useState } from 'react';
import { useAnnouncement } from './useAnnouncement.js';

/** Announces `message` once it differs from its first value, as a live region would. */
export function useChangeAnnouncement(message) {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : null);
}
