import {PROTOCOL_VERSION} from '@tallygoose/core/protocol';
import {listLedgerCursors} from '../../database/cursorRepository';
import type {ServiceContext} from '../serviceContext';

/** Holds one long poll, and tells whether a sync would bring something new. */
export async function pollForChanges(
  {api, database, calibrateClock}: ServiceContext,
  signal?: AbortSignal,
): Promise<boolean> {
  const cursors = await listLedgerCursors(database);
  const ledgers = cursors.map(({isRestoring, ...position}) => position);
  const {hasChanges} = await calibrateClock(() =>
    api.waitForChanges({protocolVersion: PROTOCOL_VERSION, ledgers}, signal),
  );
  return hasChanges;
}
