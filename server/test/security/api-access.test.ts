import { describe, expect, it } from 'vitest';
import { createTestOperator, createTestPartner } from '../support/factories.ts';
import { TEST_IDENTITY } from '../support/identity-factories.ts';
import { BBVA_CLABE, TEST_TAX_DATA } from '../support/payout-factories.ts';
import { createPopulatedAccount, type PopulatedAccount } from '../support/populated-account.ts';
import { useTestServer } from '../support/use-test-server.ts';
import {
  API_OPERATIONS,
  type ApiOperation,
  callOperation,
  listRequiredNames,
} from './api-operations.ts';
import { buildValidValues, pickValues } from './valid-values.ts';

const server = await useTestServer();

const selectOperations = (...accessLevels: string[]) =>
  API_OPERATIONS.filter(({ access }) => accessLevels.includes(access));

/** Calls `operation` with the real ids of `account`, also in its optional id fields. */
function callWithRealIds(account: PopulatedAccount, operation: ApiOperation, token?: string) {
  const idNames = operation.fields.map(({ name }) => name).filter((name) => name.endsWith('Id'));
  const names = [...listRequiredNames(operation), ...idNames];
  const values = pickValues(buildValidValues(account, operation.path), names);
  return callOperation(server, operation, values, token);
}

async function listStatusMismatches(
  operations: ApiOperation[],
  expected: number,
  getToken?: (account: PopulatedAccount) => string,
) {
  const account = await createPopulatedAccount(server);
  const token = getToken?.(account);
  const mismatches: string[] = [];
  for (const operation of operations) {
    const { status } = await callWithRealIds(account, operation, token);
    if (status !== expected) mismatches.push(`${operation.title}: ${status}`);
  }
  return mismatches;
}

describe('authentication', () => {
  it('refuses every protected route without a token', async () => {
    const operations = selectOperations('partner', 'scanner', 'admin');
    expect(await listStatusMismatches(operations, 401)).toEqual([]);
  });

  it("refuses a partner's token on every operator route", async () => {
    const operations = selectOperations('scanner', 'admin');
    expect(
      await listStatusMismatches(operations, 401, ({ partner }) => partner.sessionToken),
    ).toEqual([]);
  });

  it("refuses an operator's key on every partner route", async () => {
    const operations = selectOperations('partner');
    expect(await listStatusMismatches(operations, 401, ({ operator }) => operator.apiKey)).toEqual(
      [],
    );
  });

  it("refuses a scanner's key on every admin route", async () => {
    const { apiKey } = await createTestOperator(server, 'scanner');
    expect(await listStatusMismatches(selectOperations('admin'), 403, () => apiKey)).toEqual([]);
  });
});

describe("another partner's token with real ids", { timeout: 120_000 }, () => {
  /** Each call has a new caller, who owns a team so that the owner's routes reach their queries. */
  async function callEveryRouteAsOutsider(account: PopulatedAccount) {
    const results = [];
    for (const operation of selectOperations('partner')) {
      const outsider = await createTestPartner(server);
      await outsider.api.post('/team').send({ name: 'Other desk' }).expect(201);
      const response = await callWithRealIds(account, operation, outsider.sessionToken);
      results.push({ title: operation.title, ...response });
    }
    return results;
  }

  async function readAccount({ partner, lead, unpaidSale, paidSale }: PopulatedAccount) {
    const paths = ['/me', '/team', '/wallet', '/notifications', `/leads/${lead.id}`];
    paths.push(`/sales/${unpaidSale.id}`, `/sales/${paidSale.id}`);
    return Promise.all(paths.map(async (path) => (await partner.api.get(path).expect(200)).body));
  }

  it("never gets the owner's data or a 5xx", async () => {
    const account = await createPopulatedAccount(server);
    const { partner, lead, paidSale, unpaidSale } = account;
    const privateValues = [
      ...[partner.name, partner.email, TEST_IDENTITY.curp, TEST_TAX_DATA.rfc, BBVA_CLABE],
      ...[lead.phone, 'Prefers mornings', 'Coral desk', 'invitee@example.com', 'Emily Carter'],
      ...[paidSale.code, unpaidSale.code, account.payout.id, account.notificationId, account.slug],
    ];
    const failures = (await callEveryRouteAsOutsider(account)).filter(
      ({ status, text }) => status >= 500 || privateValues.some((value) => text.includes(value)),
    );
    expect(failures).toEqual([]);
  });

  it("gets a 404 for each of the owner's resources", async () => {
    const results = await callEveryRouteAsOutsider(await createPopulatedAccount(server));
    const isOwnedResource = /\/(sales|leads|payouts|notifications|invitations|members)\/\{/;
    const ownedResults = results.filter(({ title }) => isOwnedResource.test(title));
    expect(ownedResults.length).toBeGreaterThan(15);
    expect(ownedResults.filter(({ status }) => status !== 404)).toEqual([]);
  });

  it("changes nothing in the owner's account", async () => {
    const account = await createPopulatedAccount(server);
    const expectedState = await readAccount(account);
    await callEveryRouteAsOutsider(account);
    expect(await readAccount(account)).toEqual(expectedState);
  });
});
