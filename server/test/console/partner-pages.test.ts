import { describe, expect, it } from 'vitest';
import { createTestConsole, readFieldErrors } from '../support/console-client.ts';
import { createTestPartner } from '../support/factories.ts';
import { createTestApplicant } from '../support/identity-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

describe('the partner forms', () => {
  it('reject an identity only with a reason', async () => {
    const { submissionId } = await createTestApplicant(server);
    const client = await createTestConsole(server);
    const { text } = await client.submit(`/identity/${submissionId}/reject`, { reason: '' });
    expect(readFieldErrors(text).reason).toContain('This is required');
  });

  it('suspend a partner', async () => {
    const partner = await createTestPartner(server);
    const client = await createTestConsole(server);
    await client.submit(`/partners/${partner.id}/suspend`);
    expect((await partner.api.get('/me')).body.isSuspended).toBe(true);
  });
});
