import type {Readable} from 'node:stream';
import {uuidSchema} from '@tallygoose/core';
import {z} from 'zod';
import {readLoggedDeletions} from '../accounts/deletionLog';
import type {AdminService} from './admin.service';

type Command = (admin: AdminService) => Promise<void>;

const accountIdsSchema = z.array(uuidSchema).min(1);
const backupTimeSchema = z.tuple([z.iso.datetime({offset: true})]);

/** `logInput` is the server's log, which only `complete-restore` reads. */
export function parseCommand(
  [name, ...operands]: string[],
  logInput: Readable,
): Command {
  if (
    name === 'delete-accounts' &&
    accountIdsSchema.safeParse(operands).success
  ) {
    return admin => admin.deleteAccounts(new Set(operands));
  }
  const [backupTime] = backupTimeSchema.safeParse(operands).data ?? [];
  if (name === 'complete-restore' && backupTime) {
    return async admin =>
      admin.completeRestore(
        await readLoggedDeletions(logInput, Date.parse(backupTime)),
      );
  }
  throw new Error(
    'arguments must be delete-accounts <lowercase UUID>... or complete-restore <ISO 8601 time with offset>',
  );
}
