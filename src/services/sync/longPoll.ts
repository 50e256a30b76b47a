import {PROTOCOL_VERSION} from '@tallygoose/core/protocol';
import {listLedgerCursors} from '../../database/cursorRepository';
import type {ServiceContext} from '../serviceContext';
import {waitForAbort} from './retryLoop';

/** Limits the request rate when polls return at once and nothing changes, as they do while a server shuts down. */
const MIN_POLL_INTERVAL_MS = 1_000;

/** Returns a function that holds one long poll, and returns whether a sync would bring something new. */
export function createLongPoll() {
  let lastImmediateRequest: string | undefined;
  return async (
    {api, database, calibrateClock}: ServiceContext,
    signal: AbortSignal,
  ): Promise<boolean> => {
    const cursors = await listLedgerCursors(database);
    const ledgers = cursors.map(({isRestoring, ...position}) => position);
    const serializedRequest = JSON.stringify(ledgers);
    if (serializedRequest === lastImmediateRequest) {
      await waitForAbort(signal, MIN_POLL_INTERVAL_MS);
    }
    const startTime = Date.now();
    const {hasChanges} = await calibrateClock(() =>
      api.waitForChanges({protocolVersion: PROTOCOL_VERSION, ledgers}, signal),
    );
    lastImmediateRequest =
      Date.now() - startTime < MIN_POLL_INTERVAL_MS
        ? serializedRequest
        : undefined;
    return hasChanges;
  };
}
