import { describe, expect, it } from 'vitest';
import { createApiClient, createTestPartner } from '../support/factories.ts';
import { createTestPhoto, postTestKyc } from '../support/identity-factories.ts';
import { createPopulatedAccount } from '../support/populated-account.ts';
import { useTestServer } from '../support/use-test-server.ts';
import {
  API_OPERATIONS,
  buildRequiredValues,
  callOperation,
  selectToken,
} from './api-operations.ts';

const server = await useTestServer();

const MEGABYTE = 1024 * 1024;

describe('a size limit', () => {
  it('refuses a JSON body over 100 KB', async () => {
    const body = { email: 'x'.repeat(100 * 1024) };
    const response = await createApiClient(server).post('/auth/request-code').send(body);
    expect([response.status, response.body.message]).toEqual([413, 'Body must be at most 100 KB']);
  });

  it('refuses an identity photo over 15 MB', async () => {
    const partner = await createTestPartner(server, { kycState: 'none' });
    const response = await postTestKyc(partner, {}, { selfie: Buffer.alloc(15 * MEGABYTE + 1) });
    expect([response.status, response.body.message]).toEqual([413, 'selfie must be at most 15 MB']);
  });

  it('refuses a product photo over 15 MB', async () => {
    const { operator, productId } = await createPopulatedAccount(server);
    const response = await operator.api
      .post(`/operator/products/${productId}/photos`)
      .attach('photo', Buffer.alloc(15 * MEGABYTE + 1), 'photo.jpg');
    expect([response.status, response.body.message]).toEqual([413, 'photo must be at most 15 MB']);
  });

  it('refuses a product photo over 50 megapixels', async () => {
    const { operator, productId } = await createPopulatedAccount(server);
    const photo = await createTestPhoto({ width: 7100, height: 7100 }).toBuffer();
    const response = await operator.api
      .post(`/operator/products/${productId}/photos`)
      .attach('photo', photo, 'photo.jpg');
    expect(response.body.fieldErrors).toMatchObject([{ path: 'photo', code: 'too_many_pixels' }]);
  });

  it('refuses a CFDI file over 5 MB', async () => {
    const { operator, payout } = await createPopulatedAccount(server);
    const response = await operator.api
      .post(`/operator/payouts/${payout.id}/cfdi`)
      .attach('xml', Buffer.alloc(5 * MEGABYTE + 1), 'cfdi.xml');
    expect([response.status, response.body.message]).toEqual([413, 'xml must be at most 5 MB']);
  });
});

describe('every route', { timeout: 120_000 }, () => {
  /** Sends `value` in each selected field, and lists those that no 422 names. */
  async function listAcceptingFields(
    isSelected: (field: { name: string; in: string }) => boolean,
    value: unknown,
  ) {
    const account = await createPopulatedAccount(server);
    const acceptingFields: string[] = [];
    for (const operation of API_OPERATIONS) {
      const { title, fields } = operation;
      const token = selectToken(account, operation);
      for (const { name } of fields.filter(isSelected)) {
        const values = buildRequiredValues(account, operation);
        const response = await callOperation(
          server,
          operation,
          { ...values, [name]: value },
          token,
        );
        const isRefused = response.status === 422 && response.text.includes(`"path":"${name}`);
        if (!isRefused) acceptingFields.push(`${title} ${name}: ${response.status}`);
      }
    }
    return acceptingFields;
  }

  it('refuses a page size over 200', async () => {
    expect(await listAcceptingFields(({ name }) => name === 'limit', 201)).toEqual([]);
  });

  it('has a maximum length for each body and query field', async () => {
    const isText = (field: { in: string }) => ['json', 'form', 'query'].includes(field.in);
    expect(await listAcceptingFields(isText, 'x'.repeat(9000))).toEqual([]);
  });
});
