import type {PlatformServices} from '../platform';
import type {Api} from '../services/api/api';
import type {Profile} from '../services/profile';
import type {ServiceContext} from '../services/serviceContext';
import type {RootState} from './store';

/** The extra argument of every thunk and listener. */
export interface StoreDependencies {
  platform: PlatformServices;
  api: Api;
  profile: Profile;
}

/** RTK Query passes these untyped. */
export interface ThunkApi {
  extra: unknown;
  getState(): unknown;
}

export function getServiceContext({extra, getState}: ThunkApi): ServiceContext {
  const {platform, api, profile} = extra as StoreDependencies;
  const {settings, rates} = getState() as RootState;
  return {...profile, platform, api, settings, rateSet: rates.rateSet};
}
