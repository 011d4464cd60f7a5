import { stringify } from 'csv-stringify/sync';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toCancunDate } from '../../domain/calendar.ts';
import { formatDecimalPesos } from '../../domain/money.ts';
import { type CsvFile, renderCsv, toDigitsCell } from '../../rendering/render-csv.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { getBankName } from '../payout-profiles/clabe.ts';
import { getBatchProgress, selectTransfers } from './get-batch.ts';
import type { TransferFileFormat } from './operator-schemas.ts';

type Transfer = Awaited<ReturnType<typeof selectTransfers>>[number];

const COLUMN_NAMES = ['payout_id', 'clabe', 'bank', 'legal_name', 'amount_mxn', 'concept'];

/** SPEI allows a concept of 40 letters, digits and spaces. */
function buildConcept(payDate: string): string {
  return `Comisiones Sacbe ${payDate.replaceAll('-', '')}`;
}

function toRow<ClabeCell>(transfer: Transfer, clabeCell: ClabeCell) {
  return [
    transfer.payoutId,
    clabeCell,
    getBankName(transfer.clabe),
    transfer.legalName,
    formatDecimalPesos(transfer.amountMxn),
    buildConcept(transfer.payDate),
  ];
}

/** RFC 4180 without a byte order mark. The quotes mark the CLABE as text for an importer. */
function renderPlainFile(transfers: Transfer[]): string {
  const rows = transfers.map((transfer) => toRow(transfer, transfer.clabe));
  return stringify([COLUMN_NAMES, ...rows], {
    record_delimiter: 'windows',
    quoted_match: [/^\d{18}$/, /[\r\n;]/],
    escape_formulas: true,
  });
}

function renderExcelFile(transfers: Transfer[]): string {
  const rows = transfers.map((transfer) => toRow(transfer, toDigitsCell(transfer.clabe)));
  return renderCsv([COLUMN_NAMES, ...rows]);
}

/** The batch's transfer file. It is the same on every download, and each one is audited. */
export async function exportBatchCsv(
  { db, clock }: Dependencies,
  operator: Operator,
  batchId: string,
  format: TransferFileFormat = 'plain',
): Promise<CsvFile> {
  const batch = await getBatchProgress(db, batchId);
  const transfers = await selectTransfers(db, batchId);
  await recordAuditEntry(db, {
    operatorId: operator.id,
    action: 'payout_batch.download',
    entityId: batchId,
    createdAt: clock.getTime(),
  });
  const baseName = `sacbe-transfers-${toCancunDate(batch.createdAt)}-${batchId.slice(0, 8)}`;
  return format === 'excel'
    ? { fileName: `${baseName}-excel.csv`, content: renderExcelFile(transfers) }
    : { fileName: `${baseName}.csv`, content: renderPlainFile(transfers) };
}
