import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { PaymentGatewayError } from '../adapters/payment-gateway.ts';
import { ApiError } from '../errors.ts';

/** Converts any thrown value to the error that the client may see; logs the unexpected ones. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof PaymentGatewayError) {
    logger.warn({ err: error }, 'Payment gateway call failed');
    return new ApiError(503, 'gateway_unavailable', 'The payment gateway is unavailable');
  }
  // Express and its body parsers set a 4xx status on errors that the request caused.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return 'limit' in error
      ? new ApiError(413, 'body_too_large', `Body must be at most ${Number(error.limit) / 1024} KB`)
      : new ApiError(400, 'malformed_request', 'The request URL or body cannot be parsed');
  }
  logger.error({ err: error }, 'Request failed');
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message, extra } = toApiError(error, logger);
    if (response.headersSent) response.destroy();
    else response.status(status).json({ code, message, ...extra });
  };
}
