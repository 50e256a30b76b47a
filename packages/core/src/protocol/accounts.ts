import {z} from 'zod';
import {createTextSchema, uuidSchema} from '../fieldSchemas';
import {LIMITS} from '../limits';

const IDENTITY_PROVIDERS = ['apple', 'google'] as const;

const displayNameSchema = createTextSchema(LIMITS.displayNameLength);

export const accountSchema = z.object({
  /** Derived from the provider's subject, so it is the same after a server backup is restored. */
  id: uuidSchema,
  provider: z.enum(IDENTITY_PROVIDERS),
  /** Empty when the provider gave no name and the user has set none. */
  displayName: displayNameSchema,
});

export const nonceResponseSchema = z.object({nonce: z.string()});

export const sessionRequestSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  /** A JWT whose `nonce` claim came from `POST /auth/nonce`. */
  identityToken: z.string().min(1).max(8192),
  /** Apple gives the name outside the token. It applies only while the account has none. */
  displayName: displayNameSchema.optional(),
  /** Apple's single-use code, with which the server can revoke the app's access when the account is deleted. */
  authorizationCode: z.string().min(1).max(1024).optional(),
  /** Marks the silent re-exchange, which answers `unauthorized` instead of re-creating a deleted account. */
  isRenewal: z.boolean().optional(),
});

export const sessionResponseSchema = z.object({
  sessionToken: z.string(),
  account: accountSchema,
  serverTime: z.int(),
});

export const accountUpdateSchema = z.object({
  displayName: displayNameSchema.trim().min(1),
});

export const accountDeletionSchema = z.object({
  /** The server could not revoke Sign in with Apple, so the user has to remove the app in the Apple Account settings. */
  requiresManualRevocation: z.boolean(),
});

export type IdentityProviderName = (typeof IDENTITY_PROVIDERS)[number];
export type Account = z.infer<typeof accountSchema>;
export type NonceResponse = z.infer<typeof nonceResponseSchema>;
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
