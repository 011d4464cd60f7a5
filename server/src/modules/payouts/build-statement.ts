import { and, eq, gte, inArray, lt } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { readSnapshot } from '../../db/read-snapshot.ts';
import { payoutLines, payouts } from '../../db/schema/payouts.ts';
import { addMonths, toCancunDate, toInstant } from '../../domain/calendar.ts';
import type { Locale } from '../../domain/locale.ts';
import { formatBookingCode } from '../../domain/text.ts';
import { payoutsText } from '../../i18n/payouts.ts';
import { type CsvFile, renderCsv, toPesosCell } from '../../rendering/render-csv.ts';
import { listProjectedPayouts } from './list-projected-payouts.ts';
import { selectLines } from './select-lines.ts';
import { selectPayouts } from './select-payouts.ts';

/** One row per commission earned and adjustment made in `month`, with the payout that settles it. */
export function buildStatement(
  db: Database,
  { userId, month, locale }: { userId: string; month: string; locale: Locale },
): Promise<CsvFile> {
  const text = payoutsText[locale].statement;
  const isInStatement = and(
    eq(payoutLines.userId, userId),
    gte(payoutLines.occurredAt, toInstant(`${month}-01`)),
    lt(payoutLines.occurredAt, toInstant(`${addMonths(month, 1)}-01`)),
  );

  return readSnapshot(db, async (tx) => {
    const lines = await selectLines(tx, isInStatement, locale);
    const payoutIds = new Set(lines.flatMap((line) => line.payoutId ?? []));
    const storedPayouts = await selectPayouts(tx, inArray(payouts.id, [...payoutIds]));
    const { projectedPayouts } = await listProjectedPayouts(tx, userId);

    const rows = lines.reverse().map((line) => {
      const storedPayout = storedPayouts.find(({ id }) => id === line.payoutId);
      const payout =
        storedPayout ??
        projectedPayouts.find(({ weekStarts }) => weekStarts.includes(line.runWeek));
      return [
        toCancunDate(line.occurredAt),
        text.kinds[line.kind],
        formatBookingCode(line.code),
        line.productName,
        line.date,
        line.customerName,
        toPesosCell(line.amountMxn),
        payout?.payDate ?? null,
        payout ? text.statuses[payout.status] : text.carriedOver,
        line.payoutId,
        storedPayout?.cfdiUuid ?? null,
      ];
    });
    return { fileName: text.fileName(month), content: renderCsv([text.columns, ...rows]) };
  });
}
