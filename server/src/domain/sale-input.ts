import { createLineParser, createMultilineParser, type ParseResult } from './input.ts';
import { normalizeIdentifier } from './text.ts';

export const MAX_PICKUP_LOCATION_LENGTH = 200;
export const MAX_SALE_NOTES_LENGTH = 500;

export const parsePickupLocation = createLineParser(MAX_PICKUP_LOCATION_LENGTH);
export const parseSaleNotes = createMultilineParser(MAX_SALE_NOTES_LENGTH);

/** An IATA or ICAO airline code, up to four digits and an optional suffix. */
const FLIGHT_NUMBER_PATTERN = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])\d{1,4}[A-Z]?$/;

/** `aa 1234` and `AA-1234` become `AA1234`. */
export function parseFlightNumber(input: string): ParseResult {
  const value = normalizeIdentifier(input);
  return FLIGHT_NUMBER_PATTERN.test(value) ? { value } : { errorCode: 'invalid_flight_number' };
}
