import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { calculateSha256 } from '../hash';
import { ApiError } from './api-error';

/** An IPv6 subscriber controls a whole /64 network, which is the first four 16-bit groups. */
const IPV6_NETWORK_GROUP_COUNT = 4;

interface RateLimitOptions {
  /** Separates this limit's keys from the others in the table. */
  name: string;
  requestCount: number;
  windowSeconds: number;
}

/** Counts one request for `key`, and throws a 429 error if that exceeds the limit. */
type RateLimit = (key: string) => Promise<void>;

/** The counters are in PostgreSQL, so all server processes share them. The scheduled job deletes expired ones. */
export function createRateLimit(pool: pg.Pool, { name, requestCount, windowSeconds }: RateLimitOptions): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: requestCount,
    duration: windowSeconds,
  });
  return async (key) => {
    try {
      await limiter.consume(calculateSha256(key).toString('base64url'));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      throw new ApiError('rate_limited', `The limit is ${requestCount} requests in ${windowSeconds} seconds`, {
        'retry-after': Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
      });
    }
  };
}

export function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')
    : parsedAddress.toString();
}
