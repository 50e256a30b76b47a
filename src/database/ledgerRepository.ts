import {
  type Amount,
  type DateRange,
  type ExpenseKind,
  fromMinorUnits,
  type Ledger,
} from '@tallygoose/core';
import sql from 'sql-template-tag';
import type {LedgerSummary} from '../types/ledger';
import type {Queryable} from './database';
import {ledgerTable, participantTable} from './recordTables';

interface LedgerTotal {
  ledgerId: string;
  ownerId: string;
  kind: ExpenseKind;
  total: Amount;
}

export function findLedger(
  queryable: Queryable,
  ledgerId: string,
): Promise<Ledger | undefined> {
  return ledgerTable.findRow(queryable, {ledgerId, id: ledgerId});
}

/** Returns the ledgers in which `userId` is an active participant, oldest first. */
export async function listLedgers(
  queryable: Queryable,
  userId: string,
): Promise<LedgerSummary[]> {
  const ledgers = await ledgerTable.selectRows(
    queryable,
    sql`ORDER BY created_at, id`,
  );
  const allParticipants = await participantTable.selectRows(
    queryable,
    sql`ORDER BY joined_at, id`,
  );
  return ledgers.flatMap(({id, name}) => {
    const participants = allParticipants.filter(
      ({ledgerId}) => ledgerId === id,
    );
    const members = participants.filter(({isActive}) => isActive);
    const role = members.find(member => member.id === userId)?.role;
    const memberCount = members.length;
    return role
      ? {
          id,
          name,
          userId,
          role,
          participants,
          memberCount,
          isShared: memberCount > 1,
        }
      : [];
  });
}

export async function listLedgerTotals(
  queryable: Queryable,
  {startDate, endDate}: DateRange,
): Promise<LedgerTotal[]> {
  // CROSS JOIN fixes the join order, so each ledger reads one range of expenses_by_date.
  const rows = await queryable.queryRows<LedgerTotal>(sql`
    SELECT ledgers.id AS ledgerId, owner_id AS ownerId, kind, CAST(SUM(cny_amount) AS TEXT) AS total
    FROM ledgers CROSS JOIN expenses USING (ledger_id)
    WHERE local_date BETWEEN ${startDate} AND ${endDate}
    GROUP BY ledgers.id, kind`);
  return rows.map(row => ({...row, total: fromMinorUnits(row.total)}));
}
