import { users } from '../../src/db/schema/accounts.ts';
import type { Dependencies } from '../../src/dependencies.ts';

export async function seedDemoData({ db, clock }: Dependencies): Promise<void> {
  await db.insert(users).values({
    email: 'concierge@sacbe.example',
    name: 'Valeria Ríos',
    kycState: 'approved',
    partnerType: 'concierge',
    zone: 'Cancún',
    createdAt: clock.getTime(),
  });
}
