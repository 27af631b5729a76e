// Refuses an oversize body with 413, without breaking the next request on the same connection.
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { sendError } from './endpoint';

/**
 * Hono's bodyLimit opens the body stream, after which the Node adapter cannot drain it and destroys the socket
 * 500 ms later. So a declared length is checked first, and a chunked body that overflows closes its connection.
 */
export function limitBody(maxBytes: number): MiddlewareHandler {
  const sendTooLarge = (context: Context) =>
    sendError(context, 413, 'bodyTooLarge', `The request body exceeds ${maxBytes} bytes.`);
  const limitStream = bodyLimit({
    maxSize: maxBytes,
    onError(context) {
      context.header('Connection', 'close');
      return sendTooLarge(context);
    },
  });
  return async (context, next) =>
    Number(context.req.header('Content-Length')) > maxBytes ? sendTooLarge(context) : limitStream(context, next);
}
