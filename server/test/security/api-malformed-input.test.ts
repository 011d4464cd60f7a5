import { describe, expect, it } from 'vitest';
import { rateLimits } from '../../src/db/schema/rate-limits.ts';
import { createTestPartner } from '../support/factories.ts';
import { createPopulatedAccount, type PopulatedAccount } from '../support/populated-account.ts';
import { useTestServer } from '../support/use-test-server.ts';
import {
  API_OPERATIONS,
  type ApiOperation,
  buildRequiredValues,
  callOperation,
  selectToken,
} from './api-operations.ts';
import { listMalformedTexts, MALFORMED_JSON_VALUES } from './malformed-values.ts';

const server = await useTestServer();

const operations = API_OPERATIONS.filter(({ fields }) => fields.length > 0);

/** The populated account already has an identity and a team, so these need another caller. */
async function createCallerToken(account: PopulatedAccount, operation: ApiOperation) {
  if (operation.title === 'POST /team') return (await createTestPartner(server)).sessionToken;
  if (operation.title !== 'POST /kyc') return selectToken(account, operation);
  return (await createTestPartner(server, { kycState: 'none' })).sessionToken;
}

/** One field is malformed at a time, so that a value which passes validation reaches the handler. */
async function listServerErrors(account: PopulatedAccount, operation: ApiOperation) {
  const failures: string[] = [];
  for (const { name, in: location } of operation.fields) {
    await server.db.delete(rateLimits);
    for (const value of location === 'json' ? MALFORMED_JSON_VALUES : listMalformedTexts(name)) {
      const values = { ...buildRequiredValues(account, operation), [name]: value };
      const token = await createCallerToken(account, operation);
      const { status } = await callOperation(server, operation, values, token);
      const shortValue = JSON.stringify(value).slice(0, 80);
      if (status >= 500) failures.push(`${operation.title} ${name}=${shortValue}`);
    }
  }
  return failures;
}

describe('a malformed value causes no 5xx', { timeout: 120_000 }, () => {
  const hasBody = ({ fields }: ApiOperation) =>
    fields.some((field) => ['json', 'form', 'file'].includes(field.in));

  it('in any route without a body', async () => {
    const account = await createPopulatedAccount(server);
    const failures: string[] = [];
    for (const operation of operations.filter((candidate) => !hasBody(candidate))) {
      failures.push(...(await listServerErrors(account, operation)));
    }
    expect(failures).toEqual([]);
  });

  // An accepted body changes the account, so each route gets its own.
  it.each(operations.filter(hasBody))('in $title', async (operation) => {
    expect(await listServerErrors(await createPopulatedAccount(server), operation)).toEqual([]);
  });
});

describe('every JSON route', () => {
  it.each(['{"email":', 'null', '[]', '"text"'])('refuses the body %s', async (jsonText) => {
    const account = await createPopulatedAccount(server);
    const failures: string[] = [];
    for (const operation of operations) {
      if (!operation.fields.some((field) => field.in === 'json')) continue;
      const values = buildRequiredValues(account, operation);
      const token = selectToken(account, operation);
      const { status } = await callOperation(server, operation, values, token, jsonText);
      if (status !== 400 && status !== 422) failures.push(`${operation.title}: ${status}`);
    }
    expect(failures).toEqual([]);
  });
});
