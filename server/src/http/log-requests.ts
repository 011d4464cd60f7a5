import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern instead of the URL, which can hold a link token or a customer's name. */
export function logRequests(logger: Logger): RequestHandler {
  return (request: Request, response: Response, next) => {
    const startedAtMs = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startedAtMs),
      });
    });
    next();
  };
}
