import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { products } from '../../db/schema/catalog.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import type { Sale } from '../../db/schema/sales.ts';
import { type Locale, mapLocales } from '../../domain/locale.ts';
import type { NotificationKind } from '../../domain/notification.ts';
import { formatBookingCode } from '../../domain/text.ts';
import type { SaleLabels } from '../../i18n/sales.ts';
import { publishEvents } from '../../realtime/publish-events.ts';
import { createNotifications } from '../notifications/create-notifications.ts';

interface SaleNotice<Labels> {
  kind: NotificationKind;
  now: Date;
  getText(locale: Locale, labels: Labels): { title: string; body: string };
}

async function listShareHolderIds(tx: Database, saleId: string): Promise<string[]> {
  const shares = await tx
    .select({ userId: commissionShares.userId })
    .from(commissionShares)
    .where(eq(commissionShares.saleId, saleId));
  return shares.map((share) => share.userId);
}

async function notifyPartners(
  tx: Database,
  sale: Sale,
  userIds: string[],
  { kind, now, getText }: SaleNotice<SaleLabels>,
): Promise<void> {
  const product = getOnlyRow(
    await tx.select({ name: products.name }).from(products).where(eq(products.id, sale.productId)),
  );
  const text = mapLocales((locale) =>
    getText(locale, {
      code: formatBookingCode(sale.code),
      productName: product.name[locale],
      customerName: sale.customerName,
    }),
  );
  await createNotifications(
    tx,
    userIds.map((userId) => ({
      userId,
      kind,
      target: 'sale',
      targetId: sale.id,
      text,
      createdAt: now,
    })),
  );
}

export function notifySeller(tx: Database, sale: Sale, notice: SaleNotice<SaleLabels>) {
  return notifyPartners(tx, sale, [sale.sellerId], notice);
}

/** Teammates may not read the customer's name, so the text cannot use it. */
export async function notifyShareHolders(
  tx: Database,
  sale: Sale,
  notice: SaleNotice<Omit<SaleLabels, 'customerName'>>,
): Promise<void> {
  await notifyPartners(tx, sale, await listShareHolderIds(tx, sale.id), notice);
}

/** Sends `sale.updated` to the seller and to each teammate with a share. */
export async function publishSaleUpdate(tx: Database, saleId: string): Promise<void> {
  const userIds = await listShareHolderIds(tx, saleId);
  await publishEvents(
    tx,
    userIds.map((userId) => ({ type: 'sale.updated', id: saleId, userId })),
  );
}
