import {isTombstone, LIMITS} from '@tallygoose/core';
import {
  ApiError,
  applyChanges,
  assertAttachmentContent,
  assertProtocolVersion,
  getInitialRecords,
  getSyncAccess,
  isLedgerOutdated,
  MAX_REQUEST_BYTES,
  parseChanges,
  syncRequestSchema,
} from '@tallygoose/core/protocol';
import {
  authorizeLedger,
  commitRecords,
  type FakeRequest,
  getLedgerAccess,
  listLedgerIds,
} from './fakeState';

const getCursorVersion = cursor => Number(cursor?.split('.')[0] ?? 0);

function getAccess(request: FakeRequest, position) {
  const access = getLedgerAccess(request, position.ledgerId);
  const nonce = position.cursor?.split('.')[1];
  return getSyncAccess(
    position,
    access && {...access, isCursorKnown: access.nonces.includes(nonce)},
  );
}

const listUnlistedLedgerIds = (request: FakeRequest, positions) =>
  listLedgerIds(request).filter(
    id => !positions.some(({ledgerId}) => ledgerId === id),
  );

function pullPage(ledger, cursor, maxRecordCount: number) {
  const startVersion = getCursorVersion(cursor);
  const newRows = Object.values(ledger.rows)
    .filter(row => row.version > startVersion)
    .sort((left, right) => left.version - right.version);
  const rows = newRows.slice(0, maxRecordCount);
  const hasMore = rows.length < newRows.length;
  const version = hasMore
    ? (rows.at(-1)?.version ?? startVersion)
    : ledger.version;
  const records = rows.map(row => row.record);
  return {
    records,
    uploadedAttachmentIds: records
      .map(({id}) => id)
      .filter(id => id in ledger.files),
    cursor: `${version}.${ledger.nonces.at(-1)}`,
    hasMore,
    remainingCount: ledger.version - version,
  };
}

function syncLedger(request: FakeRequest, entry, maxRecordCount: number) {
  const {state, userId, serverTime} = request;
  const {ledgerId, cursor, isRestoring} = entry;
  const changes = parseChanges(ledgerId, entry.changes, serverTime);
  const initialRecords = getInitialRecords(state.accounts[userId], changes);
  if (
    !state.ledgers[ledgerId] &&
    cursor === null &&
    initialRecords.length > 0
  ) {
    if (
      !initialRecords.some(isTombstone) &&
      listLedgerIds(request).length >= LIMITS.ledgersPerAccount
    ) {
      return {ledgerId, status: 'ledger_limit'};
    }
    state.ledgers[ledgerId] = {
      ownerId: userId,
      isDeleted: false,
      version: 0,
      nonces: [],
      rows: {},
      files: {},
    };
    commitRecords(state.ledgers[ledgerId], initialRecords);
  }
  const pushAccess = getAccess(request, entry);
  if (pushAccess.status !== 'ok') {
    return {ledgerId, ...pushAccess};
  }
  const ledger = state.ledgers[ledgerId];
  const {changedRecords, rejections} = applyChanges(
    {userId, role: pushAccess.role, isRestoring},
    changes.length > 0 ? Object.values(ledger.rows).map(row => row.record) : [],
    changes,
  );
  commitRecords(ledger, changedRecords);
  const access = getAccess(request, entry);
  return access.status === 'ok'
    ? {
        ledgerId,
        ...access,
        rejections,
        ...pullPage(ledger, cursor, maxRecordCount),
      }
    : {ledgerId, ...access};
}

function validateSyncRequest(body) {
  assertProtocolVersion(body.protocolVersion);
  if (
    new TextEncoder().encode(JSON.stringify(body)).length > MAX_REQUEST_BYTES
  ) {
    throw new ApiError(
      'payload_too_large',
      `body must have at most ${MAX_REQUEST_BYTES} bytes`,
    );
  }
  const {error} = syncRequestSchema.safeParse(body);
  if (error) {
    throw new ApiError('invalid_request', error.message);
  }
}

function getAttachment(ledger, id: string) {
  const record = ledger.rows[`attachment:${id}`]?.record;
  if (!record || isTombstone(record)) {
    throw new ApiError('not_found', 'attachment not found');
  }
  return record;
}

export const syncHandlers = {
  syncLedgers(request: FakeRequest, body) {
    validateSyncRequest(body);
    let maxRecordCount = LIMITS.recordsPerSyncPage;
    const ledgers = body.ledgers.map(entry => {
      const result = syncLedger(request, entry, maxRecordCount);
      maxRecordCount -= result.records?.length ?? 0;
      return result;
    });
    const unlistedLedgerIds = listUnlistedLedgerIds(request, body.ledgers);
    return {serverTime: request.serverTime, ledgers, unlistedLedgerIds};
  },

  /** Returns immediately. `holdLongPoll` calls it again after each other request. */
  waitForChanges(request: FakeRequest, {ledgers: positions}) {
    const isOutdated = position =>
      isLedgerOutdated(
        getAccess(request, position),
        getCursorVersion(position.cursor) ===
          request.state.ledgers[position.ledgerId]?.version,
      );
    const hasChanges =
      positions.some(isOutdated) ||
      listUnlistedLedgerIds(request, positions).length > 0;
    return {serverTime: request.serverTime, hasChanges};
  },

  uploadAttachment(request: FakeRequest, {ledgerId, id}, bytes: Uint8Array) {
    const ledger = authorizeLedger(request, ledgerId, 'editExpenses');
    const attachment = getAttachment(ledger, id);
    assertAttachmentContent(attachment, bytes);
    if (!ledger.files[id]) {
      ledger.files[id] = [...bytes];
      commitRecords(ledger, [attachment]);
    }
  },

  downloadAttachment(request: FakeRequest, {ledgerId, id}) {
    const ledger = authorizeLedger(request, ledgerId, 'read');
    getAttachment(ledger, id);
    if (!ledger.files[id]) {
      throw new ApiError('not_uploaded', 'attachment has not been uploaded');
    }
    return Uint8Array.from(ledger.files[id]);
  },
};
