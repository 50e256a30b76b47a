import {configureStore} from '@reduxjs/toolkit';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {runWithTimers} from '../../test/support/runWithTimers';
import '../i18n';
import {runAiBoost} from '../services/aiBoost/runAiBoost';
import {taskApi} from '../store/taskApi';
import {AiBoostContainer} from './AiBoostContainer';

jest.mock('../store/serviceContext', () => ({getServiceContext() {}}));
jest.mock('../services/aiBoost/disclosure', () => ({
  prepareAiDisclosure: async () => ({}),
}));
jest.mock('../services/aiBoost/runAiBoost', () => ({runAiBoost: jest.fn()}));
jest.mock('../contexts/TodayContext', () => ({
  useDateFormat: () => ({formatDateTime: String}),
}));
jest.mock('../components/pro/AiDisclosureDialog', () => {
  const {Text} = require('react-native');
  return {AiDisclosureDialog: ({onSend}) => <Text onPress={onSend}>Send</Text>};
});

const DRAFT = {
  id: 'draft',
  sourceMessageId: 'message',
  attachments: [],
  currency: null,
  merchant: '',
  category: 'food',
};

let completeRequest;

const runAction = action => runWithTimers(action, {durationMs: 1_000});

const pressText = text =>
  runAction(() => {
    fireEvent.press(screen.getByText(text), {nativeEvent: {}});
  });

const remountCard = (key, draft = DRAFT) =>
  runAction(() =>
    screen.rerender(<AiBoostContainer key={key} draft={draft} />),
  );

beforeEach(async () => {
  jest.useFakeTimers();
  runAiBoost.mockReturnValue(
    new Promise(resolve => {
      completeRequest = () =>
        resolve({previousDraft: DRAFT, draft: {...DRAFT, currency: 'SAR'}});
    }),
  );
  const store = configureStore({
    reducer: {account: (state = {}) => state, taskApi: taskApi.reducer},
    middleware: getMiddleware => getMiddleware().concat(taskApi.middleware),
  });
  render(<AiBoostContainer draft={DRAFT} />, {
    wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
  });
  await pressText('AI Boost');
  await pressText('Send');
});

it('cancels a request from a card that was mounted again', async () => {
  await remountCard('second');
  await pressText('Cancel');
  const [, , signal] = runAiBoost.mock.lastCall;
  expect(signal.aborted).toBe(true);
  expect(screen.getByText('AI Boost')).toBeOnTheScreen();
});

it('lists the changes on a card that was mounted again, until the draft gets a receipt', async () => {
  await remountCard('second');
  await runAction(completeRequest);
  await remountCard('third');
  expect(screen.getByText('Currency: empty → SAR')).toBeOnTheScreen();

  await remountCard('third', {...DRAFT, attachments: [{id: 'receipt'}]});
  expect(screen.getByText('AI Boost')).toBeOnTheScreen();
});
