import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { checkServerHealth } from '../api/client.js';
import { setConnected, useConnectionStore, useIsOffline } from '../stores/connectionStore.js';
import { useForeground } from './useForeground.js';
import { useServices } from './useServices.js';

const PROBE_INTERVAL_MILLISECONDS = 5000;

/** Tracks the connection, probes an unreachable server, and refetches once the app is back online. */
export function useConnectionMonitor() {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const needsProbe = useConnectionStore((state) => state.isConnected && !state.isServerReachable);
  const wasOfflineRef = useRef(false);

  useEffect(() => network.subscribe(setConnected), [network]);

  useEffect(() => {
    if (!needsProbe) return undefined;
    const timer = setInterval(checkServerHealth, PROBE_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [needsProbe]);

  useEffect(() => {
    if (wasOfflineRef.current && !isOffline) queryClient.invalidateQueries();
    wasOfflineRef.current = isOffline;
  }, [isOffline, queryClient]);

  useForeground(() => {
    network.refresh();
    // iOS fails the requests that were open when it suspended the app.
    if (needsProbe) checkServerHealth();
    focusManager.onFocus();
  });
}
