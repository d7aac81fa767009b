import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices.js';

/** Calls `callback` each time the app returns from the background. */
export function useForeground(callback) {
  const { system } = useServices();
  const handleForeground = useEffectEvent(callback);
  useEffect(() => system.subscribeToForeground(() => handleForeground()), [system]);
}
