import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { oneTimeCodes, type User, users, wrongCodeAttempts } from '../../db/schema/accounts.ts';
import { favourites } from '../../db/schema/catalog.ts';
import { gettingStartedActions } from '../../db/schema/getting-started.ts';
import { leadActivities, leads } from '../../db/schema/leads.ts';
import { notifications, notificationSettings } from '../../db/schema/notifications.ts';
import { partnerPages } from '../../db/schema/partner-pages.ts';
import { clabeChanges, payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { commissionShares } from '../../db/schema/payouts.ts';
import { deleteIdentityData } from '../identity/delete-identity-data.ts';

const PERSONAL_TABLES = [
  clabeChanges,
  favourites,
  gettingStartedActions,
  notifications,
  notificationSettings,
  partnerPages,
];

/**
 * The user row stays, because sales and payouts refer to it. A partner who ever had a commission
 * keeps the name and tax data that identify those records.
 */
export async function erasePersonalData(tx: Database, partner: User, now: Date): Promise<void> {
  await deleteIdentityData(tx, partner.id);
  for (const table of PERSONAL_TABLES) {
    await tx.delete(table).where(eq(table.userId, partner.id));
  }
  await tx.delete(leadActivities).where(eq(leadActivities.partnerId, partner.id));
  // The leads wait for the operator to reassign them; a reminder would refill the erased inbox.
  await tx.update(leads).set({ followUpAt: null }).where(eq(leads.assignedTo, partner.id));
  await tx.delete(oneTimeCodes).where(eq(oneTimeCodes.email, partner.email));
  await tx.delete(wrongCodeAttempts).where(eq(wrongCodeAttempts.email, partner.email));

  const shareCount = await tx.$count(commissionShares, eq(commissionShares.userId, partner.id));
  const isOwnProfile = eq(payoutProfiles.userId, partner.id);
  if (shareCount > 0) await tx.update(payoutProfiles).set({ clabe: null }).where(isOwnProfile);
  else await tx.delete(payoutProfiles).where(isOwnProfile);

  await tx
    .update(users)
    .set({
      // The column is unique and required; the reserved .invalid domain never receives mail.
      email: `${partner.id}@deleted.invalid`,
      name: shareCount > 0 ? partner.name : '',
      kycState: 'none',
      kycRejectReason: null,
      partnerType: null,
      zone: null,
      deletedAt: now,
    })
    .where(eq(users.id, partner.id));
}
