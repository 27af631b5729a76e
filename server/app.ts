// The HTTP app: allowed origins, the rate limit, the health check and one route for each feature.
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { RemoteFeature } from '../Services/RemoteAI';
import { sendError, type Endpoint } from './endpoint';
import { createRateLimiter } from './rateLimit';
import type { Settings } from './settings';

export type Endpoints = Partial<Record<RemoteFeature, Endpoint>>;

export function createApp(settings: Settings, endpoints: Endpoints): Hono {
  const app = new Hono();
  const limitRate = createRateLimiter(settings);
  const features: string[] = [];

  app.use(
    cors({
      origin: settings.ALLOWED_ORIGINS,
      allowMethods: ['GET', 'POST'],
      allowHeaders: ['Content-Type'],
      exposeHeaders: ['Retry-After'],
      maxAge: 600,
    }),
  );
  app.use(async (context, next) => {
    context.header('Cache-Control', 'no-store');
    await next();
  });

  for (const [feature, endpoint] of Object.entries(endpoints)) {
    const path = `/${feature}`;
    app.use(path, limitRate);
    app.route(path, endpoint.route);
    app.all(path, (context) => {
      context.header('Allow', 'POST');
      return sendError(context, 405, 'methodNotAllowed', `${path} accepts only POST.`);
    });
    if (endpoint.isAvailable) features.push(feature);
  }
  app.get('/health', (context) => context.json({ status: 'ok', features }));

  app.notFound((context) => sendError(context, 404, 'notFound', 'No such endpoint.'));
  // Replaces Hono's default handler, which logs the error. An error message can contain request data.
  app.onError((_error, context) => sendError(context, 500, 'internalError', 'The request could not be processed.'));
  return app;
}
