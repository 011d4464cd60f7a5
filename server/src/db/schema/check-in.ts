import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.ts';
import { sales } from './sales.ts';

/** The seller says that the customer attended, although the sale has no check-in. */
export const missingCheckInReports = pgTable('missing_check_in_reports', {
  saleId: uuid()
    .primaryKey()
    .references(() => sales.id),
  createdAt: instantColumn().notNull(),
});
