import { getTableName, lte } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Config } from './config.js';
import type { Database } from './db/database.js';
import { rateLimitCounters } from './db/schema.js';
import { ApiError } from './http/apiError.js';
import { computeSha256 } from './sha256.js';
import { DAY_MS } from './time.js';

type DailyLimitName = Extract<keyof Config, `DAILY_${string}`>;

/** Counts in PostgreSQL, for all instances. Keys are hashed so that the table lists no address. */
function createDailyLimit(database: Database, config: Config, name: DailyLimitName) {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: config[name],
    duration: DAY_MS / 1000,
  });

  return {
    /** Counts one use of `key`, and throws `rate_limited` if that exceeds the limit. */
    async consume(key: string): Promise<void> {
      try {
        await limiter.consume(computeSha256(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError({
          code: 'rate_limited',
          message: `The limit ${name} (${config[name]}) is reached`,
          retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        });
      }
    },

    async refund(key: string): Promise<void> {
      await limiter.reward(computeSha256(key));
    },
  };
}

export function createRateLimits(database: Database, config: Config) {
  return {
    codeRequestsPerEmail: createDailyLimit(database, config, 'DAILY_CODE_REQUESTS_PER_EMAIL'),
    codeRequestsPerIp: createDailyLimit(database, config, 'DAILY_CODE_REQUESTS_PER_IP'),
    codeFailuresPerEmail: createDailyLimit(database, config, 'DAILY_CODE_FAILURES_PER_EMAIL'),
    codeFailuresPerIp: createDailyLimit(database, config, 'DAILY_CODE_FAILURES_PER_IP'),
    featureRequestsPerIp: createDailyLimit(database, config, 'DAILY_FEATURE_REQUESTS_PER_IP'),
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;

export async function deleteExpiredRateLimitCounters(database: Database): Promise<void> {
  await database.delete(rateLimitCounters).where(lte(rateLimitCounters.expire, Date.now()));
}
