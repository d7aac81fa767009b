import { randomUUID } from 'node:crypto';
import pino from 'pino';
import { pinoHttp } from 'pino-http';

// An allow-list: pg and nodemailer errors carry row values and addresses in other properties.
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLogger({ level, destination }) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * Logs one line per request. It names the route pattern and never the URL, headers or client
 * address, which would reveal positions, tokens and which mosque someone looked at.
 */
export function createRequestLogger(logger) {
  const describeRequest = (request, response, fields) => ({
    method: request.method,
    route: request.openapi?.openApiRoute ?? request.route?.path,
    status: response.statusCode,
    responseTime: fields.responseTime,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // pino-http serializes `req` for a logger that is not used here, at 1 ms a request by default.
    serializers: { err: serializeError, req: () => undefined },
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, error, fields) => ({
      ...describeRequest(request, response, fields),
      err: error,
    }),
  });
}
