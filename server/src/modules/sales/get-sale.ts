import { eq } from 'drizzle-orm';
import { missingCheckInReports } from '../../db/schema/check-in.ts';
import { saleEvents, sales, vouchers } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import { createNotFoundError } from '../../errors.ts';
import { findCoverPhotos } from '../catalog/product-photos.ts';
import { findShareStatus } from '../payouts/share-status.ts';
import { type SaleDetail, selectSaleRows, toSaleDetail } from './sale-views.ts';

/** A sale for its seller, the owner of its team, or a holder of one of its shares. */
export async function getSale(
  dependencies: Dependencies,
  { readerId, saleId, locale }: { readerId: string; saleId: string; locale: Locale },
): Promise<SaleDetail> {
  const { db, clock, config } = dependencies;
  const [row] = await selectSaleRows(db, readerId).where(eq(sales.id, saleId));
  if (!row || !(row.canReadCustomer || row.share)) throw createNotFoundError('Sale');

  const [timeline, [voucher], [report], shareStatus, coverPhotos] = await Promise.all([
    db
      .select({ type: saleEvents.type, createdAt: saleEvents.createdAt })
      .from(saleEvents)
      .where(eq(saleEvents.saleId, saleId))
      .orderBy(saleEvents.id),
    db.select().from(vouchers).where(eq(vouchers.saleId, saleId)),
    db.select().from(missingCheckInReports).where(eq(missingCheckInReports.saleId, saleId)),
    findShareStatus(db, { saleId, userId: readerId }),
    findCoverPhotos(dependencies, [row.sale.productId]),
  ]);

  // Until the expiry sweep runs, the stored timeline and share status lag behind the shown state.
  const now = clock.getTime();
  const isOverdue = getEffectiveState(row.sale, now) !== row.sale.state;
  if (isOverdue) timeline.push({ type: 'expired', createdAt: row.sale.expiresAt });

  return toSaleDetail(
    row,
    { config, readerId, locale, now, coverPhotos },
    {
      voucher: voucher ?? null,
      timeline,
      commissionStatus:
        shareStatus && isOverdue ? { ...shareStatus, status: 'not_sold' } : shareStatus,
      missingCheckInReportedAt: report?.createdAt ?? null,
    },
  );
}
