/** The environment variables. docs/server.md describes each. */
import {z} from 'zod';

const httpUrlSchema = z.url({protocol: /^https?$/});
const countSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: countSchema.default(10),
  PUBLIC_URL: httpUrlSchema,
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  REQUESTS_PER_MINUTE: countSchema.default(1200),
  RATE_FEED_URL: httpUrlSchema.default(
    'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml',
  ),
});

export type Config = z.infer<typeof configSchema>;

/** The injection token of `Config`. */
export const CONFIG = Symbol('CONFIG');

/** Treats an empty variable as unset. Throws an error that names every invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const {data: config, error} = configSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (error) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  }
  return config;
}
