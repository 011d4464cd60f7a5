import { type Departure, hasSeatsFor } from '@domain/availability';
import type { SlotAvailability } from '@/store/api/catalog';

/**
 * The departure to offer: the `preferred` one when it seats the party, otherwise the first that does
 * from its date on.
 */
export function chooseDeparture(
  departures: SlotAvailability[],
  seatCount: number,
  preferred: Partial<Departure>,
): Departure | undefined {
  const candidates = departures.filter(
    ({ date, remainingSeatCount }) =>
      date >= (preferred.date ?? '') && hasSeatsFor(remainingSeatCount, seatCount),
  );
  const [first] = candidates;
  return (
    candidates.find(({ date, slot }) => date === first?.date && slot === preferred.slot) ?? first
  );
}
