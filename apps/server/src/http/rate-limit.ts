import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { createHmac } from 'node:crypto';
import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { getTableName } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../database/tables';
import { ApiError } from './errors';

type Allowance = { points: number; period: number };

type RateLimit = {
  /** Throws a 429 once the key has used its points in this period. */
  take: (key: string) => Promise<void>;
};

type SharedRateLimit = RateLimit & {
  /** Takes a point before `attempt` and returns it on success, so that guesses made together are all counted. */
  countFailure: <Result>(key: string, attempt: () => Promise<Result>) => Promise<Result>;
};

function scaled(ctx: Context, { points, period }: Allowance) {
  return {
    points: Math.round(points * ctx.settings.RATE_LIMIT_FACTOR),
    duration: period / SECOND,
  };
}

async function take(limiter: RateLimiterAbstract, key: string): Promise<void> {
  await limiter.consume(key).catch((refusal: unknown) => {
    if (!(refusal instanceof RateLimiterRes))
      throw refusal;
    const message = `Too many attempts. Try again in ${Math.ceil(refusal.msBeforeNext / MINUTE)} min.`;
    throw Object.assign(new ApiError(429, { code: 'rate_limited', message }), {
      retryAfter: Math.ceil(refusal.msBeforeNext / SECOND),
    });
  });
}

/** Counted by each process alone: for floods, where a write for each request would be the flood. */
export function localRateLimit(ctx: Context, allowance: Allowance): RateLimit {
  const limiter = new RateLimiterMemory(scaled(ctx, allowance));
  return {
    take: key => take(limiter, key),
  };
}

/** Counted in PostgreSQL, across processes. Keys are stored hashed, as they are people's addresses and ids. */
export function sharedRateLimit(ctx: Context, name: string, allowance: Allowance): SharedRateLimit {
  const limiter = new RateLimiterPostgres({
    ...scaled(ctx, allowance),
    keyPrefix: name,
    storeClient: ctx.db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
  });
  const hashed = (key: string): string => createHmac('sha256', ctx.settings.AUTH_SECRET).update(`rate limit:${key}`).digest('base64url');
  return {
    take: key => take(limiter, hashed(key)),
    async countFailure(key, attempt) {
      await take(limiter, hashed(key));
      const result = await attempt();
      // The attempt stands even if its point cannot be returned.
      await limiter.reward(hashed(key)).catch(err => ctx.log.warn({ err }, 'A rate limit kept a point'));
      return result;
    },
  };
}
