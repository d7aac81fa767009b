import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/apiError.js';
import { useToast } from '../components/ToastProvider.js';
import { requireSignIn } from '../navigation/signInFlow.js';
import { selectIsOffline, useConnectionStore } from '../stores/connectionStore.js';
import { getErrorMessage } from '../utils/errorMessages.js';
import { useServices } from './useServices.js';

/** Marks everything stale, so that no list can miss a change. Only mounted queries refetch. */
function refetchAfterWrite(queryClient) {
  // Invalidation restarts a refetch but not a first fetch, whose answer may predate the write.
  queryClient.resetQueries({
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined,
  });
  queryClient.invalidateQueries();
}

function serializeInput(input) {
  return JSON.stringify(input ?? null);
}

/**
 * The one way to send a write. It is blocked offline, leads a guest or an expired session through
 * Sign-in and then resumes, drops a double tap, and repeats its idempotency key when the same
 * input is retried.
 *
 * @param {(input: any, options: { idempotencyKey: string }) => Promise<any>} sendRequest
 * @param {object} [options]
 * @param {(result: any, input: any) => void} [options.onSuccess]
 * @param {(error: ApiError, input: any) => void} [options.onError]
 * @param {string} [options.successMessage] shown as a toast
 * @param {boolean} [options.showsErrorToast] for one-tap actions, which have no ErrorBanner
 * @param {boolean} [options.isPublic] when no session is needed
 */
export function useWrite(
  sendRequest,
  { onSuccess, onError, successMessage, showsErrorToast, isPublic } = {},
) {
  const { t } = useTranslation();
  const { system, haptics } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const attemptRef = useRef(null);
  // A second tap can arrive before `isPending` has been rendered.
  const [pendingInputs] = useState(() => new Set());

  function getIdempotencyKey(input) {
    const serializedInput = serializeInput(input);
    if (attemptRef.current?.serializedInput !== serializedInput) {
      attemptRef.current = { serializedInput, idempotencyKey: system.createUuid() };
    }
    return attemptRef.current.idempotencyKey;
  }

  const mutation = useMutation({
    async mutationFn(input) {
      if (selectIsOffline(useConnectionStore.getState())) {
        throw new ApiError({ code: 'offline', message: 'Writes are blocked while offline' });
      }
      return sendRequest(input, { idempotencyKey: getIdempotencyKey(input) });
    },
    onSuccess(result, input) {
      pendingInputs.delete(serializeInput(input));
      attemptRef.current = null;
      refetchAfterWrite(queryClient);
      if (successMessage) {
        haptics.notifySuccess();
        showToast(successMessage);
      }
      onSuccess?.(result, input);
    },
    onError(error, input) {
      pendingInputs.delete(serializeInput(input));
      // Only this code ends the session. Resuming after a proxy's 401 would repeat it endlessly.
      if (error.code === 'unauthorized' && !isPublic) {
        requireSignIn(() => startWrite(input));
      } else {
        haptics.notifyError();
        if (showsErrorToast) showToast(getErrorMessage(error, t), { isError: true });
      }
      onError?.(error, input);
    },
  });

  function startWrite(input) {
    const serializedInput = serializeInput(input);
    if (pendingInputs.has(serializedInput)) return;
    pendingInputs.add(serializedInput);
    mutation.mutate(input);
  }

  function submitInput(input) {
    if (isPublic || selectIsOffline(useConnectionStore.getState())) startWrite(input);
    else requireSignIn(() => startWrite(input));
  }

  return {
    submit: submitInput,
    retry: () => submitInput(mutation.variables),
    reset: mutation.reset,
    isPending: mutation.isPending,
    error: mutation.error,
  };
}
