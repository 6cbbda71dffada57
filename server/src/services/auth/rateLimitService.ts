import ipaddr from 'ipaddr.js';
import {
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { ApiError } from '../../core/ApiError.js';
import type { KeyedHash } from '../../core/hashing.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/time.js';
import type { Repositories } from '../../repositories/types.js';

/** Each `count` method throws rate_limited, and counts nothing, past a limit. */
export interface RateLimitService {
  countCodeRequest(clientIp: string): Promise<void>;
  countVerification(clientIp: string): Promise<void>;
  countEmail(email: string): Promise<void>;
  refundEmail(email: string): Promise<void>;
  clearResendDelay(email: string): Promise<void>;
}

/** An IPv6 subscriber controls a whole /64, so its addresses share one limit. */
function getClientNetwork(clientIp: string): string {
  if (!ipaddr.isValid(clientIp)) {
    return clientIp;
  }
  const address = ipaddr.process(clientIp);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}

async function refundPoints(
  limiters: RateLimiterAbstract[],
  key: string,
): Promise<void> {
  await Promise.all(limiters.map(limiter => limiter.reward(key)));
}

async function getRetryAfterSeconds(
  limiters: RateLimiterAbstract[],
  key: string,
): Promise<number> {
  const states = await Promise.all(limiters.map(limiter => limiter.get(key)));
  const delaysMs = states.map(state =>
    state?.remainingPoints === 0 ? state.msBeforeNext : 0,
  );
  return Math.ceil(Math.max(SECOND_MS, ...delaysMs) / SECOND_MS);
}

// In sequence, so that requests refused by the first limiter cannot
// momentarily exhaust a later one for the request that passed.
async function consumePoints(
  limiters: RateLimiterAbstract[],
  key: string,
): Promise<void> {
  for (const [index, limiter] of limiters.entries()) {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      await refundPoints(limiters.slice(0, index + 1), key);
      const retryAfterSeconds = await getRetryAfterSeconds(limiters, key);
      throw new ApiError(
        'rate_limited',
        `Too many requests. Retry in ${retryAfterSeconds} seconds.`,
        { retryAfterSeconds },
      );
    }
  }
}

export function createRateLimitService(
  repositories: Repositories,
  hash: KeyedHash,
): RateLimitService {
  const createLimiter = (
    keyPrefix: string,
    points: number,
    windowMs: number,
  ): RateLimiterAbstract =>
    repositories.createRateLimiter({
      keyPrefix,
      points,
      duration: windowMs / SECOND_MS,
    });
  const getKey = (value: string): string =>
    hash('rateLimit', value).toString('base64url');

  const resendLimiter = createLimiter('emailMinute', 1, MINUTE_MS);
  const emailLimiters = [
    resendLimiter,
    createLimiter('emailHour', 5, HOUR_MS),
    createLimiter('emailDay', 10, DAY_MS),
  ];
  // Mobile carriers put many subscribers behind one IPv4 address.
  const codeRequestLimiter = createLimiter('ipCodeRequest', 60, HOUR_MS);
  const verificationLimiter = createLimiter('ipVerification', 200, HOUR_MS);

  return {
    countCodeRequest: clientIp =>
      consumePoints([codeRequestLimiter], getKey(getClientNetwork(clientIp))),
    countVerification: clientIp =>
      consumePoints([verificationLimiter], getKey(getClientNetwork(clientIp))),
    countEmail: email => consumePoints(emailLimiters, getKey(email)),
    refundEmail: email => refundPoints(emailLimiters, getKey(email)),
    async clearResendDelay(email): Promise<void> {
      await resendLimiter.delete(getKey(email));
    },
  };
}
