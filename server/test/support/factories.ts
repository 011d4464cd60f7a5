import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { getOnlyRow } from '../../src/db/query-helpers.ts';
import { users } from '../../src/db/schema/accounts.ts';
import { products } from '../../src/db/schema/catalog.ts';
import type { OperatorRole } from '../../src/db/schema/operators.ts';
import { createSession } from '../../src/modules/accounts/create-session.ts';
import { saveOperator } from '../../src/modules/operators/save-operator.ts';
import type { TestServer } from './test-server.ts';

/** An HTTP client for `server`: `await api.get('/me')`, `await api.post('/sales').send(body)`. */
export function createApiClient(server: Pick<TestServer, 'url'>, bearerToken?: string) {
  const api = supertest.agent(server.url);
  return bearerToken ? api.auth(bearerToken, { type: 'bearer' }) : api;
}

/** A new session at the clock's time. A session token lasts an hour, so call it after a longer move. */
export async function signInTestPartner<Partner extends { id: string }>(
  server: TestServer,
  partner: Partner,
) {
  const tokens = await createSession(server.db, partner.id, server.clock.getTime());
  return { ...partner, ...tokens, api: createApiClient(server, tokens.sessionToken) };
}

/** An approved, onboarded and signed-in partner. */
export async function createTestPartner(
  server: TestServer,
  overrides: Partial<typeof users.$inferInsert> = {},
) {
  const rows = await server.db
    .insert(users)
    .values({
      email: `partner-${randomUUID().slice(0, 8)}@example.com`,
      name: 'Valeria Ríos',
      kycState: 'approved',
      partnerType: 'concierge',
      zone: 'Cancún',
      locale: 'en',
      createdAt: server.clock.getTime(),
      ...overrides,
    })
    .returning();
  return signInTestPartner(server, getOnlyRow(rows));
}
export type TestPartner = Awaited<ReturnType<typeof createTestPartner>>;

export async function createTestOperator(server: TestServer, role: OperatorRole = 'admin') {
  const email = `${role}-${randomUUID().slice(0, 8)}@example.com`;
  const { operator, apiKey } = await saveOperator(server.dependencies, { email, role });
  return { ...operator, apiKey, api: createApiClient(server, apiKey) };
}
export type TestOperator = Awaited<ReturnType<typeof createTestOperator>>;

/** 1,500 MXN an adult and 900 a child, with 10% commission, every day and without a capacity. */
export async function createTestProduct(
  server: TestServer,
  overrides: Partial<typeof products.$inferInsert> = {},
) {
  const now = server.clock.getTime();
  const rows = await server.db
    .insert(products)
    .values({
      name: { es: 'Isla Mujeres en catamarán', en: 'Isla Mujeres by catamaran' },
      description: { es: 'Un día de vela y arrecife.', en: 'A day of sailing and reef.' },
      meetingPoint: { es: 'Marina Punta Norte, muelle 2', en: 'Marina Punta Norte, pier 2' },
      category: 'catamaran',
      zone: 'Cancún',
      lat: 21.1441,
      lng: -86.7874,
      priceAdultMxn: 150_000,
      priceChildMxn: 90_000,
      commissionType: 'percent',
      commissionValue: 10,
      slots: ['09:00', '14:00', '22:00'],
      createdAt: now,
      updatedAt: now,
      ...overrides,
    })
    .returning();
  const product = getOnlyRow(rows);
  server.dependencies.eventListener.emit('event', {
    type: 'product.updated',
    id: product.id,
    userId: null,
  });
  return product;
}
