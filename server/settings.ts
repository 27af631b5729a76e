// The server's settings, read from the environment and validated at start.
import { z } from 'zod';

const originSchema = z
  .string()
  .refine(
    (origin) => URL.canParse(origin) && new URL(origin).origin === origin,
    'Expected an origin without a path, such as https://app.example.com',
  );

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  ALLOWED_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(originSchema))
    .default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(60),
  ASSISTANT_MAX_CONCURRENCY: z.coerce.number().int().min(1).default(128),
  ASSISTANT_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  ASSISTANT_MODEL_NAME: z.string().default('default'),
  // The maximum leaves time for the fallback answer within the app's 30 s timeout.
  ASSISTANT_MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(28_000).default(24_000),
  ASSISTANT_MODEL_MAX_CONCURRENCY: z.coerce.number().int().min(1).default(4),
});

export type Settings = z.infer<typeof environmentSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new Error(`Invalid server settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
