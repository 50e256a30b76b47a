import {parseMessage} from '../services/messages';
import type {DraftItem} from '../types/thread';
import {getServiceContext, type StoreDependencies} from './serviceContext';
import type {AppDispatch, RootState} from './store';
import {toNewDraftItem} from './threadUpdates';

/** Returns a thunk that gives the drafts of `text` without storing them. */
export const parseExample =
  (ledgerId: string, text: string) =>
  (
    dispatch: AppDispatch,
    getState: () => RootState,
    extra: StoreDependencies,
  ): DraftItem[] =>
    parseMessage(getServiceContext({dispatch, getState, extra}), {
      ledgerId,
      text,
    }).drafts.map(toNewDraftItem);
