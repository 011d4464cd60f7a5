import { z } from 'zod';
import type { Locale } from '../domain/locale.ts';

const paymentIntentSchema = z.object({
  id: z.string(),
  amountMxn: z.int(),
  merchantReference: z.string(),
  state: z.enum(['pending', 'succeeded', 'cancelled', 'refunded']),
  cardFormUrl: z.url({ protocol: /^https?$/ }),
  capturedAt: z.coerce.date().nullish(),
});
export type PaymentIntent = z.output<typeof paymentIntentSchema>;

export interface PaymentIntentRequest {
  amountMxn: number;
  /** The sale's id; also the idempotency key, so that a sale has at most one intent. */
  merchantReference: string;
  locale: Locale;
  returnUrl: string;
}

export interface PaymentGateway {
  createIntent(request: PaymentIntentRequest): Promise<PaymentIntent>;
  getIntent(intentId: string): Promise<PaymentIntent>;
  cancelIntent(intentId: string): Promise<PaymentIntent>;
  refundIntent(intentId: string): Promise<PaymentIntent>;
}

/** The gateway is unreachable, too slow, or answered outside the protocol. */
export class PaymentGatewayError extends Error {
  override name = 'PaymentGatewayError';
}

const GATEWAY_TIMEOUT_MS = 10_000;

export function createHttpPaymentGateway(baseUrl: string, secret: string): PaymentGateway {
  async function requestIntent(
    method: 'GET' | 'POST',
    path: string,
    { body, headers }: { body?: object; headers?: Record<string, string> } = {},
  ): Promise<PaymentIntent> {
    try {
      const response = await fetch(`${baseUrl}/payment-intents${path}`, {
        method,
        headers: {
          Authorization: `Bearer ${secret}`,
          'Content-Type': 'application/json',
          ...headers,
        },
        body: body && JSON.stringify(body),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`Gateway responded with status ${response.status}`);
      return paymentIntentSchema.parse(await response.json());
    } catch (cause) {
      throw new PaymentGatewayError(`${method} /payment-intents${path} failed`, { cause });
    }
  }

  return {
    createIntent: (request) =>
      requestIntent('POST', '', {
        body: request,
        headers: { 'Idempotency-Key': request.merchantReference },
      }),
    getIntent: (intentId) => requestIntent('GET', `/${encodeURIComponent(intentId)}`),
    cancelIntent: (intentId) => requestIntent('POST', `/${encodeURIComponent(intentId)}/cancel`),
    refundIntent: (intentId) => requestIntent('POST', `/${encodeURIComponent(intentId)}/refund`),
  };
}
