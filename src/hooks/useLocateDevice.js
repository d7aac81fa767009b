import { useState } from 'react';
import { setDevicePosition } from '../stores/locationStore.js';
import { useServices } from './useServices.js';

/**
 * The only path to the location prompt. `locateDevice()` resolves to 'located', 'denied' or
 * 'unavailable', and on success makes the device position the user's location.
 */
export function useLocateDevice() {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice() {
    setIsLocating(true);
    try {
      if ((await location.requestPermission()) !== 'granted') return 'denied';
      const position = await location.getPosition();
      if (!position) return 'unavailable';
      setDevicePosition(position);
      return 'located';
    } finally {
      setIsLocating(false);
    }
  }

  return { locateDevice, isLocating };
}
