import {i18n} from '../i18n';
import {extractMessageDrafts} from '../services/messages';
import {getServiceContext, type StoreDependencies} from './serviceContext';
import type {AppDispatch, RootState} from './store';

/** A thunk that parses an example, so that the parser builds its tables before the first Send needs them. */
export function warmUpParser(
  dispatch: AppDispatch,
  getState: () => RootState,
  extra: StoreDependencies,
): void {
  extractMessageDrafts(
    getServiceContext({dispatch, getState, extra}),
    i18n.t('chat.examples.taxi'),
  );
}
