import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {PlatformServices} from '../platform';
import type {Api} from '../services/api/api';
import {createHttpApi} from '../services/api/httpApi';
import {loadPreferences} from '../services/preferences';
import {openProfile} from '../services/profile';
import {localApi} from './localApi';
import {addPreferenceListeners} from './preferenceListeners';
import {ratesSlice} from './ratesSlice';
import type {StoreDependencies} from './serviceContext';
import {settingsSlice} from './settingsSlice';
import {taskApi} from './taskApi';

const rootReducer = combineSlices(localApi, taskApi, ratesSlice, settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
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

/** Loads the device's data and returns the store over it. */
export async function openStore(
  platform: PlatformServices,
  api: Api = createHttpApi(platform),
) {
  const {settings, rateSet} = await loadPreferences(platform.keyValueStorage);
  const profile = await openProfile(platform, settings.storageId);
  const extra: StoreDependencies = {platform, api, profile};

  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({extra});
  addPreferenceListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: {settings, rates: {rateSet, isFetching: false}},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: extra}})
        .prepend(listeners.middleware)
        .concat(localApi.middleware, taskApi.middleware),
  });
}
