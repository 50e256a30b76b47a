import {savePreferences} from '../services/preferences';
import {showNotice} from './notices';
import type {StartListening} from './store';

/** Writes Settings and the RateSet to storage whenever either changes. */
export function addPreferenceListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, {settings, rates}, previousState) =>
      settings !== previousState.settings ||
      rates.rateSet !== previousState.rates.rateSet,
    async effect(_action, {extra, getState, dispatch}) {
      const {settings, rates} = getState();
      await savePreferences(extra.platform.keyValueStorage, {
        settings,
        rateSet: rates.rateSet,
      }).catch(() => dispatch(showNotice({key: 'errors.saveFailed'})));
    },
  });
}
