import type {Dispatch} from '@reduxjs/toolkit';
import type {PlatformServices} from '../platform';
import type {Api} from '../services/api/api';
import type {Profile} from '../services/profile';
import type {ServiceContext} from '../services/serviceContext';
import {localApi} from './localApi';
import type {RootState} from './store';

/** The extra argument of every thunk and listener. */
export interface StoreDependencies {
  platform: PlatformServices;
  api: Api;
  profile: Profile;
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
  const {platform, api, profile} = extra as StoreDependencies;
  const {settings, rates} = getState() as RootState;
  return {
    ...profile,
    platform,
    api,
    settings,
    rateSet: rates.rateSet,
    invalidateQueries: tags => dispatch(localApi.util.invalidateTags(tags)),
  };
}
