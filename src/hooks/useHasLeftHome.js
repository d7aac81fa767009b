import { useEffect, useState } from 'react';
import { navigationRef } from '../navigation/navigationRef.js';

/** Becomes true, and stays so, once a screen other than Home has been shown. */
export function useHasLeftHome() {
  const [hasLeftHome, setHasLeftHome] = useState(false);
  useEffect(() => {
    function checkRoute() {
      const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
      if (route && route.name !== 'Home') setHasLeftHome(true);
    }
    checkRoute();
    return navigationRef.addListener('state', checkRoute);
  }, []);
  return hasLeftHome;
}
