import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { partnerPages } from '../../db/schema/partner-pages.ts';
import { isActivePartner } from '../accounts/active-partner.ts';
import { SLUG_PATTERN } from './slug.ts';

/** The page at `slug`, in any letter case, if it is turned on and its partner may sell. */
export async function findPublishedPage(db: Database, slug: string) {
  const normalizedSlug = slug.toLowerCase();
  if (!SLUG_PATTERN.test(normalizedSlug)) return undefined;
  const [page] = await db
    .select({
      slug: partnerPages.slug,
      displayName: partnerPages.displayName,
      partner: {
        id: users.id,
        partnerType: users.partnerType,
        zone: users.zone,
        locale: users.locale,
      },
    })
    .from(partnerPages)
    .innerJoin(users, eq(users.id, partnerPages.userId))
    .where(
      and(
        eq(partnerPages.slug, normalizedSlug),
        eq(partnerPages.isEnabled, true),
        eq(users.kycState, 'approved'),
        isActivePartner,
      ),
    );
  return page;
}
export type PublishedPage = NonNullable<Awaited<ReturnType<typeof findPublishedPage>>>;
