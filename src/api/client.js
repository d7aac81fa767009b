import axios from 'axios';
import { useConnectionStore } from '../stores/connectionStore.js';
import { useSessionStore } from '../stores/sessionStore.js';
import { toApiError } from './apiError.js';

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;
const HEALTH_TIMEOUT_MILLISECONDS = 4000;
// A photo on a slow connection needs longer, and the user sees its progress meanwhile.
const UPLOAD_TIMEOUT_MILLISECONDS = 60_000;

let client;
let handleSessionExpired;

/** `httpAdapter` is an axios adapter; React Native needs XHR for uploads and their progress. */
export function configureApiClient({ apiUrl, httpAdapter = 'xhr', onSessionExpired }) {
  client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MILLISECONDS,
  });
  handleSessionExpired = onSessionExpired;
}

function setServerReachable(isServerReachable) {
  useConnectionStore.setState({ isServerReachable });
}

export async function checkServerHealth() {
  const isHealthy = await client.get('/health', { timeout: HEALTH_TIMEOUT_MILLISECONDS }).then(
    () => true,
    () => false,
  );
  setServerReachable(isHealthy);
}

function getAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function handleFailure(error, token) {
  if (error.code === 'network') setServerReachable(false);
  // One slow or refused request does not show that the server is down.
  if (error.code === 'timeout' || error.code === 'service_unavailable') checkServerHealth();
  if (error.code === 'unauthorized' && token && token === useSessionStore.getState().token) {
    useSessionStore.setState({ token: null });
    handleSessionExpired();
  }
}

/**
 * Sends a request and returns the axios response, or throws an ApiError. Besides axios options it
 * takes `idempotencyKey`, and `isAnonymous`, which keeps the session token off requests that carry
 * a position.
 */
export async function sendRequest({ isAnonymous, idempotencyKey, headers, ...config }) {
  const token = isAnonymous ? null : useSessionStore.getState().token;
  try {
    const response = await client.request({
      ...config,
      headers: { ...getAuthorizationHeaders(token), 'Idempotency-Key': idempotencyKey, ...headers },
    });
    setServerReachable(true);
    return response;
  } catch (axiosError) {
    if (axios.isCancel(axiosError)) throw axiosError;
    const error = toApiError(axiosError);
    handleFailure(error, token);
    throw error;
  }
}

async function fetchBody(config) {
  return (await sendRequest(config)).data;
}

/** Each method resolves to the response body and takes the options of sendRequest. */
export const api = {
  get: (url, options) => fetchBody({ method: 'get', url, ...options }),
  post: (url, data, options) => fetchBody({ method: 'post', url, data, ...options }),
  put: (url, data, options) => fetchBody({ method: 'put', url, data, ...options }),
  patch: (url, data, options) => fetchBody({ method: 'patch', url, data, ...options }),
  delete: (url, options) => fetchBody({ method: 'delete', url, ...options }),

  /** Posts a picked file as the multipart field `file`. `onProgress` receives 0 to 1. */
  postFile(url, file, { fields = {}, onProgress, ...options } = {}) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value !== undefined) form.append(name, String(value));
    }
    form.append('file', file.formPart);
    return api.post(url, form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MILLISECONDS,
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      ...options,
    });
  },
};

export function getServerUrl(path) {
  return `${client.defaults.baseURL}${path}`;
}

/** Returns an image source for a server path that may need the session token. */
export function getAuthorizedSource(path) {
  return {
    uri: getServerUrl(path),
    headers: getAuthorizationHeaders(useSessionStore.getState().token),
  };
}
