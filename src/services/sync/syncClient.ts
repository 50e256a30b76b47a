/** Decides when to sync. One loop pushes, pulls and holds the long poll, so one sync is in flight; a second uploads. */
import {toInstant} from '@tallygoose/core';
import {ApiError} from '@tallygoose/core/protocol';
import {Mutex} from 'async-mutex';
import {findLatestRevision} from '../../database/outboxRepository';
import {saveLastSyncTime} from '../../database/profileRepository';
import {makeUploadsDue} from '../../database/uploadRepository';
import type {SyncProblem, SyncStatus} from '../../types/sync';
import {hasErrorCode, TransportError} from '../api/errors';
import type {ServiceContext} from '../serviceContext';
import {createLongPoll} from './longPoll';
import {
  type LoopSignals,
  type RetryLoop,
  startRetryLoop,
  waitForAbort,
} from './retryLoop';
import {syncRecords} from './syncRecords';
import {uploadNextFile} from './uploads';

function getSyncProblem(error: unknown): SyncProblem {
  if (error instanceof TransportError) {
    return error.reason;
  }
  if (!(error instanceof ApiError)) {
    console.error('Sync failed', error);
    return 'storage_failed';
  }
  if (error.code === 'unauthorized') {
    return 'needs_sign_in';
  }
  return error.code === 'upgrade_required' ? 'needs_update' : 'unreachable';
}

interface SyncHost {
  getContext(): ServiceContext;
  updateStatus(status: Partial<SyncStatus>): void;
}

export class SyncClient {
  private readonly host: SyncHost;
  private readonly pollForChanges = createLongPoll();
  /** A loop that starts while the previous one is still stopping waits for its last sync. */
  private readonly syncMutex = new Mutex();
  private running?: {
    recordLoop: RetryLoop;
    uploadLoop: RetryLoop;
    unsubscribeFromNetwork(): void;
  };
  private isForeground = true;
  /** After a start, an outage or `syncNow`, the first successful sync ends the backoff of all uploads. */
  private shouldRetryUploads = true;
  private latestRevision = 0;
  private waiters: {resolve(): void; reject(error: unknown): void}[] = [];

  constructor(host: SyncHost) {
    this.host = host;
  }

  /** Starts syncing the open profile, if sync is turned on for it. */
  startSync(): void {
    const {accountManager, platform} = this.host.getContext();
    const {isSyncEnabled, hasProfileFailed} = accountManager.getState();
    if (this.running || !isSyncEnabled || hasProfileFailed) {
      return;
    }
    this.host.updateStatus({problem: null});
    this.shouldRetryUploads = true;
    this.latestRevision = 0;
    this.running = {
      recordLoop: startRetryLoop(signals => this.runRecordIteration(signals)),
      uploadLoop: startRetryLoop(async ({stopSignal, wakeSignal}) =>
        waitForAbort(
          wakeSignal,
          await uploadNextFile(this.host.getContext(), stopSignal),
        ),
      ),
      unsubscribeFromNetwork: platform.network.subscribe(() =>
        this.requestSync(),
      ),
    };
  }

  /** Cancels the requests in flight, and resolves when the client no longer uses the profile. */
  async stopSync(): Promise<void> {
    const {running} = this;
    this.running = undefined;
    running?.unsubscribeFromNetwork();
    await Promise.all([
      running?.recordLoop.stopLoop(),
      running?.uploadLoop.stopLoop(),
    ]);
    for (const {reject} of this.waiters.splice(0)) {
      reject(new TransportError('unreachable', 'sync was stopped'));
    }
  }

  requestSync(): void {
    this.running?.recordLoop.wakeLoop();
  }

  /** Settles with a complete sync that starts after this call. */
  syncNow(): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!this.running) {
        throw new ApiError('unauthorized', 'sync is turned off');
      }
      this.waiters.push({resolve, reject});
      this.requestSync();
    });
  }

  /** Syncs if anything was enqueued since the last call. */
  async checkOutbox(): Promise<void> {
    if (!this.running) {
      return;
    }
    const {database, invalidateQueries} = this.host.getContext();
    const revision = await findLatestRevision(database);
    if (revision > this.latestRevision) {
      this.latestRevision = revision;
      invalidateQueries(['outbox']);
      this.requestSync();
    }
  }

  /** The long poll is held only in the foreground. */
  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isForeground) {
      this.isForeground = isForeground;
      this.requestSync();
    }
  }

  private async runRecordIteration({stopSignal, wakeSignal}: LoopSignals) {
    const context = this.host.getContext();
    const waiters = this.waiters.splice(0);
    this.shouldRetryUploads ||= waiters.length > 0;
    const sync = this.syncMutex.runExclusive(() =>
      this.runSync(context, stopSignal),
    );
    waiters.forEach(({resolve, reject}) => sync.then(resolve, reject));
    await sync;
    // A failed long poll is not a problem of the sync. Its backoff turns the loop into periodic syncing.
    while (this.isForeground && !wakeSignal.aborted) {
      if (await this.pollForChanges(context, wakeSignal)) {
        return;
      }
      this.host.updateStatus({
        lastSyncedAt: toInstant(context.platform.clock.getTime()),
      });
    }
    await waitForAbort(wakeSignal);
  }

  private async runSync(context: ServiceContext, signal: AbortSignal) {
    const {accountManager, database, platform} = context;
    const {updateStatus} = this.host;
    const idleStatus = {isSyncing: false, progress: null};
    updateStatus({isSyncing: platform.network.isConnected()});
    try {
      await syncRecords(context, {
        signal,
        reportProgress: progress => updateStatus({progress, problem: null}),
      });
      const lastSyncedAt = toInstant(platform.clock.getTime());
      await database.runTransaction(async transaction => {
        await saveLastSyncTime(transaction, lastSyncedAt);
        if (this.shouldRetryUploads) {
          this.shouldRetryUploads = false;
          await makeUploadsDue(transaction);
        }
      });
      updateStatus({...idleStatus, lastSyncedAt, problem: null});
      this.running?.uploadLoop.wakeLoop();
    } catch (error) {
      this.shouldRetryUploads = true;
      updateStatus({
        ...idleStatus,
        problem: signal.aborted ? null : getSyncProblem(error),
      });
      if (hasErrorCode(error, 'unauthorized')) {
        await accountManager.checkSession();
      }
      throw error;
    }
  }
}
