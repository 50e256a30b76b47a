import {extractDrafts} from '@tallygoose/core/extraction';
import {i18n} from '../i18n';
import {getMessageContext} from '../services/messages';
import {getServiceContext, type StoreDependencies} from './serviceContext';
import type {AppDispatch, RootState} from './store';

/** A thunk that parses an example, so that the parser builds its tables before the first Send needs them. */
export function warmUpParser(
  dispatch: AppDispatch,
  getState: () => RootState,
  extra: StoreDependencies,
): void {
  extractDrafts({
    ...getMessageContext(getServiceContext({dispatch, getState, extra})),
    source: 'message',
    text: i18n.t('chat.examples.taxi'),
  });
}
