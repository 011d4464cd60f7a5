import type { Database } from '../../db/connection.ts';
import type { Product } from '../../db/schema/catalog.ts';
import {
  findScheduleViolation,
  hasSeatsFor,
  isAdultsOnly,
  MAX_BOOKING_DAYS,
  type Schedule,
} from '../../domain/availability.ts';
import { countSeats } from '../../domain/commission.ts';
import { createConflictError, createValidationError } from '../../errors.ts';
import { countFreeSeats, type SeatRequest } from './count-free-seats.ts';

const REFUSALS = {
  date_past: { path: 'date', message: 'must not be before today in Cancún' },
  date_too_far: { path: 'date', message: `must be within ${MAX_BOOKING_DAYS} days` },
  date_closed: { path: 'date', message: 'must be an operating day that is not closed' },
  slot_unknown: { path: 'slot', message: "must be one of the product's slots" },
  slot_closed: { path: 'slot', message: 'is closed on this date' },
  cutoff_passed: { path: 'slot', message: 'is past its booking cut-off' },
  adults_only: { path: 'children', message: 'must be 0 for an adults-only product' },
};

function createRefusalError(code: keyof typeof REFUSALS) {
  return createValidationError({ ...REFUSALS[code], code });
}

/**
 * Throws unless `party` can be booked on the departure. The seats stay free until `tx` ends,
 * so the caller must insert or move the sale in the same transaction.
 */
export async function reserveSeats(
  tx: Database,
  request: SeatRequest & { product: Schedule & Pick<Product, 'tags'>; now: Date },
): Promise<void> {
  const { product, party, now } = request;
  const violation = findScheduleViolation(product, request, now);
  if (violation) throw createRefusalError(violation);
  if (party.children > 0 && isAdultsOnly(product)) throw createRefusalError('adults_only');

  const { isClosed, remainingSeatCount } = await countFreeSeats(tx, request);
  if (isClosed) throw createRefusalError('slot_closed');
  if (!hasSeatsFor(remainingSeatCount, countSeats(party))) {
    throw createConflictError(
      'not_enough_seats',
      `Party needs ${countSeats(party)} seats, remainingSeatCount is ${remainingSeatCount}`,
      { remainingSeatCount },
    );
  }
}
