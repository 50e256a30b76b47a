import {Injectable} from '@nestjs/common';
import {LIMITS} from '@tallygoose/core';
import {
  getSyncAccess,
  isLedgerOutdated,
  type LedgerPage,
  type LedgerPosition,
  type LedgerSyncRequest,
  type SyncResponse,
} from '@tallygoose/core/protocol';
import {Clock} from '../clock';
import {Database} from '../database/database';
import {formatCursor, parseCursor} from '../ledgers/cursor';
import {
  LedgersRepository,
  type LedgerState,
} from '../ledgers/ledgers.repository';
import {MembershipsRepository} from '../ledgers/memberships.repository';
import {
  EMPTY_PAGE,
  type PageQuery,
  RecordsRepository,
} from '../ledgers/records.repository';
import {type PushResult, PushService} from './push.service';
import {serializeWithRawField} from './serializeWithRawField';

/** A response's remaining capacity, which its ledgers share. */
type PageBudget = Pick<PageQuery, 'maxRecordCount' | 'maxByteCount'>;

/** Bounds a page of attachments, whose recognized text can reach 80 kB each. */
const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

const EMPTY_PUSH_RESULT: PushResult = {status: 'ok', rejections: []};

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly push: PushService,
    private readonly ledgers: LedgersRepository,
    private readonly memberships: MembershipsRepository,
    private readonly records: RecordsRepository,
    private readonly clock: Clock,
  ) {}

  /** Returns a serialized `SyncResponse`. Pushing comes first, so that each cursor covers the acknowledged changes. */
  async syncLedgers(
    userId: string,
    requests: readonly LedgerSyncRequest[],
  ): Promise<string> {
    const pushResults = new Map<string, PushResult>();
    for (const request of requests.filter(({changes}) => changes.length > 0)) {
      const result = await this.push.pushChanges(userId, request);
      pushResults.set(request.ledgerId, result);
    }

    const states = await this.ledgers.findStates(
      this.database,
      userId,
      requests,
    );
    const budget: PageBudget = {
      maxRecordCount: LIMITS.recordsPerSyncPage,
      maxByteCount: MAX_RESPONSE_BYTES,
    };
    const results: string[] = [];
    for (const request of requests) {
      const {ledgerId} = request;
      const state = states.get(ledgerId);
      const pushResult = pushResults.get(ledgerId) ?? EMPTY_PUSH_RESULT;
      const outcome =
        pushResult.status === 'ok'
          ? {...pushResult, ...getSyncAccess(request, state)}
          : pushResult;
      if (outcome.status !== 'ok' || !state) {
        results.push(JSON.stringify({ledgerId, status: outcome.status}));
        continue;
      }
      if (!state.participant?.isConfirmed) {
        await this.memberships.confirmMembership(
          this.database,
          ledgerId,
          userId,
        );
      }
      const {recordsJson, ...page} = await this.pullPage(
        state,
        request.cursor,
        budget,
      );
      results.push(
        serializeWithRawField<LedgerPage, 'records'>(
          {ledgerId, ...outcome, ...page},
          'records',
          recordsJson,
        ),
      );
    }

    const unlistedLedgerIds = await this.listUnlistedLedgerIds(
      userId,
      requests,
    );
    return serializeWithRawField<SyncResponse, 'ledgers'>(
      {unlistedLedgerIds, serverTime: this.clock.getTime()},
      'ledgers',
      `[${results.join()}]`,
    );
  }

  /** Returns whether a sync from `positions` would return a record, a new status or an unlisted ledger. */
  async hasChanges(
    userId: string,
    positions: readonly LedgerPosition[],
  ): Promise<boolean> {
    const states = await this.ledgers.findStates(
      this.database,
      userId,
      positions,
    );
    const isOutdated = (position: LedgerPosition) => {
      const state = states.get(position.ledgerId);
      return isLedgerOutdated(
        getSyncAccess(position, state),
        parseCursor(position.cursor).version === state?.head.version,
      );
    };
    return (
      positions.some(isOutdated) ||
      (await this.listUnlistedLedgerIds(userId, positions)).length > 0
    );
  }

  /** Deducts the page from `budget`. */
  private async pullPage(
    {ledgerId, head}: LedgerState,
    cursor: string | null,
    budget: PageBudget,
  ) {
    let {version} = parseCursor(cursor);
    let page = EMPTY_PAGE;
    const hasBudget = budget.maxRecordCount > 0 && budget.maxByteCount > 0;
    if (version < head.version && hasBudget) {
      page = await this.records.readPage(this.database, {
        ledgerId,
        startVersion: version,
        endVersion: head.version,
        ...budget,
      });
      version = page.lastVersion ?? head.version;
      budget.maxRecordCount -= page.recordCount;
      budget.maxByteCount -= page.byteCount;
    }
    return {
      recordsJson: page.recordsJson,
      uploadedAttachmentIds: page.uploadedAttachmentIds,
      cursor: formatCursor({version, nonce: head.nonce}),
      hasMore: version < head.version,
      remainingCount: head.version - version,
    };
  }

  private async listUnlistedLedgerIds(
    userId: string,
    positions: readonly LedgerPosition[],
  ): Promise<string[]> {
    const listedIds = new Set(positions.map(({ledgerId}) => ledgerId));
    const ledgerIds = await this.memberships.listLedgerIds(
      this.database,
      userId,
    );
    return ledgerIds.filter(ledgerId => !listedIds.has(ledgerId));
  }
}
