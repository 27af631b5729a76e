// Limits each client's requests per minute without keeping its address.
import { createHmac, randomBytes } from 'node:crypto';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { sendError } from './endpoint';
import type { Settings } from './settings';

/** Each proxy appends to X-Forwarded-For, so only its last `trustedProxyCount` entries cannot be forged. */
function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  if (trustedProxyCount === 0) return socketAddress;
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  return forwardedAddresses.at(-trustedProxyCount)?.trim() ?? socketAddress;
}

export function createRateLimiter({ RATE_LIMIT_PER_MINUTE, TRUSTED_PROXY_COUNT }: Settings): MiddlewareHandler {
  const hashKey = randomBytes(32);
  return rateLimiter({
    windowMs: 60_000,
    limit: RATE_LIMIT_PER_MINUTE,
    keyGenerator: (context) =>
      createHmac('sha256', hashKey).update(getClientAddress(context, TRUSTED_PROXY_COUNT)).digest('base64'),
    handler: (context) =>
      sendError(context, 429, 'tooManyRequests', `The limit is ${RATE_LIMIT_PER_MINUTE} requests per minute.`),
  });
}
