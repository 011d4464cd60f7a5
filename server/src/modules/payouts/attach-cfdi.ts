import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import type { Operator } from '../../db/schema/operators.ts';
import { payoutProfiles } from '../../db/schema/payout-profiles.ts';
import { payouts } from '../../db/schema/payouts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../domain/date-format.ts';
import { listMissingCfdiFields } from '../../domain/tax-data.ts';
import { createConflictError, createValidationError } from '../../errors.ts';
import { payoutsText } from '../../i18n/payouts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { deleteFiles, saveFile } from '../files/file-store.ts';
import { announcePayouts } from './announce-payouts.ts';
import { checkCfdi } from './check-cfdi.ts';
import { lockPayouts } from './lock-payouts.ts';
import { parseCfdi } from './parse-cfdi.ts';
import { getPayout } from './select-payouts.ts';

/** PDF readers look for the header in the first kilobyte. */
function checkPdf(pdf: Buffer): void {
  if (!pdf.subarray(0, 1024).includes('%PDF-')) {
    throw createValidationError({ path: 'pdf', code: 'invalid_pdf', message: 'must be a PDF' });
  }
}

function checkPayoutAcceptsCfdi(
  { id, batchId, cfdiUuid }: typeof payouts.$inferSelect,
  replacesUuid: string | undefined,
): void {
  if (!batchId) throw createConflictError('payout_not_exported', `Payout ${id} is in no batch`);
  if (cfdiUuid && cfdiUuid !== replacesUuid) {
    throw createConflictError(
      'cfdi_already_attached',
      `Payout ${id} has CFDI ${cfdiUuid}; pass it as replacesUuid to replace it`,
    );
  }
}

async function getPartnerRfc(tx: Database, userId: string): Promise<string> {
  const [profile] = await tx.select().from(payoutProfiles).where(eq(payoutProfiles.userId, userId));
  if (!profile?.wantsCfdi) {
    throw createConflictError('cfdi_not_requested', `wantsCfdi is false for partner ${userId}`);
  }
  const missingFields = listMissingCfdiFields(profile);
  if (!profile.rfc || missingFields.length > 0) {
    throw createConflictError(
      'missing_tax_data',
      `Partner ${userId} has no ${missingFields.join(', ')}`,
    );
  }
  return profile.rfc;
}

async function checkUuidIsUnused(tx: Database, uuid: string, payoutId: string): Promise<void> {
  const useCount = await tx.$count(
    payouts,
    and(eq(payouts.cfdiUuid, uuid), ne(payouts.id, payoutId)),
  );
  if (useCount > 0) {
    throw createConflictError('cfdi_uuid_in_use', `CFDI ${uuid} belongs to another payout`);
  }
}

/** Attaches a CFDI that was stamped outside this system to an exported payout. */
export async function attachCfdi(
  { db, clock, config }: Dependencies,
  operator: Operator,
  payoutId: string,
  { xml, pdf, replacesUuid }: { xml: Buffer; pdf: Buffer; replacesUuid?: string },
) {
  const cfdi = parseCfdi(xml);
  checkPdf(pdf);

  return db.transaction(async (tx) => {
    await lockPayouts(tx);
    const payout = await getPayout(tx, payoutId);
    checkPayoutAcceptsCfdi(payout, replacesUuid);
    checkCfdi(cfdi, {
      partnerRfc: await getPartnerRfc(tx, payout.userId),
      operatorRfc: config.OPERATOR_RFC,
      amountMxn: payout.amountMxn,
    });
    await checkUuidIsUnused(tx, cfdi.uuid, payoutId);

    const now = clock.getTime();
    const savePrivateFile = (content: Buffer, contentType: string) =>
      saveFile(tx, config, { protection: 'private', content, contentType, createdAt: now });
    const cfdiXmlKey = await savePrivateFile(xml, 'application/xml');
    const cfdiPdfKey = await savePrivateFile(pdf, 'application/pdf');
    await tx
      .update(payouts)
      .set({ cfdiUuid: cfdi.uuid, cfdiXmlKey, cfdiPdfKey })
      .where(eq(payouts.id, payoutId));
    await deleteFiles(
      tx,
      [payout.cfdiXmlKey, payout.cfdiPdfKey].filter((key) => key !== null),
    );

    await recordAuditEntry(tx, {
      operatorId: operator.id,
      action: 'payout.attach_cfdi',
      entityId: payoutId,
      details: { cfdiUuid: cfdi.uuid, replacedUuid: payout.cfdiUuid },
      createdAt: now,
    });
    await announcePayouts(tx, [payout], {
      target: 'payout',
      now,
      getText: (locale) =>
        payoutsText[locale].cfdiIssued(formatDate(payout.payDate, locale, 'dayMonth')),
    });
    return getPayout(tx, payoutId);
  });
}
