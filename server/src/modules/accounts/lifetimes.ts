import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/calendar.ts';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const REAUTHENTICATION_LIFETIME_MS = 15 * MINUTE_MS;
export const SESSION_TOKEN_LIFETIME_MS = HOUR_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;
