import { describe, expect, it } from 'vitest';
import { partnerPages } from '../../src/db/schema/partner-pages.ts';
import { createTestPartner } from '../support/factories.ts';
import { createTestPage } from '../support/partner-page-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('GET /personal-page', () => {
  it("starts turned on, under the partner's first name", async () => {
    const { page } = await createTestPage(server);
    expect(page).toEqual({
      slug: page.slug,
      displayName: 'Valeria',
      isEnabled: true,
      url: `${server.url}/with/${page.slug}`,
      cardUrl: `${server.url}/with/${page.slug}/card`,
    });
  });

  it.each([
    ['Íñigo O’Brien', /^inigo-[a-z\d]{7}$/],
    ['李 明', /^[a-z\d]{7}$/],
  ])('gives %s a slug that is safe in a URL', async (name, expectedPattern) => {
    const { page } = await createTestPage(server, { name });
    expect(page.slug).toMatch(expectedPattern);
  });

  it('creates one page for concurrent first requests', async () => {
    const { api } = await createTestPartner(server);
    const responses = await Promise.all([1, 2, 3].map(() => api.get('/personal-page').expect(200)));
    expect(new Set(responses.map(({ body }) => body.slug)).size).toBe(1);
  });

  it.each([
    ['kyc_required', { kycState: 'pending' as const }],
    ['account_suspended', { suspendedAt: new Date('2027-01-01') }],
  ])('refuses with %s', async (code, overrides) => {
    const { api } = await createTestPartner(server, overrides);
    const response = await api.get('/personal-page').expect(403);
    expect(response.body.code).toBe(code);
  });
});

describe('PATCH /personal-page', () => {
  it('changes the display name and keeps the link', async () => {
    const { partner, page } = await createTestPage(server);
    const response = await partner.api.patch('/personal-page').send({ displayName: ' Vale  Mar ' });
    expect(response.body).toEqual({ ...page, displayName: 'Vale Mar' });
  });

  it.each([
    ['required', ' '],
    ['too_long', 'a'.repeat(41)],
  ])('refuses a display name with %s', async (code, displayName) => {
    const { partner } = await createTestPage(server);
    const response = await partner.api.patch('/personal-page').send({ displayName }).expect(422);
    expect(response.body.fieldErrors).toMatchObject([{ path: 'displayName', code }]);
  });

  it('changes nothing for an empty body', async () => {
    const { partner, page } = await createTestPage(server);
    expect((await partner.api.patch('/personal-page').send({})).body).toEqual(page);
  });

  it("leaves another partner's page alone", async () => {
    const { page } = await createTestPage(server);
    const otherPartner = await createTestPartner(server);
    await otherPartner.api.patch('/personal-page').send({ isEnabled: false }).expect(200);
    expect((await fetch(page.url)).status).toBe(200);
  });

  it('restores the same link when the page is turned on again', async () => {
    const { partner, page } = await createTestPage(server);
    await partner.api.patch('/personal-page').send({ isEnabled: false }).expect(200);
    await partner.api.patch('/personal-page').send({ isEnabled: true }).expect(200);
    expect((await fetch(page.url)).status).toBe(200);
  });
});

it('erases the page with the account', async () => {
  const { partner } = await createTestPage(server);
  await partner.api.delete('/me').expect(204);
  expect(await server.db.$count(partnerPages)).toBe(0);
});
