import { describe, expect, it } from 'vitest';
import { createTestPartner } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('PATCH /me', () => {
  it('changes the name, partner type, zone and language', async () => {
    const partner = await createTestPartner(server);
    const changes = { name: 'Diego Mena', partnerType: 'driver', zone: 'Tulum', locale: 'es' };
    await partner.api.patch('/me').send(changes).expect(200);
    expect((await partner.api.get('/me')).body).toMatchObject(changes);
  });

  it('ignores the email address and kycState', async () => {
    const partner = await createTestPartner(server, { kycState: 'none' });
    const changes = { email: 'other@example.com', kycState: 'approved' };
    const { body } = await partner.api.patch('/me').send(changes).expect(200);
    expect(body).toMatchObject({ email: partner.email, kycState: 'none' });
  });

  it.each([
    ['name', ' '],
    ['partnerType', 'pilot'],
    ['zone', 'x'.repeat(61)],
    ['locale', 'fr'],
  ])('refuses an invalid %s', async (path, value) => {
    const partner = await createTestPartner(server);
    const { body } = await partner.api.patch('/me').send({ [path]: value });
    expect(body.fieldErrors).toMatchObject([{ path }]);
  });
});
