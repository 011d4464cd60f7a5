import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { isConstraintViolation } from '../../db/query-helpers.ts';
import { type KycSubmission, kycSubmissions } from '../../db/schema/identity.ts';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { mapLocales } from '../../domain/locale.ts';
import { createConflictError } from '../../errors.ts';
import { identityText } from '../../i18n/identity.ts';
import { lockPartner } from '../accounts/lock-partner.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { getKycSubmission } from './get-kyc-submission.ts';
import type { KycDecision } from './schemas.ts';
import { setKycState } from './set-kyc-state.ts';

async function storeDecision(
  tx: Database,
  submissionId: string,
  { state, reason }: KycDecision,
  decidedAt: Date,
): Promise<KycSubmission> {
  const [submission] = await tx
    .update(kycSubmissions)
    .set({ state, rejectReason: state === 'rejected' ? reason : null, decidedAt })
    .where(and(eq(kycSubmissions.id, submissionId), eq(kycSubmissions.state, 'pending')))
    .returning()
    .catch((error: unknown) => {
      if (!isConstraintViolation(error, 'kyc_submissions_approved_curp_unique')) throw error;
      throw createConflictError('curp_in_use', 'Another account is approved with this CURP');
    });
  if (!submission) throw createConflictError('kyc_already_decided', 'KycSubmission is not pending');
  return submission;
}

export function decideKycSubmission(
  { db, clock }: Dependencies,
  operator: Operator,
  submissionId: string,
  decision: KycDecision,
) {
  const now = clock.getTime();
  return db.transaction(async (tx) => {
    const { userId } = await getKycSubmission(tx, submissionId);
    await lockPartner(tx, userId);
    const submission = await storeDecision(tx, submissionId, decision, now);
    await setKycState(tx, submission);

    const { rejectReason } = submission;
    const text = mapLocales((locale) =>
      rejectReason ? identityText[locale].rejected(rejectReason) : identityText[locale].approved,
    );
    await createNotifications(tx, [
      { userId, kind: 'identity', target: 'identity', text, createdAt: now },
    ]);
    await recordAuditEntry(tx, {
      operatorId: operator.id,
      action: decision.state === 'approved' ? 'kyc_submission.approve' : 'kyc_submission.reject',
      entityId: submissionId,
      details: { userId },
      createdAt: now,
    });
    return getKycSubmission(tx, submissionId);
  });
}
