import { describe, expect, it } from 'vitest';
import { buildSampleCfdiPdf, buildSampleCfdiXml } from '../../dev/sample-cfdi.ts';
import { createLead } from '../../src/modules/leads/create-lead.ts';
import { setUpPaidSale, TODAY } from '../check-in/sale-setup.ts';
import { checkInTestSale, refundTestSale } from '../support/check-in-factories.ts';
import { createTestConsole } from '../support/console-client.ts';
import { createTestPartner, createTestProduct } from '../support/factories.ts';
import { createTestApplicant } from '../support/identity-factories.ts';
import { buildLeadInput, createTestLead } from '../support/lead-factories.ts';
import {
  createPartnerWithClabe,
  earnTestCommission,
  exportTestBatch,
  getLatestTestPayout,
  TEST_TAX_DATA,
} from '../support/payout-factories.ts';
import { createTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const LEAD_FORM = {
  name: 'Olivia Walsh',
  phone: '+1 416 555 0123',
  interest: 'Cenotes',
  arrivalDate: '2027-01-14',
  partySize: '4',
};

const getSaleState = async (admin, sale) =>
  (await admin.api.get(`/operator/sales/${sale.id}`)).body.state;

describe('every form', () => {
  it("is refused with another session's CSRF token", async () => {
    const { admin, sale } = await setUpPaidSale(server);
    const path = `/sales/${sale.id}/refund`;
    const { csrfToken } = await (await createTestConsole(server)).readHiddenFields(path);
    const { status } = await (
      await createTestConsole(server)
    ).post(path, { csrfToken, reason: 'Rain' });
    expect([status, await getSaleState(admin, sale)]).toEqual([403, 'paid']);
  });

  it('keeps its input, as text, beside an error', async () => {
    const partner = await createTestPartner(server);
    const client = await createTestConsole(server);
    const { text } = await client.submit(`/leads/new/${partner.id}`, {
      ...LEAD_FORM,
      name: '"><script>',
      phone: '4165550123',
    });
    expect(text).toContain('value="&quot;&gt;&lt;script&gt;"');
    expect(text).toContain('id="field-phone-error">Add the country code');
  });

  it('repeats the first result when it is submitted twice', async () => {
    const { sale } = await setUpPaidSale(server);
    const client = await createTestConsole(server);
    const path = `/sales/${sale.id}/refund`;
    const values = { ...(await client.readHiddenFields(path)), reason: 'Rain' };
    await client.post(path, values);
    expect((await client.post(path, values)).headers.location).toBe(`/console/sales/${sale.id}`);
  });

  it('has one effect when it is submitted twice concurrently', async () => {
    const partner = await createTestPartner(server);
    const client = await createTestConsole(server);
    const path = `/leads/new/${partner.id}`;
    const values = {
      ...(await client.readHiddenFields(path)),
      ...LEAD_FORM,
      allowDuplicate: 'true',
    };
    await Promise.all([client.post(path, values), client.post(path, values)]);
    expect((await partner.api.get('/leads')).body.items).toHaveLength(1);
  });

  it('shows its notice once', async () => {
    const { sale } = await setUpPaidSale(server);
    const client = await createTestConsole(server);
    await client.submit(`/sales/${sale.id}/check-in`);
    const hasNotice = async () =>
      (await client.get(`/sales/${sale.id}`)).text.includes('Check-in recorded');
    expect([await hasNotice(), await hasNotice()]).toEqual([true, false]);
  });
});

describe('the scanner page', () => {
  async function scanCode(values) {
    const { text } = await (await createTestConsole(server, 'scanner')).submit('/check-in', values);
    return { text, title: text.match(/id="scan-result-title">(.*?)</)[1] };
  }

  it('shows the name, party, product and slot of a valid voucher', async () => {
    const { sale } = await setUpPaidSale(server);
    const { text } = await scanCode({ code: sale.qrPayload, productId: sale.productId });
    expect(text).toMatch(/>Valid<.*Emily Carter.*2 adults.*Isla Mujeres by catamaran.*14:00/s);
  });

  it('shows when a used voucher was first scanned', async () => {
    const { sale } = await setUpPaidSale(server);
    await checkInTestSale(server, sale);
    expect((await scanCode({ code: sale.code })).text).toMatch(
      /Already used.*First check-in: Mon 11 Jan, 09:41/s,
    );
  });

  it('recognizes another product', async () => {
    const { sale } = await setUpPaidSale(server);
    const productId = (await createTestProduct(server)).id;
    expect((await scanCode({ code: sale.code, productId })).title).toBe('Another product');
  });

  it('recognizes another date', async () => {
    const { sale } = await setUpPaidSale(server, { date: '2027-01-12' });
    expect((await scanCode({ code: sale.code })).title).toBe('Another date');
  });

  it('recognizes an unpaid sale', async () => {
    const sale = await createTestSale(server, await createTestPartner(server));
    expect((await scanCode({ code: sale.code })).title).toBe('Unpaid');
  });

  it('recognizes a refunded sale', async () => {
    const { sale } = await setUpPaidSale(server);
    await refundTestSale(server, sale);
    expect((await scanCode({ code: sale.code })).title).toBe('Refunded');
  });

  it.each(['', 'ZZZZ-ZZZZ', 'x'.repeat(2000)])('does not find unknown code %#', async (code) => {
    expect((await scanCode({ code })).title).toBe('Not found');
  });
});

describe('the sale forms', () => {
  it('record a no-show for another date once its warning is confirmed', async () => {
    const { admin, sale } = await setUpPaidSale(server, { date: '2027-01-12' });
    await (await createTestConsole(server, 'scanner')).submit(`/sales/${sale.id}/no-show`);
    expect(await getSaleState(admin, sale)).toBe('no_show');
  });

  it('show why a date cannot be rescheduled to', async () => {
    const { sale } = await setUpPaidSale(server);
    const { text } = await (
      await createTestConsole(server)
    ).submit(`/sales/${sale.id}/reschedule`, { date: '2027-01-10', slot: '09:00' });
    expect(text).toContain('id="field-date-error">That date has passed');
  });

  it('close no departure before the operator chooses between moving and refunding', async () => {
    const { admin, sale } = await setUpPaidSale(server);
    const path = `/manifest/close?productId=${sale.productId}&date=${TODAY}&slot=14:00`;
    const { status } = await (await createTestConsole(server)).submit(path, { reason: 'Wind' });
    expect([status, await getSaleState(admin, sale)]).toEqual([422, 'paid']);
  });

  it("move a closed departure's paid sales", async () => {
    const { admin, sale } = await setUpPaidSale(server);
    const path = `/manifest/close?productId=${sale.productId}&date=${TODAY}&slot=14:00`;
    await (
      await createTestConsole(server)
    ).submit(path, { reason: 'Wind', resolution: 'move', date: '2027-01-12', slot: '09:00' });
    expect((await admin.api.get(`/operator/sales/${sale.id}`)).body.date).toBe('2027-01-12');
  });
});

describe('the partner and lead forms', () => {
  it('reject an identity only with a reason', async () => {
    const { submissionId } = await createTestApplicant(server);
    const { text } = await (
      await createTestConsole(server)
    ).submit(`/identity/${submissionId}/reject`, { reason: '' });
    expect(text).toContain('id="field-reason-error">This is required');
  });

  it('suspend a partner', async () => {
    const partner = await createTestPartner(server);
    await (await createTestConsole(server)).submit(`/partners/${partner.id}/suspend`);
    expect((await partner.api.get('/me')).body.isSuspended).toBe(true);
  });

  it('offer to save a duplicate lead anyway', async () => {
    const partner = await createTestPartner(server);
    await createTestLead(server, partner, { phone: '+14165550123' });
    const { text } = await (
      await createTestConsole(server)
    ).submit(`/leads/new/${partner.id}`, LEAD_FORM);
    expect(text).toContain('name="allowDuplicate"');
  });

  it("warn before reassigning a lead from a partner's own page, and then reassign it", async () => {
    const [owner, newAssignee] = [await createTestPartner(server), await createTestPartner(server)];
    const lead = await createLead(server.dependencies, buildLeadInput(owner), {
      source: 'partner_page',
    });
    const client = await createTestConsole(server);
    const path = `/leads/${lead.id}/reassign/${newAssignee.id}`;
    expect((await client.get(path)).text).toContain('own page');
    await client.submit(path);
    expect((await newAssignee.api.get('/leads')).body.items).toMatchObject([{ id: lead.id }]);
  });
});

describe('the payout forms', () => {
  async function setUpExportedPayout() {
    const partner = await createPartnerWithClabe(server, TEST_TAX_DATA);
    await earnTestCommission(server, partner);
    const batch = await exportTestBatch(server, '2027-01-22');
    return {
      partner,
      batch,
      payout: await getLatestTestPayout(server, partner),
      client: await createTestConsole(server),
    };
  }

  async function uploadCfdi({ client, payout }, subtotalMxn) {
    const path = `/payouts/${payout.id}/cfdi`;
    const xml = buildSampleCfdiXml({
      issuerRfc: TEST_TAX_DATA.rfc,
      receiverRfc: server.dependencies.config.OPERATOR_RFC,
      subtotalMxn,
    });
    const hiddenFields = await client.readHiddenFields(path);
    return client.agent
      .post(`/console${path}`)
      .field(hiddenFields)
      .attach('xml', xml, 'cfdi.xml')
      .attach('pdf', buildSampleCfdiPdf(['CFDI']), 'cfdi.pdf');
  }

  it("record one transfer's failure", async () => {
    const { client, partner, payout, batch } = await setUpExportedPayout();
    await client.submit(`/payouts/${payout.id}/result?batchId=${batch.id}`, {
      state: 'failed',
      reason: 'Account closed',
    });
    expect(await getLatestTestPayout(server, partner)).toMatchObject({
      state: 'failed',
      failureReason: 'Account closed',
    });
  });

  it('attach a CFDI that can then be downloaded', async () => {
    const setup = await setUpExportedPayout();
    await uploadCfdi(setup, 30_000);
    expect((await setup.client.get(`/payouts/${setup.payout.id}/cfdi/pdf`)).type).toBe(
      'application/pdf',
    );
  });

  it('name the cause when a CFDI is refused', async () => {
    const { text } = await uploadCfdi(await setUpExportedPayout(), 12_300);
    expect(text).toContain('id="field-xml-error">Neither the CFDI’s subtotal');
  });
});

describe('the overview', () => {
  it('lists jobs that failed three times', async () => {
    const { sale } = await setUpPaidSale(server);
    server.gateway.setAvailable(false);
    await refundTestSale(server, sale);
    for (let attempt = 0; attempt < 3; attempt++) await server.runJobs();
    expect((await (await createTestConsole(server)).get('/overview')).text).toMatch(
      /Failing refunds.*Failing jobs/s,
    );
  });
});
