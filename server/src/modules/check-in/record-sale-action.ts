import type { Database } from '../../db/connection.ts';
import type { Operator } from '../../db/schema/operators.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';

/** Who acts on a sale, and when. */
export interface Actor {
  operator: Operator;
  now: Date;
}

export function recordSaleAction(
  db: Database,
  { operator, now }: Actor,
  entry: { verb: string; saleId: string; details?: Record<string, unknown> },
): Promise<void> {
  return recordAuditEntry(db, {
    operatorId: operator.id,
    action: `sale.${entry.verb}`,
    entityId: entry.saleId,
    details: entry.details,
    createdAt: now,
  });
}
