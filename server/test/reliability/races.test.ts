import type { Test } from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PaymentGatewayError } from '../../src/adapters/payment-gateway.ts';
import type { Database } from '../../src/db/connection.ts';
import { sessions } from '../../src/db/schema/accounts.ts';
import { payoutProfiles } from '../../src/db/schema/payout-profiles.ts';
import { sales } from '../../src/db/schema/sales.ts';
import { teamMembers } from '../../src/db/schema/teams.ts';
import { DAY_MS } from '../../src/domain/calendar.ts';
import { lockPartner } from '../../src/modules/accounts/lock-partner.ts';
import { cancelUnpaidSale } from '../../src/modules/sales/cancel-unpaid-sale.ts';
import { lockSale } from '../../src/modules/sales/lock-sale.ts';
import { syncPayment } from '../../src/modules/sales/sync-payment.ts';
import { lockTeamOfMember } from '../../src/modules/teams/lock-team.ts';
import { createTestPartner, type TestPartner } from '../support/factories.ts';
import { runContended } from '../support/lock-helpers.ts';
import { createOpenedSale, readPaymentStatus } from '../support/payment-helpers.ts';
import { BBVA_CLABE } from '../support/payout-factories.ts';
import { buildSaleBody, createTestSale, payTestSale, postSale } from '../support/sale-factories.ts';
import { createTestTeam, getTestSplits, inviteTestPartner } from '../support/team-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const getStatus = ({ status }: { status: number }) => status;

describe('a request that was authenticated before its account was deleted', () => {
  /** Pauses the deletion at its last step, revoking the sessions, until the request waits for it. */
  async function runAfterDeletion(partner: TestPartner, startRequest: () => Test) {
    const lockSessions = (tx: Database) => tx.select().from(sessions).for('update');
    const requests = [() => partner.api.delete('/me'), startRequest];
    return (await runContended(server, lockSessions, requests)).map(getStatus);
  }

  it('creates no sale', async () => {
    const partner = await createTestPartner(server);
    const body = await buildSaleBody(server);
    expect(await runAfterDeletion(partner, () => postSale(partner, body))).toEqual([204, 401]);
    expect(await server.db.$count(sales)).toBe(0);
  });

  it('creates no team', async () => {
    const partner = await createTestPartner(server);
    const createTeam = () => partner.api.post('/team').send({ name: 'Coral desk' });
    expect(await runAfterDeletion(partner, createTeam)).toEqual([204, 401]);
    expect(await server.db.$count(teamMembers)).toBe(0);
  });

  it('joins no team', async () => {
    const { owner, member } = await createTestTeam(server);
    const invitee = await createTestPartner(server);
    const invitationId = await inviteTestPartner(owner, invitee.email, 20);
    const accept = () => invitee.api.post(`/team/invitations/${invitationId}/accept`);
    expect(await runAfterDeletion(invitee, accept)).toEqual([204, 401]);
    expect(await getTestSplits(owner)).toEqual({ [owner.id]: 70, [member.id]: 30 });
  });

  it('saves no CLABE', async () => {
    const partner = await createTestPartner(server);
    const save = () => partner.api.put('/payout-profile').send({ clabe: BBVA_CLABE });
    expect(await runAfterDeletion(partner, save)).toEqual([204, 401]);
    expect(await server.db.$count(payoutProfiles)).toBe(0);
  });

  it('restores no name', async () => {
    const partner = await createTestPartner(server);
    const rename = () => partner.api.patch('/me').send({ name: 'Valeria Ríos' });
    expect(await runAfterDeletion(partner, rename)).toEqual([204, 401]);
  });
});

describe('a deletion that starts during a request', () => {
  it('leaves the team that the request joined', async () => {
    const { owner, member } = await createTestTeam(server);
    const invitee = await createTestPartner(server);
    const invitationId = await inviteTestPartner(owner, invitee.email, 20);
    const responses = await runContended(server, (tx) => lockPartner(tx, invitee.id), [
      () => invitee.api.post(`/team/invitations/${invitationId}/accept`),
      () => invitee.api.delete('/me'),
    ]);
    expect(responses.map(getStatus)).toEqual([200, 204]);
    expect(await getTestSplits(owner)).toEqual({ [owner.id]: 70, [member.id]: 30 });
  });
});

describe('a capture', () => {
  it('is refunded when it waited for a cancellation', async () => {
    const { sale, intentId } = await createOpenedSale(server);
    server.gateway.callbacks.mode = 'drop';
    await server.gateway.captureIntent(intentId);
    const cancel = async (tx: Database) =>
      cancelUnpaidSale(tx, await lockSale(tx, sale.id), server.clock.getTime());
    await runContended(server, cancel, [() => syncPayment(server.dependencies, sale.id)]);
    expect(await readPaymentStatus(server, sale)).toMatchObject({
      state: 'cancelled',
      refundCause: 'late_capture',
    });
  });

  it("does not wait for a change to the sale's team", async () => {
    const { member } = await createTestTeam(server);
    const sale = await createTestSale(server, member);
    const paidSale = await server.db.transaction(async (tx) => {
      await lockTeamOfMember(tx, member.id, 'update');
      return payTestSale(server, sale);
    });
    expect(paidSale.state).toBe('paid');
  });
});

describe('the expiry sweep', () => {
  it('leaves the rest to the next run while the gateway times out', async () => {
    for (let index = 0; index < 5; index++) await createOpenedSale(server);
    server.clock.advance(DAY_MS + 1);
    const getIntent = vi.spyOn(server.dependencies.paymentGateway, 'getIntent');
    onTestFinished(() => getIntent.mockRestore());
    getIntent.mockImplementation(async () => {
      server.clock.advance(10_000);
      throw new PaymentGatewayError('GET /payment-intents timed out');
    });
    await server.runScheduledTask('expire_sales');
    expect(getIntent).toHaveBeenCalledTimes(3);
  });
});
