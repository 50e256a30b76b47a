export const ROLES = ['owner', 'editor', 'viewer'] as const;

export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  /** Read, like, comment, delete one's own comment, export. */
  read: ROLES,
  /** Add, edit and delete expenses and attachments. */
  editExpenses: ['owner', 'editor'],
  /** Rename or delete the ledger, invite, change roles, revoke, delete any comment. */
  manageLedger: ['owner'],
  leaveLedger: ['editor', 'viewer'],
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].some(
    permittedRole => permittedRole === role,
  );
}
