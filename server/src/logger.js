import { randomUUID } from 'node:crypto';
import pino from 'pino';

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
 * Logs one line per request, with `response.err` if a handler set it. It names the route pattern
 * and never the URL, headers or client address, which would reveal positions, tokens and which
 * mosque someone looked at.
 */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTime = Date.now();
    const reqId = randomUUID();
    response.setHeader('X-Request-Id', reqId);
    response.on('close', () => {
      const fields = {
        reqId,
        method: request.method,
        route: request.openapi?.openApiRoute ?? request.route?.path,
        status: response.statusCode,
        responseTime: Date.now() - startTime,
        err: response.err,
      };
      if (response.statusCode >= 500) logger.error(fields, 'request errored');
      else logger.info(fields, response.writableEnded ? 'request completed' : 'request aborted');
    });
    next();
  };
}
