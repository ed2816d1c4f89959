import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import { ApiError, MINUTE_MS } from '@kosmark/domain';
import type { FastifyRequest } from 'fastify';
import type { Router } from './routing';

type FailureLimiter = <Result>(
  request: FastifyRequest,
  operation: () => Promise<Result>,
) => Promise<Result>;

/**
 * Allows `max` failed or unfinished operations a minute for each key, by default the client's
 * address. A success is not counted, so correct requests never exhaust the limit.
 */
export function createFailureLimiter(
  router: Router,
  options: Pick<CreateRateLimitOptions, 'max' | 'keyGenerator'>,
): FailureLimiter {
  const countAttempt = router.createRateLimit({ ...options, timeWindow: MINUTE_MS });

  return async (request, operation) => {
    const limit = await countAttempt(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new ApiError('rate_limited', `More than ${limit.max} attempts failed in one minute`, {
        retryAfter: limit.ttlInSeconds,
      });
    }
    const result = await operation();
    await countAttempt(request, { refund: true });
    return result;
  };
}
