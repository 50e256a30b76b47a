/** The environment variables. docs/server.md describes each. */
import {createPrivateKey, createPublicKey} from 'node:crypto';
import {LIMITS} from '@tallygoose/core';
import {fastify} from 'fastify';
import {z} from 'zod';

/** A string that `parse` accepts. The error message omits the value, which can be a secret. */
function createParsedSchema<Output>(
  parse: (text: string) => Output,
  message: string,
) {
  return z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

const optionalTextSchema = z.string().optional();
const httpUrlSchema = z.url({protocol: /^https?$/});
const countSchema = z.coerce.number().int().positive();
const privateKeySchema = createParsedSchema(
  pem => createPrivateKey(pem.replaceAll('\\n', '\n')),
  'must be a private key in PEM format',
);
const proxyListSchema = createParsedSchema(trustProxy => {
  // Fastify defines the syntax, and throws on an invalid entry.
  fastify({trustProxy});
  return trustProxy;
}, 'must be comma-separated IP addresses or CIDR ranges');

const variablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: countSchema.default(10),
  PUBLIC_URL: httpUrlSchema.transform(url => url.replace(/\/+$/, '')),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: proxyListSchema.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  REQUESTS_PER_MINUTE: countSchema.default(1200),
  ATTACHMENT_BYTES_PER_ACCOUNT: countSchema.default(
    LIMITS.defaultAttachmentBytesPerAccount,
  ),
  RATE_FEED_URL: httpUrlSchema.default(
    'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml',
  ),

  APP_LINK_PREFIX: z.string().endsWith('/').default('tallygoose://'),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  SUPPORT_EMAIL: z.email().optional(),

  APPLE_BUNDLE_ID: optionalTextSchema,
  APPLE_TEAM_ID: optionalTextSchema,
  APPLE_KEY_ID: optionalTextSchema,
  APPLE_PRIVATE_KEY: privateKeySchema.optional(),
  APPLE_JWKS_URL: httpUrlSchema.default('https://appleid.apple.com/auth/keys'),

  GOOGLE_WEB_CLIENT_ID: optionalTextSchema,
  GOOGLE_JWKS_URL: httpUrlSchema.default(
    'https://www.googleapis.com/oauth2/v3/certs',
  ),
  ANDROID_PACKAGE_NAME: optionalTextSchema,
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform(list => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/)))
    .optional(),

  PRO_PRODUCT_ID: z.string().default('pro'),
  APP_STORE_ISSUER_ID: optionalTextSchema,
  APP_STORE_KEY_ID: optionalTextSchema,
  APP_STORE_PRIVATE_KEY: privateKeySchema.optional(),
  PLAY_LICENSE_KEY: createParsedSchema(
    key =>
      createPublicKey({
        key: Buffer.from(key, 'base64'),
        format: 'der',
        type: 'spki',
      }),
    'must be a Base64-encoded RSA public key',
  ).optional(),
  PLAY_SERVICE_ACCOUNT_EMAIL: z.email().optional(),
  PLAY_SERVICE_ACCOUNT_KEY: privateKeySchema.optional(),

  AI_COMPLETIONS_URL: httpUrlSchema.optional(),
  AI_MODEL: optionalTextSchema,
  AI_API_KEY: optionalTextSchema,
  AI_REQUESTS_PER_DAY: countSchema.default(50),
});

export type Config = z.infer<typeof variablesSchema>;

/** The variables that each one requires. A partly configured integration fails the startup instead of being silently disabled. */
const PREREQUISITES: [keyof Config, (keyof Config)[]][] = [
  ['APPLE_TEAM_ID', ['APPLE_BUNDLE_ID']],
  ['APPLE_KEY_ID', ['APPLE_PRIVATE_KEY']],
  ['APPLE_PRIVATE_KEY', ['APPLE_TEAM_ID', 'APPLE_KEY_ID']],
  ['APP_STORE_ISSUER_ID', ['APP_STORE_PRIVATE_KEY']],
  ['APP_STORE_KEY_ID', ['APP_STORE_PRIVATE_KEY']],
  [
    'APP_STORE_PRIVATE_KEY',
    ['APPLE_BUNDLE_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID'],
  ],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', ['ANDROID_PACKAGE_NAME']],
  [
    'PLAY_LICENSE_KEY',
    [
      'ANDROID_PACKAGE_NAME',
      'PLAY_SERVICE_ACCOUNT_EMAIL',
      'PLAY_SERVICE_ACCOUNT_KEY',
    ],
  ],
  ['PLAY_SERVICE_ACCOUNT_EMAIL', ['PLAY_LICENSE_KEY']],
  ['PLAY_SERVICE_ACCOUNT_KEY', ['PLAY_LICENSE_KEY']],
  ['AI_COMPLETIONS_URL', ['AI_MODEL']],
  ['AI_MODEL', ['AI_COMPLETIONS_URL']],
  ['AI_API_KEY', ['AI_COMPLETIONS_URL']],
];

const configSchema = variablesSchema.superRefine((config, context) => {
  for (const [name, prerequisites] of PREREQUISITES) {
    const missingNames = prerequisites.filter(
      prerequisite => !config[prerequisite],
    );
    if (config[name] && missingNames.length > 0) {
      context.addIssue(`${name} requires ${missingNames.join(', ')}`);
    }
  }
});

/** The injection token of `Config`. */
export const CONFIG = Symbol('CONFIG');

/** Treats an empty variable as unset. Throws an error that names every invalid variable. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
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
