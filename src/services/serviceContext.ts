import type {RateSet} from '@tallygoose/core';
import type {PlatformServices} from '../platform';
import type {DataTag} from '../types/dataTags';
import type {Settings} from '../types/settings';
import type {LocalizedMessage} from '../utils/userError';
import type {AccountManager} from './account/accountManager';
import type {Api} from './api/api';
import type {Profile} from './profile';
import type {SyncClient} from './sync/syncClient';

/** The first argument of every use case. The profile, `settings` and `rateSet` are those at the time of the call. */
export interface ServiceContext extends Profile {
  platform: PlatformServices;
  api: Api;
  accountManager: AccountManager;
  syncClient: SyncClient;
  settings: Settings;
  rateSet: RateSet | null;
  /** Refreshes the screens that show this data. A mutation of `localApi` declares its tags instead. */
  invalidateQueries(tags: DataTag[]): void;
  showNotice(message: LocalizedMessage): void;
}
