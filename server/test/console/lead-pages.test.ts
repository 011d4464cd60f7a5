import { describe, expect, it } from 'vitest';
import { createLead } from '../../src/modules/leads/create-lead.ts';
import { createTestConsole } from '../support/console-client.ts';
import { createTestPartner } from '../support/factories.ts';
import { buildLeadInput, createTestLead } from '../support/lead-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

const LEAD_FORM = {
  name: 'Olivia Walsh',
  phone: '+1 416 555 0123',
  interest: 'Cenotes',
  arrivalDate: '2027-01-14',
  partySize: '4',
};

/** A lead from one partner's own page, and the path that reassigns it to another partner. */
async function setUpReassignment() {
  const owner = await createTestPartner(server);
  const newAssignee = await createTestPartner(server);
  const lead = await createLead(server.dependencies, buildLeadInput(owner), {
    source: 'partner_page',
  });
  const client = await createTestConsole(server);
  return { lead, newAssignee, client, path: `/leads/${lead.id}/reassign/${newAssignee.id}` };
}

describe('the lead forms', () => {
  it('offer to save a duplicate lead anyway', async () => {
    const partner = await createTestPartner(server);
    await createTestLead(server, partner, { phone: '+14165550123' });
    const client = await createTestConsole(server);
    const { text } = await client.submit(`/leads/new/${partner.id}`, LEAD_FORM);
    expect(text).toContain('name="allowDuplicate"');
  });

  it("warn before reassigning a lead from a partner's own page", async () => {
    const { client, path } = await setUpReassignment();
    expect((await client.get(path)).text).toContain('own page');
  });

  it("reassign a lead from a partner's own page once confirmed", async () => {
    const { lead, newAssignee, client, path } = await setUpReassignment();
    await client.submit(path);
    expect((await newAssignee.api.get('/leads')).body.items).toMatchObject([{ id: lead.id }]);
  });
});
