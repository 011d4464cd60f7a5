import type { Database } from '../../db/connection.ts';
import { type Locale, mapLocales } from '../../domain/locale.ts';
import { publishEvents } from '../../realtime/publish-events.ts';
import { createNotifications } from '../notifications/create-notifications.ts';

interface PayoutReference {
  id: string;
  userId: string;
}

export function publishPayoutUpdates(tx: Database, payouts: PayoutReference[]): Promise<void> {
  return publishEvents(
    tx,
    payouts.map(({ id, userId }) => ({ type: 'payout.updated', id, userId })),
  );
}

/** Publishes `payout.updated` and adds a notification for each payout's partner. */
export async function announcePayouts<Payout extends PayoutReference>(
  tx: Database,
  payouts: Payout[],
  notification: {
    /** `wallet` until the export, because a refund can still delete the payout. */
    target: 'wallet' | 'payout';
    now: Date;
    getText: (locale: Locale, payout: Payout) => { title: string; body: string };
  },
): Promise<void> {
  const { target, now, getText } = notification;
  await publishPayoutUpdates(tx, payouts);
  await createNotifications(
    tx,
    payouts.map((payout) => ({
      userId: payout.userId,
      kind: 'payout',
      target,
      targetId: target === 'payout' ? payout.id : null,
      text: mapLocales((locale) => getText(locale, payout)),
      createdAt: now,
    })),
  );
}
