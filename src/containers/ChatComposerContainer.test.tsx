import {fireEvent, render, screen} from '@testing-library/react-native';
import {createFakeServer} from '../../test/fakeApi/fakeServer';
import {runWithTimers} from '../../test/support/runWithTimers';
import {createTestContext} from '../../test/support/testContext';
import {createTestPlatform} from '../../test/support/testPlatform';
import {AppProviders} from '../contexts/AppProviders';
import {useFileImports} from '../contexts/FileImportContext';
import {LedgerContext} from '../contexts/LedgerContext';
import {createHttpApi} from '../services/api/httpApi';
import {ChatComposerContainer} from './ChatComposerContainer';
import {StoreContainer} from './StoreContainer';

jest.mock('../services/api/httpApi');
jest.mock('@react-navigation/native', () => ({useFocusEffect() {}}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const CAPTION = 'dinner 115 SAR';

let platform, ledger, driver, fileImports, completeImport, failImport;

function Chat({isOpen}) {
  fileImports = useFileImports();
  return (
    <LedgerContext value={ledger}>
      {isOpen && <ChatComposerContainer />}
    </LedgerContext>
  );
}

const wrapper = ({children}) => (
  <AppProviders platform={platform}>
    <StoreContainer>{children}</StoreContainer>
  </AppProviders>
);

const runAction = (action, durationMs = 1_000) =>
  runWithTimers(action, {durationMs, stepMs: durationMs / 2});

const getInput = () => screen.getByLabelText('Message');

const typeText = (text, durationMs?) =>
  runAction(() => fireEvent.changeText(getInput(), text), durationMs);

const pressButton = name =>
  runAction(() =>
    fireEvent.press(screen.getByRole('button', {name}), {nativeEvent: {}}),
  );

const setChatOpen = isOpen =>
  runAction(() => screen.rerender(<Chat isOpen={isOpen} />));

/** Returns what the next start of the app would find. */
async function readStoredTexts() {
  const statement = `
    SELECT (SELECT text FROM composer_texts) AS unsent, (SELECT group_concat(text) FROM messages) AS sent`;
  return (await driver.queryRows(statement, []))[0];
}

beforeEach(async () => {
  jest.useFakeTimers();
  createHttpApi.mockImplementation(createFakeServer().createApi);
  platform = createTestPlatform({
    permissions: {
      getStatus: async () => 'granted',
      requestPermission: async () => 'granted',
    },
    filePicker: {
      takePhoto: async () => ({
        status: 'picked',
        files: [platform.externalFiles.addFile()],
      }),
    },
  });
  const {context, ledgerId} = await createTestContext({platform});
  await context.database.close();
  ledger = {id: ledgerId};

  const {openDatabase} = platform.sqlite;
  platform.sqlite.openDatabase = async fileName =>
    (driver = await openDatabase(fileName));
  const importOutcome = new Promise((resolve, reject) => {
    completeImport = resolve;
    failImport = () => {
      jest.spyOn(console, 'error').mockImplementationOnce(() => {});
      reject(new Error('disk is full'));
    };
  });
  const {writeFile} = platform.fileStorage;
  platform.fileStorage.writeFile = (path, bytes) =>
    importOutcome.then(() => writeFile(path, bytes));
  render(<Chat isOpen />, {wrapper});
  await runAction(() => {});
});

it('stores text that is typed without a pause', async () => {
  for (let length = 1; length <= CAPTION.length; length++) {
    await typeText(CAPTION.slice(0, length), 200);
  }
  expect((await readStoredTexts()).unsent).toMatch(/^dinner 11/);
});

describe('text that is sent with a photo', () => {
  function cancelImport() {
    fileImports[0].controller.abort();
    completeImport();
  }

  beforeEach(async () => {
    await typeText(CAPTION);
    await pressButton('Take a photo');
  });

  it('leaves the input at once, and the storage only with the import', async () => {
    expect(getInput()).toHaveDisplayValue('');
    await typeText('taxi');
    await setChatOpen(false);
    await setChatOpen(true);
    expect(getInput()).toHaveDisplayValue('taxi');
    expect(await readStoredTexts()).toEqual({
      unsent: `${CAPTION}\ntaxi`,
      sent: null,
    });

    await setChatOpen(false);
    await runAction(completeImport);
    await setChatOpen(true);
    expect(getInput()).toHaveDisplayValue('taxi');
    expect(await readStoredTexts()).toEqual({unsent: 'taxi', sent: CAPTION});
  });

  it('stays stored when a message is sent during the import', async () => {
    await typeText('taxi 30 SAR');
    await pressButton('Send');
    expect(await readStoredTexts()).toEqual({
      unsent: CAPTION,
      sent: 'taxi 30 SAR',
    });
  });

  describe.each([
    ['fails', () => failImport()],
    ['is cancelled', cancelImport],
  ])('returns when the import %s', (_, endImport) => {
    it.each([
      ['open', []],
      ['closed', [false]],
      ['opened again', [false, true]],
    ])('while Chat is %s', async (_state, openStates) => {
      await typeText('taxi');
      for (const isOpen of openStates) {
        await setChatOpen(isOpen);
      }
      await runAction(endImport);
      await setChatOpen(true);
      const expectedText = `${CAPTION}\ntaxi`;
      expect(getInput().props.value).toBe(expectedText);
      expect(await readStoredTexts()).toEqual({
        unsent: expectedText,
        sent: null,
      });
    });
  });
});

it('offers no file source while the microphone is on', async () => {
  platform.speech = {transcribeSpeech: () => ({result: new Promise(() => {})})};
  await setChatOpen(false);
  await setChatOpen(true);
  await pressButton('Attach');
  expect(screen.getByText('Photos')).toBeOnTheScreen();
  await pressButton('Speak');
  expect(screen.queryByText('Photos')).toBeNull();
});
