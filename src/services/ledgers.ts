import {
  createRecord,
  createTombstone,
  getPeriodRange,
  LIMITS,
  type LocalDate,
  toInstant,
  updateRecord,
} from '@tallygoose/core';
import {v4 as createUuid} from 'uuid';
import {
  findLedger,
  listLedgers,
  listLedgerTotals,
} from '../database/ledgerRepository';
import {saveLocalChanges} from '../database/recordRepository';
import type {MonthTotals} from '../types/ledger';
import {sumTotals, sumTotalsByKind} from '../utils/sumTotals';
import {UserError} from '../utils/userError';
import type {Profile} from './profile';
import type {ServiceContext} from './serviceContext';
import {assertExists, assertPermission, validateText} from './validation';

function validateLedgerName(name: string): string {
  const validName = validateText(name, LIMITS.ledgerNameLength);
  if (validName === '') {
    throw new UserError('ledgers.nameMissing');
  }
  return validName;
}

/** Returns the id of the new ledger. */
export function createLedger(
  {database, userId, getTimestamp}: Profile,
  name: string,
): Promise<string> {
  return database.runTransaction(async transaction => {
    const ledgers = await listLedgers(transaction, userId);
    if (ledgers.length >= LIMITS.ledgersPerAccount) {
      throw new UserError('ledgers.tooMany', {limit: LIMITS.ledgersPerAccount});
    }
    const ledgerId = createUuid();
    const timestamp = getTimestamp();
    const createdAt = toInstant(timestamp);
    await saveLocalChanges(transaction, [
      createRecord(
        'ledger',
        {
          ledgerId,
          id: ledgerId,
          name: validateLedgerName(name),
          ownerId: userId,
          createdAt,
        },
        timestamp,
      ),
      createRecord(
        'participant',
        {
          ledgerId,
          id: userId,
          displayName: '',
          role: 'owner',
          isActive: true,
          joinedAt: createdAt,
        },
        // Timestamp 0 yields to the server's version, which has the account's name.
        0,
      ),
    ]);
    return ledgerId;
  });
}

export function renameLedger(
  {database, userId, getTimestamp}: ServiceContext,
  {ledgerId, name}: {ledgerId: string; name: string},
): Promise<void> {
  return database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'manageLedger');
    const ledger = await findLedger(transaction, ledgerId);
    assertExists(ledger);
    await saveLocalChanges(transaction, [
      updateRecord(ledger, {name: validateLedgerName(name)}, getTimestamp()),
    ]);
  });
}

export function deleteLedger(
  {database, userId}: ServiceContext,
  ledgerId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'manageLedger');
    await saveLocalChanges(transaction, [
      createTombstone('ledger', {ledgerId, id: ledgerId}),
    ]);
  });
}

export async function getMonthTotals(
  {database, userId}: ServiceContext,
  today: LocalDate,
): Promise<MonthTotals> {
  const rows = await listLedgerTotals(database, getPeriodRange(today, 'month'));
  return {
    byLedgerId: Object.fromEntries(
      rows.map(({ledgerId}) => [
        ledgerId,
        sumTotals(rows.filter(row => row.ledgerId === ledgerId)),
      ]),
    ),
    owned: sumTotalsByKind(rows.filter(row => row.ownerId === userId)),
  };
}
