import { and, eq, exists, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { isConstraintViolation, memoizeByKey } from '../../db/query-helpers.ts';
import { runPreparedTransaction } from '../../db/run-prepared-transaction.ts';
import type { User } from '../../db/schema/accounts.ts';
import { productPhotos, products } from '../../db/schema/catalog.ts';
import { sales } from '../../db/schema/sales.ts';
import { teamMembers } from '../../db/schema/teams.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { createConflictError, createValidationError } from '../../errors.ts';
import { hashToken } from '../../tokens.ts';
import { toPhotoUrls } from '../catalog/product-photos.ts';
import { assertCanSell } from './assert-can-sell.ts';
import { getSale } from './get-sale.ts';
import { insertSale } from './insert-sale.ts';
import { type SaleDetail, toSaleDetail } from './sale-views.ts';
import type { NewSale } from './schemas.ts';

interface SaleRequest {
  seller: User;
  input: NewSale;
  idempotencyKey: string;
  /** The language of the result's product text. */
  locale: Locale;
}

/** Only what a sale uses: decoding the other columns would slow every sale. */
const PRODUCT_COLUMNS = {
  id: products.id,
  name: products.name,
  meetingPoint: products.meetingPoint,
  category: products.category,
  active: products.active,
  priceAdultMxn: products.priceAdultMxn,
  priceChildMxn: products.priceChildMxn,
  commissionType: products.commissionType,
  commissionValue: products.commissionValue,
  slots: products.slots,
  operatingDaysOfWeek: products.operatingDaysOfWeek,
  closedDates: products.closedDates,
  cutoffMinutes: products.cutoffMinutes,
  slotCapacity: products.slotCapacity,
  tags: products.tags,
};

const getContextQuery = memoizeByKey((db: Database) =>
  db
    .select({
      product: PRODUCT_COLUMNS,
      photo: productPhotos,
      isTeamMember: exists(
        db
          .select()
          .from(teamMembers)
          .where(eq(teamMembers.userId, sql.placeholder('sellerId'))),
      ).mapWith(Boolean),
    })
    .from(products)
    .leftJoin(
      productPhotos,
      and(eq(productPhotos.productId, products.id), eq(productPhotos.position, 0)),
    )
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare('read_sale_context'),
);

/** Throws unless the product can be sold with `input`. */
async function readSaleContext(db: Database, sellerId: string, input: NewSale) {
  const [row] = await getContextQuery(db).execute({ productId: input.productId, sellerId });
  if (!row?.product.active) {
    throw createValidationError({
      path: 'productId',
      code: 'product_unavailable',
      message: 'must be an active product',
    });
  }
  if (input.flightNumber && row.product.category !== 'transfer') {
    throw createValidationError({
      path: 'flightNumber',
      code: 'transfers_only',
      message: `is allowed only for category transfer, received ${row.product.category}`,
    });
  }
  return row;
}

/** `input` is normalized and its keys follow the schema's order, so equal requests hash equally. */
const hashRequest = (input: NewSale) => hashToken(JSON.stringify(input));

async function createNewSale(
  dependencies: Dependencies,
  request: SaleRequest,
): Promise<SaleDetail> {
  const { db, pool, clock, config } = dependencies;
  const { seller, input, idempotencyKey, locale } = request;
  assertCanSell(seller);
  const { product, photo, isTeamMember } = await readSaleContext(db, seller.id, input);
  const coverPhotos = new Map(photo && [[product.id, toPhotoUrls(config, photo)]]);
  const now = clock.getTime();
  const requestHash = hashRequest(input);
  const { sale, share } = await runPreparedTransaction(pool, (tx) =>
    insertSale(tx, { seller, isTeamMember, product, input, idempotencyKey, requestHash, now }),
  );

  return toSaleDetail(
    { sale, product, share, sellerName: seller.name, canReadCustomer: true },
    { config, readerId: seller.id, locale, now, coverPhotos },
    {
      voucher: null,
      timeline: [{ type: 'created', createdAt: now }],
      commissionStatus: { status: 'awaiting_payment', payoutId: null, payDate: null },
      missingCheckInReportedAt: null,
    },
  );
}

async function findRepeatedSale(dependencies: Dependencies, request: SaleRequest) {
  const { seller, input, idempotencyKey, locale } = request;
  const [sale] = await dependencies.db
    .select({ id: sales.id, requestHash: sales.requestHash })
    .from(sales)
    .where(sql`(${sales.sellerId}, ${sales.idempotencyKey}) = (${seller.id}, ${idempotencyKey})`);
  if (!sale) return undefined;
  if (sale.requestHash !== hashRequest(input)) {
    const message = 'Idempotency-Key was already used with another body';
    throw createConflictError('idempotency_key_reused', message, { saleId: sale.id });
  }
  return getSale(dependencies, { readerId: seller.id, saleId: sale.id, locale });
}

/** Creates an unpaid sale, or returns the one that `idempotencyKey` already created. */
export async function createSale(
  dependencies: Dependencies,
  request: SaleRequest,
): Promise<SaleDetail> {
  try {
    return await createNewSale(dependencies, request);
  } catch (error) {
    if (isConstraintViolation(error, 'sales_code_unique')) return createSale(dependencies, request);
    // A repeated request always fails: on the key's unique constraint or, earlier, because its
    // first attempt took the last seats or the price has changed since.
    const repeatedSale = await findRepeatedSale(dependencies, request);
    if (repeatedSale) return repeatedSale;
    throw error;
  }
}
