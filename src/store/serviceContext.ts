import type {Dispatch} from '@reduxjs/toolkit';
import type {PlatformServices} from '../platform';
import type {AccountManager} from '../services/account/accountManager';
import type {Api} from '../services/api/api';
import type {ServiceContext} from '../services/serviceContext';
import type {SyncClient} from '../services/sync/syncClient';
import {localApi} from './localApi';
import {showNotice} from './notices';
import type {RootState} from './store';

/** The extra argument of every thunk and listener. */
export interface StoreDependencies {
  platform: PlatformServices;
  api: Api;
  accountManager: AccountManager;
  syncClient: SyncClient;
}

/** RTK Query passes `extra` and the state untyped. */
export interface ThunkApi {
  extra: unknown;
  getState(): unknown;
  dispatch: Dispatch;
}

export function getServiceContext({
  extra,
  getState,
  dispatch,
}: ThunkApi): ServiceContext {
  const dependencies = extra as StoreDependencies;
  const {settings, rates} = getState() as RootState;
  return {
    ...dependencies,
    ...dependencies.accountManager.getProfile(),
    settings,
    rateSet: rates.rateSet,
    invalidateQueries: tags => dispatch(localApi.util.invalidateTags(tags)),
    showNotice: message => dispatch(showNotice(message)),
  };
}
