import { customType, date, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default: every instant comes from the injected Clock. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const dateColumn = () => date({ mode: 'string' });

export const bytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
