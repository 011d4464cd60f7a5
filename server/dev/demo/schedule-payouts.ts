import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getPayDate,
  getWeekStart,
  toInstant,
} from '../../src/domain/calendar.ts';
import { formatMoney } from '../../src/domain/money.ts';
import { attachCfdi } from '../../src/modules/payouts/attach-cfdi.ts';
import { createPayoutBatch } from '../../src/modules/payouts/create-batch.ts';
import { getPayoutBatch } from '../../src/modules/payouts/get-batch.ts';
import { getPayoutProfile } from '../../src/modules/payout-profiles/get-payout-profile.ts';
import { recordPayoutResult } from '../../src/modules/payouts/record-results.ts';
import { runPayouts } from '../../src/modules/payouts/run-payouts.ts';
import { buildSampleCfdiPdf, buildSampleCfdiXml } from '../sample-cfdi.ts';
import { type DemoContext, HISTORY_WEEK_COUNT } from './demo-context.ts';
import { saveDemoPayoutProfile } from './seed-partners.ts';

type Transfer = Awaited<ReturnType<typeof getPayoutBatch>>['transfers'][number];

const INVITEE_CLABE = '127691013088422170';

async function attachRequestedCfdi({ dependencies, operators }: DemoContext, transfer: Transfer) {
  const { rfc, wantsCfdi } = await getPayoutProfile(dependencies.db, transfer.userId);
  if (!wantsCfdi || !rfc) return;
  const receiverRfc = dependencies.config.OPERATOR_RFC;
  await attachCfdi(dependencies, operators.admin, transfer.payoutId, {
    xml: buildSampleCfdiXml({ issuerRfc: rfc, receiverRfc, subtotalMxn: transfer.amountMxn }),
    pdf: buildSampleCfdiPdf([
      'CFDI de muestra, sin validez fiscal',
      `Emisor: ${transfer.legalName} (${rfc})`,
      `Receptor: ${receiverRfc}`,
      `Comisión por ventas: ${formatMoney(transfer.amountMxn)} MXN`,
    ]),
  });
}

/** In the latest batch the driver's transfer fails and the agency's gets no result. */
async function payDuePayouts(context: DemoContext): Promise<void> {
  const {
    dependencies,
    timeline,
    partners,
    operators: { admin },
  } = context;
  const isLatestBatch =
    addMilliseconds(dependencies.clock.getTime(), 7 * DAY_MS) > timeline.endTime;
  const { id: batchId } = await createPayoutBatch(dependencies, admin);

  for (const transfer of (await getPayoutBatch(dependencies.db, batchId)).transfers) {
    const { userId, payoutId } = transfer;
    if (isLatestBatch && userId === partners.agency.id) continue;
    if (isLatestBatch && userId === partners.driver.id) {
      const reason = 'El banco devolvió la transferencia: la cuenta está cancelada.';
      await recordPayoutResult(dependencies, admin, payoutId, { batchId, state: 'failed', reason });
      continue;
    }
    await recordPayoutResult(dependencies, admin, payoutId, { batchId, state: 'paid' });
    await attachRequestedCfdi(context, transfer);
  }
}

/** A run on each Monday and a batch on each Friday. */
export function schedulePayouts(context: DemoContext): void {
  const { dependencies, timeline, partners } = context;
  for (let weekIndex = HISTORY_WEEK_COUNT; weekIndex > 0; weekIndex -= 1) {
    const periodStart = addDays(getWeekStart(timeline.endDate), -7 * weekIndex);
    timeline.schedule(toInstant(addDays(periodStart, 7)), () =>
      runPayouts(dependencies, null, { periodStart }),
    );
    timeline.schedule(toInstant(getPayDate(periodStart), '10:00'), () => payDuePayouts(context));
  }
  // A first CLABE releases held payouts, so the console has some to export on any day of the week.
  timeline.schedule(timeline.endTime, () =>
    saveDemoPayoutProfile(dependencies, partners.invitee, { clabe: INVITEE_CLABE }),
  );
}
