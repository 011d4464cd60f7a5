import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { getEffectiveState, SALE_STATES } from '../../domain/sale-state.ts';
import { defineRoute } from '../../http/define-route.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { type Booking, readBookingByLink } from './read-booking.ts';
import { startPayment } from './start-payment.ts';
import { trySyncPayment } from './sync-payment.ts';

/** Per sale. It bounds the gateway calls that a link can cause; an open page makes a few a minute. */
const GATEWAY_CALL_RATE_LIMIT: RateLimit = {
  name: 'payment_link',
  maxRequestCount: 120,
  windowMinutes: 1,
};

const linkParamsSchema = z.object({ token: z.string() });

/** The sale of a link whose request is about to call the gateway. */
export async function readRateLimitedSale(
  dependencies: Dependencies,
  linkToken: string,
): Promise<Booking['sale']> {
  const { sale } = await readBookingByLink(dependencies.db, linkToken);
  await consumeRateLimit(dependencies, GATEWAY_CALL_RATE_LIMIT, sale.id);
  return sale;
}

/** Called by the payment page's script. The link's token is the only credential. */
export const paymentLinkRoutes = [
  defineRoute({
    method: 'post',
    path: '/pay/:token/intent',
    summary: "The card form of a payable sale's only payment intent",
    access: 'public',
    params: linkParamsSchema,
    response: z.object({ cardFormUrl: z.string() }),
    handle: async ({ dependencies, params }) =>
      startPayment(dependencies, await readRateLimitedSale(dependencies, params.token)),
  }),
  defineRoute({
    method: 'post',
    path: '/pay/:token/sync',
    summary: "The sale's state after its intent is read from the gateway",
    access: 'public',
    params: linkParamsSchema,
    response: z.object({ state: z.enum(SALE_STATES) }),
    handle: async ({ dependencies, params }) => {
      const sale = await readRateLimitedSale(dependencies, params.token);
      const syncedSale = await trySyncPayment(dependencies, sale);
      return { state: getEffectiveState(syncedSale, dependencies.clock.getTime()) };
    },
  }),
];
