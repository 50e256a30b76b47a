import {Injectable} from '@nestjs/common';
import {LIMITS} from '@tallygoose/core';
import {
  getSyncAccess,
  type LedgerPage,
  type LedgerPosition,
  type LedgerSyncRequest,
  type LedgerSyncResult,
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
  type PageQuery,
  type PageRow,
  RecordsRepository,
} from '../ledgers/records.repository';
import {type PushResult, PushService} from './push.service';

/** Bounds a page of attachments, whose recognized text can reach 80 kB each. */
const MAX_PAGE_BYTES = 2 * 1024 * 1024;

/** What is left of a response's capacity, which its ledgers share. */
type PageBudget = Pick<PageQuery, 'maxRecordCount' | 'maxByteCount'>;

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

  /** Pushes first, so that each returned cursor covers the changes that the response acknowledges. */
  async syncLedgers(
    userId: string,
    requests: readonly LedgerSyncRequest[],
  ): Promise<SyncResponse> {
    const pushResults = new Map<string, PushResult>();
    for (const request of requests.filter(({changes}) => changes.length > 0)) {
      pushResults.set(
        request.ledgerId,
        await this.push.pushChanges(userId, request),
      );
    }

    const states = await this.ledgers.findStates(
      this.database,
      userId,
      requests,
    );
    const budget = {
      maxRecordCount: LIMITS.recordsPerSyncPage,
      maxByteCount: MAX_PAGE_BYTES,
    };
    const results: LedgerSyncResult[] = [];
    for (const request of requests) {
      const {ledgerId, cursor} = request;
      const state = states.get(ledgerId);
      const pushResult = pushResults.get(ledgerId) ?? {
        status: 'ok',
        rejections: [],
      };
      const access = getSyncAccess(request, state);
      if (pushResult.status !== 'ok') {
        results.push({ledgerId, ...pushResult});
      } else if (access.status !== 'ok') {
        results.push({ledgerId, ...access});
      } else if (state) {
        if (!state.participant?.isConfirmed) {
          await this.memberships.confirmMembership(
            this.database,
            ledgerId,
            userId,
          );
        }
        const page = await this.pullPage(state, cursor, budget);
        results.push({ledgerId, ...access, ...pushResult, ...page});
      }
    }
    return {
      ledgers: results,
      unlistedLedgerIds: await this.listUnlistedLedgerIds(userId, requests),
      serverTime: this.clock.getTime(),
    };
  }

  /** Tells whether a sync from `positions` would bring anything new. */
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
      const {status} = getSyncAccess(position, state);
      return status === 'ok'
        ? parseCursor(position.cursor).version !== state?.head.version
        : status !== 'unavailable';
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
  ): Promise<Omit<LedgerPage, 'ledgerId' | 'status' | 'role' | 'rejections'>> {
    let {version} = parseCursor(cursor);
    let rows: PageRow[] = [];
    if (
      version < head.version &&
      budget.maxRecordCount > 0 &&
      budget.maxByteCount > 0
    ) {
      rows = await this.records.readPage(this.database, {
        ledgerId,
        startVersion: version,
        endVersion: head.version,
        ...budget,
      });
      version = rows.at(-1)?.version ?? head.version;
      budget.maxRecordCount -= rows.length;
      budget.maxByteCount -= rows.at(-1)?.byteCount ?? 0;
    }
    return {
      records: rows.map(({body}) => body),
      uploadedAttachmentIds: rows
        .filter(({isUploaded}) => isUploaded)
        .map(({body}) => body.id),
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
