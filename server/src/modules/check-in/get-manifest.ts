import { and, eq, inArray, sql } from 'drizzle-orm';
import { closedSlots, products } from '../../db/schema/catalog.ts';
import type { Operator } from '../../db/schema/operators.ts';
import { sales } from '../../db/schema/sales.ts';
import type { Dependencies } from '../../dependencies.ts';
import { countDaysBetween, toCancunDate } from '../../domain/calendar.ts';
import type { Locale } from '../../domain/locale.ts';
import { ApiError } from '../../errors.ts';
import { heldSeatCountSql } from '../catalog/count-free-seats.ts';
import type { ManifestQuery } from './schemas.ts';
import { selectBookings, selectProductName } from './select-bookings.ts';

/** A night departure ends after midnight, and pickups are planned the day before. */
const SCANNER_DAY_RANGE = 1;

type DayQuery = ManifestQuery & { date: string };

export function canReadManifest(operator: Operator, date: string, today: string): boolean {
  return operator.role === 'admin' || Math.abs(countDaysBetween(today, date)) <= SCANNER_DAY_RANGE;
}

function matchBookings({ date, productId, slot }: DayQuery) {
  return and(
    eq(sales.date, date),
    inArray(sales.state, ['paid', 'checked_in', 'no_show']),
    productId ? eq(sales.productId, productId) : undefined,
    slot ? eq(sales.slot, slot) : undefined,
  );
}

/**
 * A day's departures that have bookings or are closed, in order of time. A scanner reads only
 * yesterday's, today's and tomorrow's.
 */
export async function listDepartures(
  { db, clock }: Dependencies,
  operator: Operator,
  query: DayQuery,
  locale: Locale,
) {
  const today = toCancunDate(clock.getTime());
  if (!canReadManifest(operator, query.date, today)) {
    const message = `Role scanner requires a date within ${SCANNER_DAY_RANGE} day of ${today}, received ${query.date}`;
    throw new ApiError(403, 'forbidden', message);
  }

  const productColumns = { productId: products.id, productName: selectProductName(locale) };
  const bookedDepartures = await db
    .select({
      ...productColumns,
      slot: sales.slot,
      bookingCount: sql<number>`count(*)::int`,
      guestCount: heldSeatCountSql,
      checkedInGuestCount: sql<number>`coalesce(sum(${sales.adults} + ${sales.children}) filter (where ${sales.state} = 'checked_in'), 0)::int`,
    })
    .from(sales)
    .innerJoin(products, eq(products.id, sales.productId))
    .where(matchBookings(query))
    .groupBy(products.id, sales.slot);
  const closedDepartures = await db
    .select({ ...productColumns, slot: closedSlots.slot })
    .from(closedSlots)
    .innerJoin(products, eq(products.id, closedSlots.productId))
    .where(
      and(
        eq(closedSlots.date, query.date),
        query.productId ? eq(closedSlots.productId, query.productId) : undefined,
        query.slot ? eq(closedSlots.slot, query.slot) : undefined,
      ),
    );

  const getKey = (row: { productId: string; slot: string }) => `${row.slot} ${row.productId}`;
  const departures = new Map(
    bookedDepartures.map((row) => [getKey(row), { ...row, isClosed: false }]),
  );
  for (const row of closedDepartures) {
    const noBookings = { ...row, bookingCount: 0, guestCount: 0, checkedInGuestCount: 0 };
    departures.set(getKey(row), { ...noBookings, ...departures.get(getKey(row)), isClosed: true });
  }
  return [...departures.values()].sort(
    (first, second) =>
      first.slot.localeCompare(second.slot) || first.productName.localeCompare(second.productName),
  );
}

/** A day's departures and their paid bookings. */
export async function getManifest(
  dependencies: Dependencies,
  operator: Operator,
  filters: ManifestQuery,
  locale: Locale,
) {
  const query = { ...filters, date: filters.date ?? toCancunDate(dependencies.clock.getTime()) };
  return {
    date: query.date,
    departures: await listDepartures(dependencies, operator, query, locale),
    bookings: await selectBookings(dependencies.db, locale)
      .where(matchBookings(query))
      .orderBy(sales.slot, sales.customerName),
  };
}
