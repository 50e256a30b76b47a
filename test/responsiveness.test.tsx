/** Counts the SQL statements and list renders that each action causes in the whole app. */
import {FlashList} from '@shopify/flash-list';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../App';
import {runWithTimers} from './support/runWithTimers';
import {createTestContext, saveTestExpenses} from './support/testContext';
import {createTestPlatform} from './support/testPlatform';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// FlashList renders no row without a layout, so its mock renders the header and the last row.
jest.mock('@shopify/flash-list', () => ({FlashList: jest.fn()}));
// No test draws a chart or animates, and these are the slowest packages to load.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-zoom-toolkit', () => ({}));
jest.mock('victory-native', () => ({}));
jest.mock('../src/components/statistics/TrendPlot', () => ({
  TrendPlot: () => null,
}));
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

/** Ends before the first background task. */
const FOREGROUND_DURATION_MS = 100;
/** Ends after the last one. */
const BACKGROUND_DURATION_MS = 6_000;
const TIMER_STEP_MS = 20;

let statements, isDatabaseBlocked;

const subscribe = () => () => {};

const countStatements = pattern =>
  statements.filter(sql => pattern.test(sql)).length;

/** Runs `action` and what follows from it within `durationMs`, counting from zero. */
function runAction(action, durationMs = BACKGROUND_DURATION_MS) {
  statements = [];
  FlashList.mockClear();
  return runWithTimers(action, {durationMs, stepMs: TIMER_STEP_MS});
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

async function recordExpense() {
  await typeText('Message', SENTENCE);
  await pressButton('Send');
  await pressButton('Confirm');
}

function getListProps(tabName) {
  const index = ['Chat', 'Timeline'].indexOf(tabName);
  return screen.UNSAFE_getAllByType(FlashList)[index].props;
}

beforeEach(async () => {
  isDatabaseBlocked = false;
  jest.useFakeTimers();
  FlashList.mockImplementation(({data, renderItem, ListHeaderComponent}) => (
    <>
      {ListHeaderComponent}
      {data.length > 0 &&
        renderItem({item: data.at(-1), index: data.length - 1})}
    </>
  ));
  const platform = createTestPlatform({
    billing: {getEntitlement: async () => null, subscribe},
    DateTimeInput: () => null,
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
        return isDatabaseBlocked
          ? new Promise(() => {})
          : driver.queryRows(sql, parameters);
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
    await typeText('Search', text, FOREGROUND_DURATION_MS);
    expect(statements).toEqual([]);
    expect(FlashList).not.toHaveBeenCalled();
  }
  await typeText('Search', 'taxi');
  expect(countStatements(LIST_PAGE_PATTERN)).toBe(1);
  expect(FlashList).toHaveBeenCalled();
});

it('sends and confirms with a fixed number of statements, however far the thread was scrolled', async () => {
  await runAction(() => getListProps('Chat').onStartReached());
  await runAction(() => getListProps('Chat').onStartReached());
  await typeText('Message', SENTENCE);
  await pressButton('Send', FOREGROUND_DURATION_MS);
  expect(countStatements(THREAD_PAGE_PATTERN)).toBe(1);
  expect(statements).toHaveLength(15);
  await runAction(() => {});

  await pressButton('Confirm', FOREGROUND_DURATION_MS);
  expect(screen.queryByLabelText('Draft')).toBeNull();
  expect(screen.getByText('¥57.60')).toBeOnTheScreen();
  expect(statements).toHaveLength(17);
});

it('loads and updates the covered tabs in the background', async () => {
  await recordExpense();
  for (const tabName of ['Timeline', 'Statistics', 'Reimbursement']) {
    await pressButton(new RegExp(`^${tabName}`));
    expect(statements).toEqual([]);
  }
  expect(screen.getByText('0/131 covered')).toBeOnTheScreen();
  expect(getListProps('Timeline').data[1].merchant).toBe('Careem');
  await pressButton(/^Statistics/);
  expect(screen.getByText('Business ¥14,222.40')).toBeOnTheScreen();
});

it('reads a scrolled list again only when it is shown, and only after a change', async () => {
  await pressButton(/^Timeline/);
  await runAction(() => getListProps('Timeline').onEndReached());
  await pressButton(/^Chat/);
  await recordExpense();
  expect(getListProps('Timeline').data[1].merchant).not.toBe('Careem');

  await pressButton(/^Timeline/, FOREGROUND_DURATION_MS);
  expect(countStatements(LIST_PAGE_PATTERN)).toBe(2);
  expect(getListProps('Timeline').data[1].merchant).toBe('Careem');
  await pressButton(/^Chat/);
  await pressButton(/^Timeline/);
  expect(statements).toEqual([]);
});

it("shows Expense detail from the Timeline's copy while the database is busy", async () => {
  await recordExpense();
  isDatabaseBlocked = true;
  await pressButton(/Careem/);
  expect(screen.getByRole('heading', {name: 'Details'})).toBeOnTheScreen();
  expect(screen.getByText('1 SAR = 1.92 CNY')).toBeOnTheScreen();
});
