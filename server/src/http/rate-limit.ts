import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';
import { hashToken } from '../tokens.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMinutes: number;
}

/** Counts one request for `key`, such as an IP address, and throws a 429 past the limit. */
export async function consumeRateLimit(
  { pool }: Dependencies,
  { name, maxRequestCount, windowMinutes }: RateLimit,
  key = '',
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxRequestCount,
    duration: windowMinutes * 60,
  });
  try {
    await limiter.consume(hashToken(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const message = `${name} allows ${maxRequestCount} requests per ${windowMinutes} minutes`;
    throw new ApiError(429, 'rate_limited', message);
  }
}
