import { randomUUID } from 'node:crypto';
import { getTableColumns, type Placeholder, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow, memoizeByKey } from '../../db/query-helpers.ts';
import type { User } from '../../db/schema/accounts.ts';
import type { Product } from '../../db/schema/catalog.ts';
import { type Sale, saleEvents, sales } from '../../db/schema/sales.ts';
import type { Schedule } from '../../domain/availability.ts';
import { DAY_MS, toInstant } from '../../domain/calendar.ts';
import { calculateCommission, calculateTotal, type Pricing } from '../../domain/commission.ts';
import { type Share, splitCommission } from '../../domain/split.ts';
import { createConflictError } from '../../errors.ts';
import { generateToken } from '../../tokens.ts';
import {
  buildAccountExistsCondition,
  createDeletedAccountError,
} from '../accounts/assert-account-exists.ts';
import { buildOccupancyFields, lockSeats } from '../catalog/count-free-seats.ts';
import { assertBookable, assertFreeSeats } from '../catalog/reserve-seats.ts';
import { linkSaleToLead } from '../leads/link-sale.ts';
import { buildSharesInsert } from '../payouts/build-shares-insert.ts';
import { createSoloSplit, lockSplit } from '../teams/lock-split.ts';
import { generateBookingCode } from './booking-code.ts';
import { publishSaleUpdate } from './notify-sale.ts';
import { buildSaleSearchText } from './sale-filters.ts';
import type { NewSale } from './schemas.ts';

const LINK_LIFETIME_MS = DAY_MS;

interface SaleDraft {
  seller: User;
  /** A solo seller has no team row to lock, so their sale skips that round trip. */
  isTeamMember: boolean;
  product: Pricing & Schedule & Pick<Product, 'id' | 'slotCapacity' | 'tags'>;
  input: NewSale;
  idempotencyKey: string;
  requestHash: string;
  now: Date;
}

/** The same for every new sale. */
const INITIAL_COLUMNS = {
  state: 'awaiting_payment',
  paymentIntentId: null,
  intentSyncDueAt: null,
  expiryWarnedAt: null,
  paidAt: null,
  checkedInAt: null,
} as const;

/**
 * Inserts a `Sale`, its shares and its first event, and reads its seller and the seats that other
 * sales hold. It is one round trip because every other sale of the slot waits for its lock.
 */
const getInsertQuery = memoizeByKey((tx: Database) => {
  const placeholders = Object.fromEntries(
    Object.keys(getTableColumns(sales)).map((name) => [name, sql.placeholder(name)]),
  ) as Record<keyof Sale, Placeholder>;
  const newSale = tx
    .$with('new_sale')
    .as(tx.insert(sales).values({ ...placeholders, ...INITIAL_COLUMNS }));
  const newShares = tx
    .$with('new_shares')
    .as(buildSharesInsert(tx, placeholders.id, sql.placeholder('sharesJson')));
  return tx
    .with(newSale, newShares)
    .insert(saleEvents)
    .values({ saleId: placeholders.id, type: 'created', createdAt: placeholders.createdAt })
    .returning({
      hasSeller: buildAccountExistsCondition(placeholders.sellerId),
      ...buildOccupancyFields(tx, {
        ...placeholders,
        slotCapacity: sql.placeholder('slotCapacity'),
        excludedSaleId: placeholders.id,
      }),
    })
    .prepare('insert_sale');
});

function buildSale(draft: SaleDraft, teamId: string | null): Sale {
  const { seller, product, input, idempotencyKey, requestHash, now } = draft;
  const { expectedTotalMxn, expectedShareMxn, ...fields } = input;
  const code = generateBookingCode();
  const slotStartMs = toInstant(input.date, input.slot).getTime();
  // A plain key comes first: Node 20 builds a literal that starts with a spread ten times slower.
  return {
    id: randomUUID(),
    ...fields,
    ...INITIAL_COLUMNS,
    code,
    linkToken: generateToken(),
    sellerId: seller.id,
    teamId,
    leadId: input.leadId ?? null,
    idempotencyKey,
    requestHash,
    customerLocale: input.customerLocale ?? seller.locale,
    flightNumber: input.flightNumber ?? null,
    pickupLocation: input.pickupLocation ?? null,
    notes: input.notes ?? null,
    searchText: buildSaleSearchText({ code, ...input }),
    priceAdultMxn: product.priceAdultMxn,
    priceChildMxn: product.priceChildMxn,
    totalMxn: calculateTotal(product, input),
    commissionMxn: calculateCommission(product, input),
    expiresAt: new Date(Math.min(now.getTime() + LINK_LIFETIME_MS, slotStartMs)),
    createdAt: now,
  };
}

function assertExpectedAmounts(input: NewSale, sale: Sale, share: Share): void {
  const { totalMxn, commissionMxn, priceAdultMxn, priceChildMxn } = sale;
  const { expectedTotalMxn = totalMxn, expectedShareMxn = share.amountMxn } = input;
  if (expectedTotalMxn === totalMxn && expectedShareMxn === share.amountMxn) return;
  throw createConflictError(
    'price_changed',
    `totalMxn is now ${totalMxn} and shareMxn ${share.amountMxn}`,
    {
      totalMxn,
      commissionMxn,
      shareMxn: share.amountMxn,
      sharePercent: share.percent,
      priceAdultMxn,
      priceChildMxn,
    },
  );
}

/** Reserves the seats and stores the sale with frozen amounts. Returns the seller's share with it. */
export async function insertSale(tx: Database, draft: SaleDraft) {
  const { seller, product, input, now } = draft;
  const { teamId, splits } = draft.isTeamMember
    ? await lockSplit(tx, seller.id)
    : createSoloSplit(seller.id);
  const seatRequest = { product, date: input.date, slot: input.slot, party: input, now };
  assertBookable(seatRequest);
  await lockSeats(tx, seatRequest);

  const sale = buildSale(draft, teamId);
  const shares = splitCommission(sale.commissionMxn, splits, seller.id);
  const share = getOnlyRow(shares.filter(({ userId }) => userId === seller.id));
  assertExpectedAmounts(input, sale, share);

  if (sale.leadId) {
    await linkSaleToLead(tx, { leadId: sale.leadId, sellerId: seller.id, saleId: sale.id, now });
  }
  const values = {
    sharesJson: JSON.stringify(shares),
    slotCapacity: product.slotCapacity,
    ...sale,
  };
  const result = getOnlyRow(await getInsertQuery(tx).execute(values));
  // Either error rolls the insert back.
  if (!result.hasSeller) throw createDeletedAccountError();
  assertFreeSeats(seatRequest, result);
  // A solo seller learns of the sale from the response; NOTIFY would serialize the commits.
  if (shares.length > 1) await publishSaleUpdate(tx, sale.id);
  return { sale, share };
}
