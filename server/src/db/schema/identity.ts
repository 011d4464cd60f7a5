import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { dateColumn, idColumn, instantColumn } from '../columns.ts';
import { users } from './accounts.ts';
import { files } from './files.ts';

export const KYC_SUBMISSION_STATES = ['pending', 'approved', 'rejected'] as const;

export const kycSubmissions = pgTable(
  'kyc_submissions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    legalName: text().notNull(),
    birthDate: dateColumn().notNull(),
    curp: text().notNull(),
    rfc: text(),
    idPhotoKey: uuid().references(() => files.id, { onDelete: 'set null' }),
    selfieKey: uuid().references(() => files.id, { onDelete: 'set null' }),
    privacyNoticeVersion: text().notNull(),
    state: text({ enum: KYC_SUBMISSION_STATES }).notNull(),
    rejectReason: text(),
    submittedAt: instantColumn().notNull(),
    decidedAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId, table.submittedAt),
    index().on(table.submittedAt, table.id),
    index().on(table.state, table.submittedAt, table.id),
    uniqueIndex('kyc_submissions_approved_curp_unique')
      .on(table.curp)
      .where(sql`${table.state} = 'approved'`),
    uniqueIndex('kyc_submissions_open_user_unique')
      .on(table.userId)
      .where(sql`${table.state} <> 'rejected'`),
  ],
);
export type KycSubmission = typeof kycSubmissions.$inferSelect;
