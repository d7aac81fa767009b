/**
 * A failed request. `code` is the server's error code, or 'network', 'timeout' or 'offline' when
 * there was no answer; `status` is then undefined.
 */
export class ApiError extends Error {
  constructor({ code, message, status, details }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

/** Converts an axios error. It drops the request, which holds the token and the position. */
export function toApiError({ code, message, response }) {
  if (response?.data?.error?.code)
    return new ApiError({ ...response.data.error, status: response.status });
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT')
    return new ApiError({ code: 'timeout', message });
  // A gateway status without the API's error body comes from a proxy whose server is down.
  if (!response || GATEWAY_STATUSES.includes(response.status))
    return new ApiError({ code: 'network', message });
  return new ApiError({ code: 'internal_error', message, status: response.status });
}

/** Stands for a read that was not attempted because the app is offline. */
export const NETWORK_ERROR = new ApiError({ code: 'network', message: 'The app is offline' });
