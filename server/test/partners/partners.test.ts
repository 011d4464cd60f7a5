import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.ts';
import { MINUTE_MS } from '../../src/domain/calendar.ts';
import { createTestOperator, createTestPartner } from '../support/factories.ts';
import { createTestApplicant } from '../support/identity-factories.ts';
import { buildSaleBody, createTestSale, postSale } from '../support/sale-factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('GET /operator/partners', () => {
  it.each([
    [{ partnerType: 'driver' }],
    [{ zone: 'Tulum' }],
    [{ kycState: 'pending' }],
    [{ status: 'suspended' }],
    [{ q: 'MUNOZ angel' }],
    [{ q: 'taxi@' }],
  ])('filters by %o', async (query) => {
    await createTestPartner(server);
    const driver = await createTestPartner(server, {
      name: 'Ángel Muñoz',
      email: 'taxi@example.com',
      partnerType: 'driver',
      zone: 'Tulum',
      kycState: 'pending',
      suspendedAt: server.clock.getTime(),
    });
    const operator = await createTestOperator(server);
    const response = await operator.api.get('/operator/partners').query(query);
    expect(response.body.items).toMatchObject([{ id: driver.id }]);
  });

  it('continues with older partners on the next page', async () => {
    const olderPartner = await createTestPartner(server);
    server.clock.advance(MINUTE_MS);
    await createTestPartner(server);
    const operator = await createTestOperator(server);
    const { nextCursor } = (await operator.api.get('/operator/partners?limit=1')).body;
    const response = await operator.api.get('/operator/partners').query({ cursor: nextCursor });
    expect(response.body.items).toMatchObject([{ id: olderPartner.id }]);
  });

  it('omits a deleted account', async () => {
    await (await createTestPartner(server)).api.delete('/me');
    const operator = await createTestOperator(server);
    expect((await operator.api.get('/operator/partners')).body.items).toEqual([]);
  });

  it('refuses a scanner', async () => {
    const scanner = await createTestOperator(server, 'scanner');
    expect((await scanner.api.get('/operator/partners')).status).toBe(403);
  });
});

describe('GET /operator/partners/:id', () => {
  it('includes the latest identity submission', async () => {
    const partner = await createTestApplicant(server);
    const operator = await createTestOperator(server);
    const response = await operator.api.get(`/operator/partners/${partner.id}`);
    expect(response.body.kycSubmission.id).toBe(partner.submissionId);
  });

  it('answers 404 for an unknown id', async () => {
    const operator = await createTestOperator(server);
    expect((await operator.api.get(`/operator/partners/${randomUUID()}`)).status).toBe(404);
  });
});

describe('suspension', () => {
  async function setUpSuspension() {
    const partner = await createTestPartner(server);
    const operator = await createTestOperator(server);
    const changeStatus = (action: 'suspend' | 'restore') =>
      operator.api.post(`/operator/partners/${partner.id}/${action}`);
    return { partner, changeStatus };
  }

  it('stops the partner from selling', async () => {
    const { partner, changeStatus } = await setUpSuspension();
    await changeStatus('suspend');
    const response = await postSale(partner, await buildSaleBody(server));
    expect(response.body.code).toBe('account_suspended');
  });

  it('lets a restored partner sell', async () => {
    const { partner, changeStatus } = await setUpSuspension();
    await changeStatus('suspend');
    await changeStatus('restore');
    expect((await createTestSale(server, partner)).state).toBe('awaiting_payment');
  });

  it('publishes account.updated to the partner', async () => {
    const { partner, changeStatus } = await setUpSuspension();
    const { events } = await connectTestSocket(server, partner.sessionToken);
    await changeStatus('suspend');
    await expect.poll(() => events).toEqual([{ type: 'account.updated', id: partner.id }]);
  });

  it('audits a repeated suspension once', async () => {
    const { changeStatus } = await setUpSuspension();
    await changeStatus('suspend');
    await changeStatus('suspend');
    expect(await server.db.select().from(auditEntries)).toMatchObject([
      { action: 'partner.suspend' },
    ]);
  });
});
