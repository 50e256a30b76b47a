import {
  exceedsLength,
  hasPermission,
  type Permission,
  sanitizeText,
} from '@tallygoose/core';
import type {Queryable} from '../database/database';
import {participantTable} from '../database/recordTables';
import {UserError} from '../utils/userError';

/** Returns `text` as it is stored, or throws if it has more than `maxLength` characters. */
export function validateText(text: string, maxLength: number): string {
  const sanitizedText = sanitizeText(text);
  if (exceedsLength(sanitizedText, maxLength)) {
    throw new UserError('errors.textTooLong', {limit: maxLength});
  }
  return sanitizedText;
}

/** Screens hide what a role forbids; this covers a role that changes while a form is open. */
export async function assertPermission(
  queryable: Queryable,
  {ledgerId, userId}: {ledgerId: string; userId: string},
  permission: Permission,
): Promise<void> {
  const participant = await participantTable.findRow(queryable, {
    ledgerId,
    id: userId,
  });
  if (!participant?.isActive || !hasPermission(participant.role, permission)) {
    throw new UserError('errors.forbidden');
  }
}

export function assertExists<Value>(
  record: Value | undefined,
): asserts record is Value {
  if (record === undefined) {
    throw new UserError('errors.deleted');
  }
}
