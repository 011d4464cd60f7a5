import { describe, expect, it } from 'vitest';
import { createTestConsole, readFieldErrors } from '../support/console-client.ts';
import { createTestPartner } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

/** An admin who has opened the form for a new lead and filled it in. */
async function setUpLeadForm() {
  const partner = await createTestPartner(server);
  const client = await createTestConsole(server);
  const path = `/leads/new/${partner.id}`;
  const values = {
    ...(await client.readHiddenFields(path)),
    name: 'Olivia Walsh',
    phone: '+1 416 555 0123',
    interest: 'Cenotes',
    arrivalDate: '2027-01-14',
    partySize: '4',
    allowDuplicate: 'true',
  };
  const countLeads = async () => (await partner.api.get('/leads')).body.items.length;
  return { client, path, values, countLeads };
}

describe("a form with another session's CSRF token", () => {
  it('has no effect', async () => {
    const { path, values, countLeads } = await setUpLeadForm();
    const otherClient = await createTestConsole(server);
    await otherClient.post(path, values).expect(403);
    expect(await countLeads()).toBe(0);
  });

  it('is shown again with its input', async () => {
    const { path, values } = await setUpLeadForm();
    const otherClient = await createTestConsole(server);
    expect((await otherClient.post(path, values)).text).toContain('value="Olivia Walsh"');
  });

  it('is accepted with the token from /csrf-token', async () => {
    const { path, values, countLeads } = await setUpLeadForm();
    const otherClient = await createTestConsole(server);
    const { csrfToken } = (await otherClient.get('/csrf-token')).body;
    await otherClient.post(path, { ...values, csrfToken });
    expect(await countLeads()).toBe(1);
  });
});

describe('a refused form', () => {
  it('keeps its input, escaped', async () => {
    const { client, path, values } = await setUpLeadForm();
    const { text } = await client.post(path, { ...values, name: '"><script>', phone: '' });
    expect(text).toContain('value="&quot;&gt;&lt;script&gt;"');
  });

  it.each([
    ['phone', '4165550123', 'Add the country code'],
    ['partySize', '2 + 2 kids', '“2 + 2 kids” is not a whole number'],
    ['partySize', '0', 'The minimum is 1.'],
    ['partySize', '<b>$&', '“&lt;b&gt;$&amp;”'],
    ['partySize', 'x'.repeat(41), `“${'x'.repeat(40)}…”`],
  ])('names the cause when %s is %s', async (name, value, expectedMessage) => {
    const { client, path, values } = await setUpLeadForm();
    const { text } = await client.post(path, { ...values, [name]: value });
    expect(readFieldErrors(text)).toEqual({ [name]: expect.stringContaining(expectedMessage) });
  });
});

describe('a form that is submitted twice', () => {
  it('repeats the first result', async () => {
    const { client, path, values } = await setUpLeadForm();
    const firstResponse = await client.post(path, values).expect(303);
    const secondResponse = await client.post(path, values);
    expect(secondResponse.headers.location).toBe(firstResponse.headers.location);
  });

  it('has one effect when the requests are concurrent', async () => {
    const { client, path, values, countLeads } = await setUpLeadForm();
    await Promise.all([client.post(path, values), client.post(path, values)]);
    expect(await countLeads()).toBe(1);
  });

  it('has one effect when the second request is in a later session', async () => {
    const { client, path, values, countLeads } = await setUpLeadForm();
    await client.post(path, values);
    const laterClient = await createTestConsole(server);
    const { csrfToken } = (await laterClient.get('/csrf-token')).body;
    await laterClient.post(path, { ...values, csrfToken });
    expect(await countLeads()).toBe(1);
  });
});

describe('an accepted form', () => {
  it('shows its notice once', async () => {
    const { client, path, values } = await setUpLeadForm();
    await client.post(path, values);
    const hasNotice = async () => (await client.get('/leads')).text.includes('Lead assigned');
    expect([await hasNotice(), await hasNotice()]).toEqual([true, false]);
  });
});
