import { randomUUID } from 'node:crypto';
import { hasSeatsFor } from '../../src/domain/availability.ts';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
} from '../../src/domain/calendar.ts';
import { countSeats, type Party } from '../../src/domain/commission.ts';
import { listAvailability } from '../../src/modules/catalog/list-availability.ts';
import { checkInSale } from '../../src/modules/check-in/check-in-sale.ts';
import { markNoShow } from '../../src/modules/check-in/mark-no-show.ts';
import { refundSale } from '../../src/modules/check-in/refund-sale.ts';
import { cancelSale } from '../../src/modules/sales/cancel-sale.ts';
import { completeRefund } from '../../src/modules/sales/complete-refund.ts';
import { createSale } from '../../src/modules/sales/create-sale.ts';
import { deliverVoucher } from '../../src/modules/sales/deliver-voucher.ts';
import { expireOverdueSales } from '../../src/modules/sales/expire-overdue-sales.ts';
import { type NewSale, newSaleSchema } from '../../src/modules/sales/schemas.ts';
import { captureSalePayment } from '../fake-gateway/capture-sale-payment.ts';
import type { DemoProduct } from './catalog/demo-product.ts';
import type { Customer } from './customers.ts';
import { type DemoContext, getProductId } from './demo-context.ts';
import type { PartnerKey } from './test-logins.ts';

/**
 * Where a sale ends, if the timeline lasts long enough. `paid` is never scanned, and `reversed` is
 * refunded after its commission was paid out.
 */
export type SaleOutcome =
  'expired' | 'cancelled' | 'paid' | 'checked_in' | 'no_show' | 'refunded' | 'reversed';

export interface SalePlan {
  seller: PartnerKey;
  product: DemoProduct;
  customer: Customer;
  party: Party;
  /** The sale takes the first departure with seats from this date on. */
  earliestDate: string;
  slot?: string;
  outcome: SaleOutcome;
  details?: Pick<NewSale, 'flightNumber' | 'pickupLocation' | 'notes' | 'leadId'>;
}

type CreatedSale = Awaited<ReturnType<typeof createSale>>;

const PAYMENT_DELAY_MS = 7 * MINUTE_MS;
/** A check-in is paid out within 12 days. */
const REVERSAL_DELAY_MS = 13 * DAY_MS;

async function findDeparture({ dependencies }: DemoContext, productId: string, plan: SalePlan) {
  const range = { from: plan.earliestDate, to: addDays(plan.earliestDate, 7) };
  const departure = (await listAvailability(dependencies, productId, range)).find(
    ({ slot, remainingSeatCount }) =>
      slot === (plan.slot ?? slot) && hasSeatsFor(remainingSeatCount, countSeats(plan.party)),
  );
  if (!departure) {
    throw new Error(`${plan.product.name.en} has no departure from ${range.from} to ${range.to}`);
  }
  return { date: departure.date, slot: departure.slot };
}

async function refundAtGateway(
  { dependencies, operators }: DemoContext,
  saleId: string,
  reason: string,
) {
  await refundSale(dependencies, operators.admin, saleId, { reason });
  await completeRefund(dependencies, saleId);
}

function schedulePaidOutcome(context: DemoContext, sale: CreatedSale, outcome: SaleOutcome): void {
  const { dependencies, timeline, operators } = context;
  const startTime = toInstant(sale.date, sale.slot);
  if (outcome === 'checked_in' || outcome === 'reversed') {
    timeline.schedule(addMilliseconds(startTime, -12 * MINUTE_MS), () =>
      checkInSale(dependencies, operators.scanner, { bookingCode: sale.code }),
    );
  }
  if (outcome === 'no_show') {
    timeline.schedule(addMilliseconds(startTime, HOUR_MS / 2), () =>
      markNoShow(dependencies, operators.admin, sale.id),
    );
  }
  if (outcome === 'refunded') {
    timeline.scheduleAfter(5 * HOUR_MS, () =>
      refundAtGateway(context, sale.id, 'Cancelaron su vuelo.'),
    );
  }
  if (outcome === 'reversed') {
    timeline.schedule(addMilliseconds(startTime, REVERSAL_DELAY_MS), () =>
      refundAtGateway(context, sale.id, 'El proveedor no dio el servicio completo.'),
    );
  }
}

function scheduleOutcome(context: DemoContext, sale: CreatedSale, plan: SalePlan): void {
  const { dependencies, gateway, timeline, partners } = context;
  switch (plan.outcome) {
    case 'expired':
      return timeline.schedule(sale.expiresAt, () => expireOverdueSales(dependencies));
    case 'cancelled':
      return timeline.scheduleAfter(HOUR_MS, () =>
        cancelSale(dependencies, partners[plan.seller].id, sale.id),
      );
    default:
      return timeline.scheduleAfter(PAYMENT_DELAY_MS, async () => {
        await captureSalePayment(dependencies, gateway, sale.id);
        await deliverVoucher(dependencies, sale.id);
        schedulePaidOutcome(context, sale, plan.outcome);
      });
  }
}

/** Creates a sale at the timeline's current time and schedules the rest of its life cycle. */
export async function createDemoSale(context: DemoContext, plan: SalePlan): Promise<void> {
  const { customer } = plan;
  const productId = getProductId(context, plan.product);
  const input = newSaleSchema.parse({
    productId,
    ...(await findDeparture(context, productId, plan)),
    ...plan.party,
    ...plan.details,
    customerName: customer.name,
    customerPhone: customer.phone,
    customerEmail: customer.email,
    customerLocale: customer.locale,
  });
  const sale = await createSale(context.dependencies, {
    seller: context.partners[plan.seller],
    input,
    idempotencyKey: randomUUID(),
    locale: 'es',
  });
  scheduleOutcome(context, sale, plan);
}
