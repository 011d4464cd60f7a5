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
import {
  lockSeats,
  type Occupancy,
  readOccupancy,
  type SeatRequest,
  subtractHeldSeats,
} from './count-free-seats.ts';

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

type ReservationRequest = SeatRequest & { product: Schedule & Pick<Product, 'tags'>; now: Date };

/** Throws unless the product's schedule and age limit allow `request`. */
export function assertBookable(request: ReservationRequest): void {
  const { product, party, now } = request;
  const violation = findScheduleViolation(product, request, now);
  if (violation) throw createRefusalError(violation);
  if (party.children > 0 && isAdultsOnly(product)) throw createRefusalError('adults_only');
}

export function assertFreeSeats({ product, party }: SeatRequest, occupancy: Occupancy): void {
  if (occupancy.isClosed) throw createRefusalError('slot_closed');
  const remainingSeatCount = subtractHeldSeats(product.slotCapacity, occupancy.heldSeatCount);
  if (!hasSeatsFor(remainingSeatCount, countSeats(party))) {
    throw createConflictError(
      'not_enough_seats',
      `Party needs ${countSeats(party)} seats, remainingSeatCount is ${remainingSeatCount}`,
      { remainingSeatCount },
    );
  }
}

/**
 * Throws unless `party` can be booked on the departure. The seats stay free until `tx` ends,
 * so the caller must move the sale in the same transaction.
 */
export async function reserveSeats(tx: Database, request: ReservationRequest): Promise<void> {
  assertBookable(request);
  await lockSeats(tx, request);
  assertFreeSeats(request, await readOccupancy(tx, request));
}
