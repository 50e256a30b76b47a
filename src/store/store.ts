import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {QueryStatus} from '@reduxjs/toolkit/query';
import {findProfile} from '../database/profileRepository';
import {i18n} from '../i18n';
import {resolveLocale} from '../i18n/resolveLocale';
import type {PlatformServices} from '../platform';
import {openAccountManager} from '../services/account/accountManager';
import type {Api} from '../services/api/api';
import {createHttpApi} from '../services/api/httpApi';
import {loadPreferences} from '../services/preferences';
import {SyncClient} from '../services/sync/syncClient';
import {postponeBackgroundTasks} from '../utils/backgroundTasks';
import {accountSlice, setAccountState} from './accountSlice';
import {prefetchChat} from './chatEndpoints';
import {localApi} from './localApi';
import {addPreferenceListeners} from './preferenceListeners';
import {ratesSlice} from './ratesSlice';
import {getServiceContext, type StoreDependencies} from './serviceContext';
import {settingsSlice} from './settingsSlice';
import {addSyncListeners} from './syncListeners';
import {syncSlice, updateSyncStatus} from './syncSlice';
import {taskApi} from './taskApi';

const combinedReducer = combineSlices(
  localApi,
  taskApi,
  accountSlice,
  ratesSlice,
  settingsSlice,
  syncSlice,
);

/** When a profile leaves with its account, only the device's own state stays. */
function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
) {
  const isProfileReplaced =
    setAccountState.match(action) &&
    action.payload.profileGeneration !== state?.account?.profileGeneration;
  return combinedReducer(
    isProfileReplaced
      ? {rates: state?.rates, settings: state?.settings}
      : state,
    action,
  );
}

export type RootState = ReturnType<typeof combinedReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;
export type AppStore = Awaited<ReturnType<typeof openStore>>;

/** An endpoint can wait long for the database, for example behind a page of a sync. */
const hasPendingEndpoint = ({localApi: {queries, mutations}}: RootState) =>
  [...Object.values(queries), ...Object.values(mutations)].some(
    request => request?.status === QueryStatus.pending,
  );

/** Loads the device's data and returns the store over it. */
export async function openStore(
  platform: PlatformServices,
  api: Api = createHttpApi(platform),
) {
  const {settings, rateSet} = await loadPreferences(platform.keyValueStorage);
  // A failure of the next steps is reported in the language of Settings.
  i18n.changeLanguage(resolveLocale(settings.locale, platform.languageTag));
  const accountManager = await openAccountManager(platform);
  const profileRow = await findProfile(accountManager.getProfile().database);
  const syncClient: SyncClient = new SyncClient({
    getContext: () => getServiceContext({...store, extra}),
    updateStatus: status => store.dispatch(updateSyncStatus(status)),
  });
  const extra: StoreDependencies = {platform, api, accountManager, syncClient};

  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({extra});
  addPreferenceListeners(listeners.startListening);
  addSyncListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      account: accountManager.getState(),
      rates: {rateSet, isFetching: false},
      settings,
      sync: {
        ...syncSlice.getInitialState(),
        lastSyncedAt: profileRow?.lastSyncedAt ?? null,
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: extra}})
        .prepend(listeners.middleware)
        .concat(localApi.middleware, taskApi.middleware),
  });
  accountManager.setStateListener(state =>
    store.dispatch(setAccountState(state)),
  );
  store.subscribe(() =>
    postponeBackgroundTasks({isBusy: hasPendingEndpoint(store.getState())}),
  );
  if (settings.lastLedgerId) {
    prefetchChat(store.dispatch, settings.lastLedgerId);
  }
  return store;
}
