import {savePreference} from '../services/preferences';
import {showNotice} from './notices';
import type {RootState, StartListening} from './store';

const PREFERENCE_SELECTORS = [
  ['settings', (state: RootState) => state.settings],
  ['rateSet', (state: RootState) => state.rates.rateSet],
] as const;

/** Writes Settings and the RateSet to storage whenever they change. */
export function addPreferenceListeners(startListening: StartListening): void {
  for (const [key, selectValue] of PREFERENCE_SELECTORS) {
    startListening({
      predicate: (_action, state, previousState) =>
        selectValue(state) !== selectValue(previousState),
      effect: (_action, {extra, getState, dispatch}) =>
        savePreference(
          extra.platform.keyValueStorage,
          key,
          selectValue(getState()),
        ).catch(() => {
          dispatch(showNotice({key: 'errors.saveFailed'}));
        }),
    });
  }
}
