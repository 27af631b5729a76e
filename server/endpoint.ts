// The interface of a feature's endpoint, and the error responses that all endpoints share.
import type { Context, Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

export interface Endpoint {
  /** Handles POST on "/". */
  route: Hono;
  /** Whether the health check lists the feature. */
  isAvailable: boolean;
  /** Releases workers at shutdown. */
  close?(): Promise<void>;
}

/** `error` is a stable camelCase code, and `message` states the cause. Neither may contain request data. */
export function sendError(context: Context, status: ContentfulStatusCode, error: string, message: string): Response {
  return context.json({ error, message }, status);
}

export function sendOverloadError(context: Context, retryAfterSeconds: number): Response {
  context.header('Retry-After', String(retryAfterSeconds));
  return sendError(context, 503, 'overloaded', `The server is at capacity. Retry after ${retryAfterSeconds} s.`);
}
