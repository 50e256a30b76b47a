import type {ServiceContext} from '../serviceContext';
import type {Api} from './api';
import {hasErrorCode, type MessagesByCode, toUserError} from './errors';

/** Runs requests that the user waits for, and rejects with a `UserError`. `messages` replace the default ones. */
export async function callApi<Result>(
  {api, accountManager, syncClient}: ServiceContext,
  sendRequest: (api: Api) => Promise<Result>,
  messages?: MessagesByCode,
): Promise<Result> {
  try {
    return await sendRequest(api);
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) {
      await accountManager.checkSession();
    }
    // The device's view of the ledger is out of date. Only a sync changes it.
    if (hasErrorCode(error, 'forbidden', 'revoked', 'deleted')) {
      syncClient.requestSync();
    }
    throw toUserError(error, messages);
  }
}
