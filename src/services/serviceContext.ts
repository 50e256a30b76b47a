import type {RateSet} from '@tallygoose/core';
import type {PlatformServices} from '../platform';
import type {DataTag} from '../types/dataTags';
import type {Settings} from '../types/settings';
import type {Api} from './api/api';
import type {Profile} from './profile';

/** The first argument of every use case. `settings` and `rateSet` are the values at the time of the call. */
export interface ServiceContext extends Profile {
  platform: PlatformServices;
  api: Api;
  settings: Settings;
  rateSet: RateSet | null;
  /** Refreshes the screens that show this data. A mutation of `localApi` declares its tags instead. */
  invalidateQueries(tags: DataTag[]): void;
}
