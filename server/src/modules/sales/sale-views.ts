import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Config } from '../../config.ts';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { products } from '../../db/schema/catalog.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import { sales } from '../../db/schema/sales.ts';
import { teams } from '../../db/schema/teams.ts';
import type { Locale } from '../../domain/locale.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import type { findCoverPhotos } from '../catalog/product-photos.ts';
import { buildPaymentLinkUrl } from './sale-links.ts';
import type { saleSchema } from './schemas.ts';

/** Sales with what their views need, including the share of `readerId`, if there is one. */
export function selectSaleRows(db: Database, readerId: string) {
  return db
    .select({
      sale: sales,
      product: {
        name: products.name,
        category: products.category,
        meetingPoint: products.meetingPoint,
      },
      share: { percent: commissionShares.percent, amountMxn: commissionShares.amountMxn },
      sellerName: users.name,
      canReadCustomer: sql<boolean>`coalesce(${readerId} in (${sales.sellerId}, ${teams.ownerId}), false)`,
    })
    .from(sales)
    .innerJoin(products, eq(products.id, sales.productId))
    .innerJoin(users, eq(users.id, sales.sellerId))
    .leftJoin(teams, eq(teams.id, sales.teamId))
    .leftJoin(
      commissionShares,
      and(eq(commissionShares.saleId, sales.id), eq(commissionShares.userId, readerId)),
    );
}
type SaleRow = Awaited<ReturnType<typeof selectSaleRows>>[number];

interface ViewContext {
  config: Config;
  readerId: string;
  locale: Locale;
  now: Date;
  coverPhotos: Awaited<ReturnType<typeof findCoverPhotos>>;
}

type SaleHistory = Pick<
  Extract<z.output<typeof saleSchema>, { visibility: 'full' }>,
  'voucher' | 'timeline' | 'commissionStatus' | 'missingCheckInReportedAt'
>;

/** Holds every column. `saleSummarySchema` and `saleSchema` keep what `visibility` allows. */
export function toSaleSummary(
  { sale, product, share, sellerName, canReadCustomer }: SaleRow,
  { readerId, locale, now, coverPhotos }: ViewContext,
) {
  return {
    visibility: canReadCustomer ? ('full' as const) : ('share_only' as const),
    ...sale,
    state: getEffectiveState(sale, now),
    productName: product.name[locale],
    category: product.category,
    coverPhoto: coverPhotos.get(sale.productId) ?? null,
    shareMxn: share?.amountMxn ?? 0,
    sharePercent: share?.percent ?? 0,
    sellerName,
    isOwnSale: sale.sellerId === readerId,
  };
}

export function toSaleDetail(row: SaleRow, context: ViewContext, history: SaleHistory) {
  return {
    meetingPoint: row.product.meetingPoint[context.locale],
    customerProductName: row.product.name[row.sale.customerLocale],
    paymentLinkUrl: buildPaymentLinkUrl(context.config, row.sale),
    ...toSaleSummary(row, context),
    ...history,
  };
}
export type SaleDetail = ReturnType<typeof toSaleDetail>;
