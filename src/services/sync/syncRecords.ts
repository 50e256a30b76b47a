import {LIMITS} from '@tallygoose/core';
import type {DataTag} from '../../types/dataTags';
import type {SyncProgress} from '../../types/sync';
import type {ServiceContext} from '../serviceContext';
import {runSyncRound} from './syncRound';

/** During a long sync, screens refresh at an interval that doubles, instead of after every page. */
const FIRST_INVALIDATION_INTERVAL_MS = 2_000;
const MAX_INVALIDATION_INTERVAL_MS = 16_000;

interface SyncOptions {
  signal?: AbortSignal;
  reportProgress?(progress: SyncProgress): void;
}

/** Runs rounds until nothing is left to push or pull. */
export async function syncRecords(
  context: ServiceContext,
  {signal, reportProgress}: SyncOptions = {},
): Promise<void> {
  const {clock} = context.platform;
  const staleTags = new Set<DataTag>();
  let invalidationTime = clock.getTime();
  let intervalMs = FIRST_INVALIDATION_INTERVAL_MS;
  let completedCount = 0;

  function flushInvalidations() {
    invalidationTime = clock.getTime();
    if (staleTags.size > 0) {
      context.invalidateQueries([...staleTags]);
      staleTags.clear();
    }
  }

  try {
    while (true) {
      const {hasMore, transferredCount, remainingCount} = await runSyncRound(
        context,
        tags => tags.forEach(tag => staleTags.add(tag)),
        signal,
      );
      completedCount += transferredCount;
      if (!hasMore) {
        return;
      }
      const totalCount = completedCount + remainingCount;
      if (totalCount > LIMITS.changesPerSyncRequest) {
        reportProgress?.({completedCount, totalCount});
      }
      if (clock.getTime() - invalidationTime >= intervalMs) {
        intervalMs = Math.min(2 * intervalMs, MAX_INVALIDATION_INTERVAL_MS);
        flushInvalidations();
      }
    }
  } finally {
    flushInvalidations();
  }
}
