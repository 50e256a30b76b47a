/** The fake server's data, as plain values that can be copied for a backup. */
import {
  isTombstone,
  type Participant,
  type SyncRecord,
  updateRecord,
} from '@tallygoose/core';
import {
  type Account,
  assertLedgerPermission,
  type Invite,
  type InviteState,
} from '@tallygoose/core/protocol';

interface FakeLedger {
  ownerId: string;
  isDeleted: boolean;
  version: number;
  /** One per commit. */
  nonces: string[];
  /** By `<type>:<id>`. */
  rows: Record<string, {record: SyncRecord; version: number}>;
  /** By attachment id. */
  files: Record<string, number[]>;
}

interface FakeState {
  accounts: Record<string, Account>;
  accountIdsBySessionToken: Record<string, string>;
  nonces: string[];
  ledgers: Record<string, FakeLedger>;
  invites: (Invite & InviteState & {ledgerId: string; token: string})[];
}

/** The first argument of each handler. */
export interface FakeRequest {
  state: FakeState;
  serverTime: number;
  userId: string;
}

export const createFakeState = (): FakeState => ({
  accounts: {},
  accountIdsBySessionToken: {},
  nonces: [],
  ledgers: {},
  invites: [],
});

export const findParticipant = (
  ledger: FakeLedger | undefined,
  userId: string,
) => ledger?.rows[`participant:${userId}`]?.record as Participant | undefined;

export function getLedgerAccess(
  {state, userId}: FakeRequest,
  ledgerId: string,
) {
  const ledger = state.ledgers[ledgerId];
  return (
    ledger && {...ledger, participant: findParticipant(ledger, userId) ?? null}
  );
}

export function authorizeLedger(
  request: FakeRequest,
  ledgerId: string,
  permission,
) {
  assertLedgerPermission(getLedgerAccess(request, ledgerId), permission);
  return request.state.ledgers[ledgerId];
}

export function listLedgerIds({state, userId}: FakeRequest) {
  return Object.entries(state.ledgers)
    .filter(
      ([, ledger]) =>
        !ledger.isDeleted && findParticipant(ledger, userId)?.isActive,
    )
    .map(([ledgerId]) => ledgerId);
}

function eraseChildren(ledger: FakeLedger, expenseId: string) {
  for (const [key, {record}] of Object.entries(ledger.rows)) {
    if ('expenseId' in record && record.expenseId === expenseId) {
      delete ledger.rows[key];
      delete ledger.files[record.id];
    }
  }
}

export function commitRecords(ledger: FakeLedger, records: SyncRecord[]) {
  for (const record of records) {
    ledger.rows[`${record.type}:${record.id}`] = {
      record,
      version: ++ledger.version,
    };
    if (isTombstone(record)) {
      ledger.isDeleted ||= record.type === 'ledger';
      delete ledger.files[record.id];
      eraseChildren(ledger, record.id);
    }
  }
  if (records.length > 0) {
    ledger.nonces.push(crypto.randomUUID());
  }
}

export function updateParticipant(
  ledger: FakeLedger,
  userId: string,
  changes,
  serverTime: number,
) {
  commitRecords(ledger, [
    updateRecord(findParticipant(ledger, userId), changes, serverTime),
  ]);
}
