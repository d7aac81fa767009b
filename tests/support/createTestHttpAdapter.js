import axios from 'axios/dist/node/axios.cjs';

const sendOverHttp = axios.getAdapter('http');

/**
 * Returns an axios adapter that calls the real server. It records `requests`, fails while the
 * fake network is off, and lets a test delay or fail requests by replacing `intercept`.
 */
export function createTestHttpAdapter(network) {
  async function httpAdapter(config) {
    httpAdapter.requests.push(config);
    if (!network.isConnected) throw createNetworkError();
    return httpAdapter.intercept(config, () => sendOverHttp({ ...config, proxy: false }));
  }
  httpAdapter.requests = [];
  httpAdapter.intercept = (_config, send) => send();
  return httpAdapter;
}

export function createNetworkError() {
  return new axios.AxiosError('Network Error', 'ERR_NETWORK');
}

export function createTimeoutError() {
  return new axios.AxiosError('timeout of 15000ms exceeded', 'ECONNABORTED');
}
