/** Counts the SQL statements and list renders that each action causes in the whole app. */
import {FlashList} from '@shopify/flash-list';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../App';
import {createTestContext, saveTestExpenses} from './support/testContext';
import {createTestPlatform} from './support/testPlatform';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// FlashList renders no row without a layout, so its mock renders the last one.
jest.mock('@shopify/flash-list', () => ({FlashList: jest.fn()}));
// No test draws a chart or animates, and these are the slowest packages to load.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-zoom-toolkit', () => ({}));
jest.mock('victory-native', () => ({}));
// Loading the stack navigator logs that InteractionManager is deprecated.
jest.mock('@react-navigation/stack', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  return jest.requireActual('@react-navigation/stack');
});
jest.mock('../src/services/api/httpApi', () => ({
  createHttpApi: () => ({
    getRates: async () => require('./support/testContext').createTestRateSet(),
  }),
}));

const SENTENCE = 'Careem 30 SAR, business';
const THREAD_PAGE_PATTERN = /^SELECT messages\./;
const LIST_PAGE_PATTERN = /AS candidates/;

let statements;

const subscribe = () => () => {};

const countStatements = pattern =>
  statements.filter(sql => pattern.test(sql)).length;

/** Runs `action` and what follows from it within `durationMs`, counting from zero. */
async function runAction(action, durationMs = 1_000) {
  statements = [];
  FlashList.mockClear();
  await act(async () => action());
  for (let round = 0; round < 10; round++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / 10));
  }
}

const pressButton = (name, durationMs?) =>
  runAction(
    () =>
      fireEvent.press(screen.getByRole('button', {name}), {nativeEvent: {}}),
    durationMs,
  );

const typeText = (label, text, durationMs?) =>
  runAction(
    () => fireEvent.changeText(screen.getByLabelText(label), text),
    durationMs,
  );

const getLastListProps = () =>
  screen.UNSAFE_getAllByType(FlashList).at(-1).props;

beforeEach(async () => {
  jest.useFakeTimers();
  FlashList.mockImplementation(({data, renderItem}) =>
    renderItem({item: data.at(-1), index: data.length - 1}),
  );
  const platform = createTestPlatform({
    billing: {getEntitlement: async () => null, subscribe},
    deviceAuthentication: {},
    incomingShares: {getPendingShares: async () => [], subscribe},
    permissions: {getStatus: async () => 'granted'},
    widgets: {async publishSnapshot() {}},
  });
  const {context, ledgerId} = await createTestContext({platform});
  await saveTestExpenses(
    context,
    ledgerId,
    Array(130).fill({createdAt: '2027-01-06T18:00:00.000Z'}),
  );
  await context.database.close();

  const {openDatabase} = platform.sqlite;
  platform.sqlite.openDatabase = async fileName => {
    const driver = await openDatabase(fileName);
    return {
      ...driver,
      queryRows(sql, parameters) {
        statements.push(sql);
        return driver.queryRows(sql, parameters);
      },
    };
  };
  render(<App platformServices={platform} />);
  await runAction(() => {});
  await pressButton(/^Family/);
});

it('renders no list while a message or a search is typed', async () => {
  await typeText('Message', SENTENCE);
  expect(countStatements(/INTO composer_texts/)).toBe(1);
  expect(FlashList).not.toHaveBeenCalled();

  await pressButton(/^Timeline/);
  await pressButton('Search');
  for (const text of ['t', 'ta', 'tax']) {
    await typeText('Search', text, 100);
    expect(statements).toEqual([]);
    expect(FlashList).not.toHaveBeenCalled();
  }
  await typeText('Search', 'taxi');
  expect(countStatements(LIST_PAGE_PATTERN)).toBe(1);
  expect(FlashList).toHaveBeenCalled();
});

it('sends and confirms with a fixed number of statements, however far the thread was scrolled', async () => {
  await runAction(() => getLastListProps().onStartReached());
  await runAction(() => getLastListProps().onStartReached());
  await typeText('Message', SENTENCE);
  await pressButton('Send', 300);
  expect(countStatements(THREAD_PAGE_PATTERN)).toBe(1);
  expect(statements).toHaveLength(17);
  await runAction(() => {});

  await pressButton('Confirm');
  expect(screen.queryByLabelText('Draft')).toBeNull();
  expect(screen.getByText('¥57.60')).toBeOnTheScreen();
  expect(statements).toHaveLength(17);
});

it('reads a hidden list again only when it is shown, and only after a change', async () => {
  await pressButton(/^Timeline/);
  await runAction(() => getLastListProps().onEndReached());
  await pressButton(/^Reimbursement/);
  await pressButton(/^Chat/);
  await typeText('Message', SENTENCE);
  await pressButton('Send');
  await pressButton('Confirm');
  expect(countStatements(LIST_PAGE_PATTERN)).toBe(0);

  await pressButton(/^Timeline/);
  expect(countStatements(LIST_PAGE_PATTERN)).toBe(2);
  await pressButton(/^Reimbursement/);
  expect(countStatements(LIST_PAGE_PATTERN)).toBe(1);
  await pressButton(/^Timeline/);
  expect(statements).toEqual([]);
});
