import fc from 'fast-check';
import { DAY_MS } from '../../src/domain/calendar.ts';
import { getLastClosedWeek } from '../../src/domain/payout.ts';
import type { SaleState } from '../../src/domain/sale-state.ts';
import { createPayoutBatch } from '../../src/modules/payouts/create-batch.ts';
import { selectTransfers } from '../../src/modules/payouts/get-batch.ts';
import { recordPayoutResult } from '../../src/modules/payouts/record-results.ts';
import { runPayouts } from '../../src/modules/payouts/run-payouts.ts';
import {
  checkInTestSale,
  markTestSaleNoShow,
  refundTestSale,
} from '../support/check-in-factories.ts';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
  signInTestPartner,
  type TestOperator,
} from '../support/factories.ts';
import { createPaidTestSale, saveTestPayoutProfile } from '../support/payout-factories.ts';
import { createTestSale, payTestSale, type TestSale } from '../support/sale-factories.ts';
import { createTestTeam } from '../support/team-factories.ts';
import type { TestServer } from '../support/test-server.ts';

const STEP_WEIGHTS = {
  sell: 1,
  pay: 1,
  sellAndPay: 7,
  checkIn: 7,
  markNoShow: 1,
  refund: 1,
  refundCheckedIn: 2,
  advanceClock: 5,
  run: 4,
  exportBatch: 4,
  failTransfer: 1,
  payTransfer: 3,
  saveClabe: 1,
};

const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
      weight,
      arbitrary: fc.constant(type as keyof typeof STEP_WEIGHTS),
    })),
  ),
  /** Selects the step's partner, sale or transfer. */
  index: fc.nat(99),
  commissionMxn: fc.oneof(fc.integer({ min: 1, max: 150 }), fc.integer({ min: 100, max: 99_999 })),
  dayCount: fc.integer({ min: 1, max: 12 }),
});

export const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: 60,
  maxLength: 120,
  size: 'max',
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Transfer {
  batchId: string;
  payoutId: string;
  userId: string;
  amountMxn: number;
  state: 'pending' | 'paid' | 'failed';
}

/** Applies steps to the server, and records their outcome independently of the ledger's tables. */
export class LedgerHistory {
  readonly sales: (TestSale & { state: SaleState; sharesMxn: Map<string, number> })[] = [];
  readonly transfers: Transfer[] = [];

  private constructor(
    private readonly server: TestServer,
    private readonly admin: TestOperator,
    /** A solo partner, a team's owner at 70%, and its member at 30%, who has no CLABE at first. */
    readonly partners: [{ id: string }, { id: string }, { id: string }],
  ) {}

  static async create(server: TestServer): Promise<LedgerHistory> {
    const { owner, member } = await createTestTeam(server);
    await saveTestPayoutProfile(server, owner);
    // Transfers are ordered by name, so distinct names keep a seeded history reproducible.
    const soloPartner = await createTestPartner(server, { name: 'Paola Chan' });
    await saveTestPayoutProfile(server, soloPartner);
    return new LedgerHistory(server, await createTestOperator(server), [
      soloPartner,
      owner,
      member,
    ]);
  }

  async apply(step: Step): Promise<void> {
    const { server, admin } = this;
    const partner = this.partners[step.index % 3] ?? this.partners[0];
    switch (step.type) {
      case 'sell':
      case 'sellAndPay':
        return this.sell(partner, step);
      case 'pay':
        return this.changeSale(step, ['awaiting_payment'], payTestSale);
      case 'checkIn':
        return this.changeSale(step, ['paid', 'no_show'], checkInTestSale);
      case 'markNoShow':
        return this.changeSale(step, ['paid'], markTestSaleNoShow);
      case 'refund':
        return this.changeSale(step, ['paid', 'checked_in', 'no_show'], refundTestSale);
      case 'refundCheckedIn':
        return this.changeSale(step, ['checked_in'], refundTestSale);
      case 'advanceClock':
        for (const sale of this.sales)
          if (sale.state === 'awaiting_payment') sale.state = 'expired';
        return server.clock.advance(step.dayCount * DAY_MS);
      case 'run': {
        const periodStart = getLastClosedWeek(server.clock.getTime());
        await runPayouts(server.dependencies, admin, { periodStart });
        return;
      }
      case 'exportBatch':
        return this.exportBatch();
      case 'failTransfer':
        return this.recordResult(step, 'failed');
      case 'payTransfer':
        return this.recordResult(step, 'paid');
      case 'saveClabe':
        return saveTestPayoutProfile(server, partner);
    }
  }

  getEarnedAmount(userId: string): number {
    return this.sales
      .filter((sale) => sale.state === 'checked_in')
      .reduce((totalMxn, sale) => totalMxn + (sale.sharesMxn.get(userId) ?? 0), 0);
  }

  listPaidTransfers(userId: string): Transfer[] {
    return this.transfers.filter((item) => item.userId === userId && item.state === 'paid');
  }

  private splitCommission(sellerId: string, commissionMxn: number): Map<string, number> {
    const [soloPartner, owner, member] = this.partners;
    if (sellerId === soloPartner.id) return new Map([[sellerId, commissionMxn]]);
    const [teammate, percent] = sellerId === owner.id ? [member, 30] : [owner, 70];
    const teammateMxn = Math.floor((commissionMxn * percent) / 100);
    return new Map([
      [teammate.id, teammateMxn],
      [sellerId, commissionMxn - teammateMxn],
    ]);
  }

  private async sell(seller: { id: string }, { type, commissionMxn }: Step): Promise<void> {
    const { server } = this;
    const sharesMxn = this.splitCommission(seller.id, commissionMxn);
    if (type === 'sellAndPay') {
      const sale = await createPaidTestSale(server, seller, commissionMxn);
      this.sales.push({ ...sale, state: 'paid', sharesMxn });
      return;
    }
    const product = await createTestProduct(server, { priceAdultMxn: commissionMxn * 5 });
    const session = await signInTestPartner(server, seller);
    const sale = await createTestSale(server, session, { productId: product.id });
    this.sales.push({ ...sale, state: 'awaiting_payment', sharesMxn });
  }

  private async changeSale(
    { index }: Step,
    fromStates: SaleState[],
    change: (server: TestServer, sale: TestSale) => Promise<{ state: SaleState }>,
  ): Promise<void> {
    const candidates = this.sales.filter((sale) => fromStates.includes(sale.state));
    const sale = candidates[index % candidates.length];
    if (sale) sale.state = (await change(this.server, sale)).state;
  }

  private async exportBatch(): Promise<void> {
    const { id: batchId } = await createPayoutBatch(this.server.dependencies, this.admin);
    const transfers = await selectTransfers(this.server.db, batchId);
    this.transfers.push(...transfers.map((transfer) => ({ ...transfer, batchId })));
  }

  /** Also repeats the earlier results of the same kind, as a bank's file can. */
  private async recordResult({ index }: Step, state: 'paid' | 'failed'): Promise<void> {
    const candidates = this.transfers.filter((transfer) => transfer.state === 'pending');
    const pendingTransfer = candidates[index % candidates.length];
    if (pendingTransfer) pendingTransfer.state = state;
    for (const { payoutId, batchId } of this.transfers.filter((item) => item.state === state)) {
      await recordPayoutResult(this.server.dependencies, this.admin, payoutId, { batchId, state });
    }
  }
}
