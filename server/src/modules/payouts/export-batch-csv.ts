import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toCancunDate } from '../../domain/calendar.ts';
import { type CsvFile, renderCsv, toDigitsCell, toPesosCell } from '../../rendering/render-csv.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { getBankName } from '../payout-profiles/clabe.ts';
import { getBatchProgress, selectTransfers } from './get-batch.ts';

const COLUMN_NAMES = ['payout_id', 'clabe', 'bank', 'legal_name', 'amount_mxn', 'concept'];

/** SPEI allows a concept of 40 letters, digits and spaces. */
function buildConcept(payDate: string): string {
  return `Comisiones Sacbe ${payDate.replaceAll('-', '')}`;
}

/** The batch's transfer file. It is the same on every download, and each one is audited. */
export async function exportBatchCsv(
  { db, clock }: Dependencies,
  operator: Operator,
  batchId: string,
): Promise<CsvFile> {
  const batch = await getBatchProgress(db, batchId);
  const transfers = await selectTransfers(db, batchId);
  await recordAuditEntry(db, {
    operatorId: operator.id,
    action: 'payout_batch.download',
    entityId: batchId,
    createdAt: clock.getTime(),
  });
  const rows = transfers.map((transfer) => [
    transfer.payoutId,
    toDigitsCell(transfer.clabe),
    getBankName(transfer.clabe),
    transfer.legalName,
    toPesosCell(transfer.amountMxn),
    buildConcept(transfer.payDate),
  ]);
  return {
    fileName: `sacbe-transfers-${toCancunDate(batch.createdAt)}-${batchId.slice(0, 8)}.csv`,
    content: renderCsv([COLUMN_NAMES, ...rows]),
  };
}
