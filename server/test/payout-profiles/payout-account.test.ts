import { describe, expect, it } from 'vitest';
import { payouts } from '../../src/db/schema/payouts.ts';
import { MINUTE_MS } from '../../src/domain/calendar.ts';
import { createTestPartner, type TestPartner } from '../support/factories.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const BBVA_CLABE = '012691458812777198';
const BANORTE_CLABE = '072694302155488062';

const saveClabe = (partner: TestPartner, clabe: string | null) =>
  partner.api.put('/payout-profile').send({ clabe });

async function createPartnerWithClabe() {
  const partner = await createTestPartner(server);
  await saveClabe(partner, BBVA_CLABE).expect(200);
  return partner;
}

describe('saving a CLABE', () => {
  it('starts without an account', async () => {
    const partner = await createTestPartner(server);
    const response = await partner.api.get('/payout-profile');
    expect(response.body).toMatchObject({ clabe: null, bankName: null, wantsCfdi: false });
  });

  it('stores a pasted CLABE as digits and names its bank', async () => {
    const partner = await createTestPartner(server);
    await saveClabe(partner, `\u202a${BBVA_CLABE.replace(/\d{4}/g, '$& ')}\n`);
    const response = await partner.api.get('/payout-profile');
    expect(response.body).toMatchObject({ clabe: BBVA_CLABE, bankName: 'BBVA' });
  });

  it('accepts a valid CLABE of an unlisted bank', async () => {
    const partner = await createTestPartner(server);
    const response = await saveClabe(partner, '777691458812777190');
    expect(response.body).toMatchObject({ clabe: '777691458812777190', bankName: null });
  });

  it.each([
    ['4152 3131 2345 6789', 'clabe_is_card_number'],
    ['012691458812777199', 'clabe_check_digit'],
    ['0458812771', 'clabe_wrong_length'],
    ['1.26914E+16', 'clabe_not_numeric'],
  ])('refuses %s with %s', async (clabe, code) => {
    const response = await saveClabe(await createTestPartner(server), clabe);
    expect(response.body.fieldErrors).toMatchObject([{ path: 'clabe', code }]);
  });

  it('replaces a CLABE', async () => {
    const response = await saveClabe(await createPartnerWithClabe(), BANORTE_CLABE);
    expect(response.body).toMatchObject({ clabe: BANORTE_CLABE, bankName: 'Banorte' });
  });

  it.each([null, ' '])('refuses to clear a CLABE with %j', async (clabe) => {
    const response = await saveClabe(await createPartnerWithClabe(), clabe);
    expect(response.body.fieldErrors).toMatchObject([{ path: 'clabe', code: 'required' }]);
  });

  it('keeps the CLABE when the body omits it', async () => {
    const partner = await createPartnerWithClabe();
    const response = await partner.api.put('/payout-profile').send({ wantsCfdi: true });
    expect(response.body.clabe).toBe(BBVA_CLABE);
  });

  it('publishes payout.updated for the payout that the first CLABE releases', async () => {
    const partner = await createTestPartner(server);
    const [payout] = await server.db
      .insert(payouts)
      .values({
        userId: partner.id,
        periodStart: '2027-01-04',
        periodEnd: '2027-01-10',
        payDate: '2027-01-15',
        amountMxn: 30_000,
        saleCount: 1,
        state: 'scheduled',
        createdAt: server.clock.getTime(),
      })
      .returning();
    const { events } = await connectTestSocket(server, partner.sessionToken);
    await saveClabe(partner, BBVA_CLABE);
    await expect.poll(() => events).toEqual([{ type: 'payout.updated', id: payout?.id }]);
  });

  it('names the bank of a bank code', async () => {
    const partner = await createTestPartner(server);
    expect((await partner.api.get('/banks/137')).body).toEqual({ name: 'BanCoppel' });
  });
});

describe('reauthentication', () => {
  it('refuses a new CLABE more than 15 minutes after the last code', async () => {
    const partner = await createPartnerWithClabe();
    server.clock.advance(16 * MINUTE_MS);
    const response = await saveClabe(partner, BANORTE_CLABE);
    expect([response.status, response.body.code]).toEqual([403, 'reauthentication_required']);
  });

  it('accepts the new CLABE after a code is verified', async () => {
    const partner = await createPartnerWithClabe();
    server.clock.advance(16 * MINUTE_MS);
    await partner.api.post('/auth/reauthentication/request-code');
    const code = server.inbox.getLatestCode(partner.email);
    await partner.api.post('/auth/reauthentication/verify').send({ code });
    expect((await saveClabe(partner, BANORTE_CLABE)).body.clabe).toBe(BANORTE_CLABE);
  });

  it('needs no code when the CLABE is unchanged', async () => {
    const partner = await createPartnerWithClabe();
    server.clock.advance(16 * MINUTE_MS);
    expect((await saveClabe(partner, BBVA_CLABE)).status).toBe(200);
  });
});

describe('the CLABE mail', () => {
  const getMailTexts = (partner: TestPartner) =>
    server.inbox.getMails(partner.email).map((mail) => mail.text);

  it('names the bank and last digits of each save, also when both are sent late', async () => {
    const partner = await createPartnerWithClabe();
    await saveClabe(partner, BANORTE_CLABE);
    await server.runJobs();
    expect(getMailTexts(partner)).toEqual(
      expect.arrayContaining([
        expect.stringContaining(`····\u00a0${BBVA_CLABE.slice(-4)} (BBVA)`),
        expect.stringContaining(`····\u00a0${BANORTE_CLABE.slice(-4)} (Banorte)`),
      ]),
    );
  });

  it('is not repeated for an unchanged CLABE', async () => {
    const partner = await createPartnerWithClabe();
    await saveClabe(partner, BBVA_CLABE);
    await server.runJobs();
    expect(getMailTexts(partner)).toHaveLength(1);
  });

  it('is retried after SMTP was unavailable', async () => {
    const partner = await createPartnerWithClabe();
    server.inbox.setAvailable(false);
    await server.runJobs();
    server.inbox.setAvailable(true);
    await server.runJobs();
    expect(getMailTexts(partner)).toHaveLength(1);
  });
});
