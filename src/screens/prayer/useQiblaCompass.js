import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { applyHeading } from '../../utils/qibla.js';

const FIRST_READING_TIMEOUT_MILLISECONDS = 2500;

/**
 * Follows the compass while the screen is in view. `reading` is `{ heading, turn, isAligned,
 * isAccurate }`, or null when there is none; `isStarting` is true while one may still come.
 */
export function useQiblaCompass(qiblaBearing) {
  const { compass, haptics, system } = useServices();
  const [reading, setReading] = useState(null);
  const [isStarting, setIsStarting] = useState(true);

  useFocusEffect(
    useCallback(() => {
      function handleReading(next) {
        setIsStarting(false);
        setReading(
          (previous) =>
            next && {
              ...applyHeading(previous, next.heading, qiblaBearing),
              isAccurate: next.isAccurate,
            },
        );
      }

      function startCompass() {
        setIsStarting(true);
        setReading(null);
        const timer = setTimeout(() => setIsStarting(false), FIRST_READING_TIMEOUT_MILLISECONDS);
        const unsubscribe = compass.subscribe(handleReading);
        return () => {
          clearTimeout(timer);
          unsubscribe();
        };
      }

      let stopCompass = startCompass();
      // In the background the last reading goes stale and the location permission can change.
      const unsubscribeFromForeground = system.subscribeToForeground(() => {
        stopCompass();
        stopCompass = startCompass();
      });
      return () => {
        unsubscribeFromForeground();
        stopCompass();
      };
    }, [compass, qiblaBearing, system]),
  );

  const isAligned = reading?.isAligned;
  useEffect(() => {
    if (isAligned) haptics.tick();
  }, [haptics, isAligned]);

  return { reading, isStarting };
}
