import { and, eq, isNull, lte } from 'drizzle-orm';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, HOUR_MS, toCancunTime } from '../../domain/calendar.ts';
import { salesText } from '../../i18n/sales.ts';
import { notifySeller } from './notify-sale.ts';
import { matchEffectiveState } from './sale-filters.ts';

const WARNING_LEAD_TIME_MS = 2 * HOUR_MS;

/** A seller who has just created a link needs no reminder of it. */
const MIN_LINK_AGE_MS = HOUR_MS / 2;

/** Tells each seller, once, that an unpaid link is about to expire. */
export async function warnOfExpiringSales({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getTime();
  const needsWarning = and(
    matchEffectiveState('awaiting_payment', now),
    isNull(sales.expiryWarnedAt),
    lte(sales.expiresAt, addMilliseconds(now, WARNING_LEAD_TIME_MS)),
    lte(sales.createdAt, addMilliseconds(now, -MIN_LINK_AGE_MS)),
  );

  for (const { id } of await db.select({ id: sales.id }).from(sales).where(needsWarning)) {
    await db.transaction(async (tx) => {
      const [sale] = await tx
        .update(sales)
        .set({ expiryWarnedAt: now })
        .where(and(eq(sales.id, id), needsWarning))
        .returning();
      if (!sale) return;
      await notifySeller(tx, sale, {
        kind: 'sale_expiring',
        now,
        getText: (locale, labels) =>
          salesText[locale].expiring(labels, toCancunTime(sale.expiresAt)),
      });
    });
  }
}
