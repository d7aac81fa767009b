import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { setDevicePosition } from '../stores/locationStore.js';
import { useServices } from './useServices.js';

/**
 * The only path to the location prompt. `locateDevice()` resolves to 'located', 'denied' or
 * 'unavailable', or to 'cancelled' when the user has left the screen meanwhile. Only 'located'
 * makes the device position the user's location.
 */
export function useLocateDevice() {
  const { location } = useServices();
  const navigation = useNavigation();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice() {
    setIsLocating(true);
    try {
      const isGranted = (await location.requestPermission()) === 'granted';
      const position = isGranted ? await location.getPosition() : null;
      // A fix can take seconds, and must not replace a city that was picked in that time.
      if (!navigation.isFocused()) return 'cancelled';
      if (!position) return isGranted ? 'unavailable' : 'denied';
      setDevicePosition(position);
      return 'located';
    } finally {
      setIsLocating(false);
    }
  }

  return { locateDevice, isLocating };
}
