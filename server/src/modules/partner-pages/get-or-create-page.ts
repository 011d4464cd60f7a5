import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { type User, users } from '../../db/schema/accounts.ts';
import { type PartnerPage, partnerPages } from '../../db/schema/partner-pages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/partner-page.ts';
import { getFirstName } from '../../domain/text.ts';
import { assertCanSell } from '../sales/assert-can-sell.ts';
import { generateSlug } from './slug.ts';

function createPage({ db, clock }: Dependencies, partnerId: string): Promise<PartnerPage> {
  return db.transaction(async (tx) => {
    // The lock keeps a concurrent account deletion from leaving a page behind.
    const partner = getOnlyRow(
      await tx.select().from(users).where(eq(users.id, partnerId)).for('share'),
    );
    assertCanSell(partner);
    await tx
      .insert(partnerPages)
      .values({
        userId: partnerId,
        slug: generateSlug(partner.name),
        displayName: getFirstName(partner.name).slice(0, MAX_DISPLAY_NAME_LENGTH),
        isEnabled: true,
        createdAt: clock.getTime(),
      })
      .onConflictDoNothing({ target: partnerPages.userId });
    return getOnlyRow(
      await tx.select().from(partnerPages).where(eq(partnerPages.userId, partnerId)),
    );
  });
}

/** A page is created on its first read, turned on and under the partner's first name. */
export async function getOrCreatePage(
  dependencies: Dependencies,
  partner: User,
): Promise<PartnerPage> {
  assertCanSell(partner);
  const [page] = await dependencies.db
    .select()
    .from(partnerPages)
    .where(eq(partnerPages.userId, partner.id));
  return page ?? createPage(dependencies, partner.id);
}
