import { getOnlyRow } from '../../db/query-helpers.ts';
import type { User } from '../../db/schema/accounts.ts';
import { type KycSubmission, kycSubmissions } from '../../db/schema/identity.ts';
import type { Dependencies } from '../../dependencies.ts';
import { toCancunDate } from '../../domain/calendar.ts';
import {
  getCurpBirthDate,
  getLatestBirthDate,
  MINIMUM_AGE,
  PRIVACY_NOTICE_VERSION,
} from '../../domain/identity.ts';
import { createConflictError, createValidationError } from '../../errors.ts';
import { lockPartner } from '../accounts/lock-partner.ts';
import { saveFile } from '../files/file-store.ts';
import { reencodeImage } from '../files/reencode-image.ts';
import type { KycInput, KycPhotoName } from './schemas.ts';
import { setKycState } from './set-kyc-state.ts';

/** Keeps the small print of an ID card legible. */
const MAX_PHOTO_SIZE = 2000;

function assertValidBirthDate({ birthDate, curp }: KycInput, today: string): void {
  if (birthDate > getLatestBirthDate(today)) {
    throw createValidationError({
      path: 'birthDate',
      code: 'underage',
      message: `must be at least ${MINIMUM_AGE} years before ${today}`,
    });
  }
  if (getCurpBirthDate(curp) !== birthDate) {
    throw createValidationError({
      path: 'curp',
      code: 'curp_birth_date_mismatch',
      message: 'must contain the same date as birthDate',
    });
  }
}

/**
 * Queues a partner's identity for review. A CURP in use is refused only at the decision, so that
 * this answer does not reveal who is a partner.
 */
export async function submitKyc(
  { db, clock, config }: Dependencies,
  partner: Pick<User, 'id'>,
  input: KycInput & Record<KycPhotoName, Buffer>,
): Promise<KycSubmission> {
  const now = clock.getTime();
  assertValidBirthDate(input, toCancunDate(now));
  const idPhoto = await reencodeImage(input.idPhoto, 'idPhoto', MAX_PHOTO_SIZE);
  const selfie = await reencodeImage(input.selfie, 'selfie', MAX_PHOTO_SIZE);

  return db.transaction(async (tx) => {
    const { kycState } = await lockPartner(tx, partner.id);
    if (kycState === 'pending' || kycState === 'approved') {
      const message = `kycState must be none or rejected, received ${kycState}`;
      throw createConflictError('kyc_already_submitted', message);
    }
    const savePhoto = (content: Buffer) =>
      saveFile(tx, config, {
        protection: 'encrypted',
        contentType: 'image/jpeg',
        content,
        createdAt: now,
      });
    const rows = await tx
      .insert(kycSubmissions)
      .values({
        userId: partner.id,
        legalName: input.legalName,
        birthDate: input.birthDate,
        curp: input.curp,
        rfc: input.rfc,
        idPhotoKey: await savePhoto(idPhoto),
        selfieKey: await savePhoto(selfie),
        privacyNoticeVersion: PRIVACY_NOTICE_VERSION,
        state: 'pending',
        submittedAt: now,
      })
      .returning();
    const submission = getOnlyRow(rows);
    await setKycState(tx, submission);
    return submission;
  });
}
