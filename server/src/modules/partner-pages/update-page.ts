import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/query-helpers.ts';
import type { User } from '../../db/schema/accounts.ts';
import { type PartnerPage, partnerPages } from '../../db/schema/partner-pages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getOrCreatePage } from './get-or-create-page.ts';
import type { PersonalPageChanges } from './schemas.ts';

export async function updatePage(
  dependencies: Dependencies,
  partner: User,
  changes: PersonalPageChanges,
): Promise<PartnerPage> {
  const page = await getOrCreatePage(dependencies, partner);
  if (Object.keys(changes).length === 0) return page;
  const rows = await dependencies.db
    .update(partnerPages)
    .set(changes)
    .where(eq(partnerPages.userId, partner.id))
    .returning();
  return getOnlyRow(rows);
}
