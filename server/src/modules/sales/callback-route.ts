import express, { type Request } from 'express';
import { z } from 'zod';
import { ApiError, createUnauthorizedError } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createLineSchema } from '../../http/field-schemas.ts';
import { parseInput } from '../../http/parse-input.ts';
import { runMiddleware } from '../../http/run-middleware.ts';
import { isSameSecret, signMessage } from '../../tokens.ts';
import { receivePaymentCallback } from './receive-payment-callback.ts';

const readRawBody = express.raw({ type: () => true });

const callbackSchema = z.object({ paymentIntentId: createLineSchema(255) });

function parseSignedBody(request: Request, secret: string) {
  const rawBody: Buffer = request.body ?? Buffer.alloc(0);
  if (!isSameSecret(request.get('X-Signature') ?? '', signMessage(secret, rawBody))) {
    throw createUnauthorizedError('X-Signature must be the hex HMAC-SHA256 of the body');
  }
  try {
    return JSON.parse(rawBody.toString());
  } catch {
    throw new ApiError(400, 'malformed_request', 'The body must be JSON');
  }
}

/** Declares no `body`, because the signature covers the bytes as they were sent. */
export const paymentCallbackRoute = defineRoute({
  method: 'post',
  path: '/webhooks/payment',
  summary: "The gateway's callback: JSON `{ paymentIntentId }`",
  access: 'public',
  headers: z.object({
    'x-signature': z
      .string()
      .optional()
      .meta({ description: 'The hex HMAC-SHA256 of the raw body; without it the answer is 401' }),
  }),
  handle: async ({ dependencies, request, response }) => {
    await runMiddleware(readRawBody, request, response);
    const body = parseSignedBody(request, dependencies.config.PAYMENT_GATEWAY_SECRET);
    await receivePaymentCallback(dependencies, parseInput(callbackSchema, body).paymentIntentId);
  },
});
