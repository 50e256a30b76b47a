import {z} from 'zod';
import {instantSchema, uuidSchema} from '../fieldSchemas';
import {ROLES} from '../permissions';

export const INVITE_LIFETIME_DAYS = 7;
export const MAX_PENDING_INVITES_PER_LEDGER = 50;

const INVITE_TOKEN_PATTERN = '[0-9a-f]{32}';
const INVITE_LINK_PATTERN = new RegExp(`/invite/(${INVITE_TOKEN_PATTERN})`);

const memberRoleSchema = z.enum(ROLES).exclude(['owner']);

/** The body that creates an invite or changes a participant's role. */
export const roleRequestSchema = z.object({role: memberRoleSchema});

export const inviteSchema = z.object({
  id: uuidSchema,
  role: memberRoleSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
});

/** The server stores only a hash of the token, so it returns `url` once. */
export const createdInviteSchema = inviteSchema.extend({url: z.string()});

export const inviteListSchema = z.object({invites: z.array(inviteSchema)});

export const inviteTokenRequestSchema = z.object({
  token: z.string().regex(new RegExp(`^${INVITE_TOKEN_PATTERN}$`)),
});

export const invitePreviewSchema = z.object({
  ledgerId: uuidSchema,
  ledgerName: z.string(),
  inviterName: z.string(),
  role: memberRoleSchema,
  expiresAt: instantSchema,
});

export const inviteAcceptanceSchema = z.object({ledgerId: uuidSchema});

export type MemberRole = z.infer<typeof memberRoleSchema>;
export type RoleRequest = z.infer<typeof roleRequestSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type CreatedInvite = z.infer<typeof createdInviteSchema>;
export type InviteList = z.infer<typeof inviteListSchema>;
export type InviteTokenRequest = z.infer<typeof inviteTokenRequestSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;

/** Finds the token of a web or app invite link anywhere in `text`, such as a pasted chat message. */
export function findInviteToken(text: string): string | null {
  return INVITE_LINK_PATTERN.exec(text)?.[1] ?? null;
}
