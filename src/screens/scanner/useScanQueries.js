import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchScan, fetchScanQuota, fetchScans } from '../../api/scans.js';
import { useNow } from '../../hooks/useNow.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useMember, useSessionStore } from '../../stores/sessionStore.js';

/** Unlike useMember, keeps the id while a session is expired, so that loaded data stays shown. */
function useUserId() {
  return useSessionStore((state) => state.user?.id);
}

function useScanKey() {
  const { language } = useTranslation().i18n;
  const userId = useUserId();
  return (scanId) => ['scan', userId, scanId, language];
}

export function useScan(scanId) {
  const { language } = useTranslation().i18n;
  const getScanKey = useScanKey();
  return useQuery({
    queryKey: getScanKey(scanId),
    queryFn: ({ signal }) => fetchScan(scanId, { language, signal }),
  });
}

/** Returns `cacheScan(scan)`, after which the result screen needs no request. */
export function useScanCache() {
  const queryClient = useQueryClient();
  const getScanKey = useScanKey();
  return (scan) => queryClient.setQueryData(getScanKey(scan.id), scan);
}

export function useScanHistory() {
  return usePagedQuery({ queryKey: ['scans', useUserId()], fetchPage: fetchScans });
}

/** `quota` is null until it is known, and once its day has ended. */
export function useScanQuota() {
  const member = useMember();
  const now = useNow();
  const { data, refetch } = useQuery({
    queryKey: ['scanQuota', member?.id],
    queryFn: fetchScanQuota,
    enabled: member !== null,
  });
  return { quota: data && new Date(data.resetsAt) > now ? data : null, refetchQuota: refetch };
}
