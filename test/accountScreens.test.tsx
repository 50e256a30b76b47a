/** Runs the whole app against the fake server, as Mum. Lin owns the ledger "Family" on another device. */
import {fireEvent, render, screen, within} from '@testing-library/react-native';
import {Linking, Modal} from 'react-native';
import {App} from '../App';
import {createHttpApi} from '../src/services/api/httpApi';
import {createLedger, deleteLedger} from '../src/services/ledgers';
import {createInvite, revokeAccess} from '../src/services/sharing';
import {createEmitter} from '../src/utils/emitter';
import {createFakeServer} from './fakeApi/fakeServer';
import {runWithTimers} from './support/runWithTimers';
import {createSignedInDevice, createTestIdentity} from './support/testDevice';
import {createTestPlatform} from './support/testPlatform';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../src/services/api/httpApi');
// No test reads a tab's content, which is the slowest part of the app to load and to render.
jest.mock('../src/containers/ChatContainer', () => ({
  ChatContainer: () => null,
}));
jest.mock('../src/containers/TimelineContainer', () => ({
  TimelineContainer: () => null,
}));
jest.mock('../src/containers/StatisticsContainer', () => ({
  StatisticsContainer: () => null,
}));
jest.mock('../src/containers/ReimbursementContainer', () => ({
  ReimbursementContainer: () => null,
}));
jest.mock('@shopify/flash-list', () => ({}));
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-zoom-toolkit', () => ({}));
// Loading the stack navigator logs that InteractionManager is deprecated.
jest.mock('@react-navigation/stack', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  return jest.requireActual('@react-navigation/stack');
});

let server, api, platform, owner, ledgerId, linkEvents, receiptChanges;

const runAction = action =>
  runWithTimers(action, {durationMs: 1_000, stepMs: 200});

/** A modal is a descendant of the layer that it hides, so its content counts as hidden here. */
function getButton(name) {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return modal
    ? within(modal).getByText(name, {includeHiddenElements: true})
    : screen.getByRole('button', {name});
}

const pressButton = name =>
  runAction(() => fireEvent.press(getButton(name), {nativeEvent: {}}));

async function openInvite(role, inviter = owner, invitedLedgerId = ledgerId) {
  const {url} = await createInvite(inviter.context, {
    ledgerId: invitedLedgerId,
    role,
  });
  await runAction(() => linkEvents.emit({url}));
}

async function joinLedger(role) {
  await openInvite(role);
  await pressButton('Join');
  await pressButton('Sign in with Google');
}

/** Creates the ledger "Mine" on a second device of Mum's, and turns on sync in the app. */
async function createOwnLedger() {
  const device = await createSignedInDevice(server, 'Mum');
  const ownLedgerId = await createLedger(device.context, 'Mine');
  await device.syncRecords();
  await pressButton('Settings');
  await pressButton(/Turn on sync/);
  await pressButton('Sign in with Google');
  await pressButton('Back');
  return {device, ownLedgerId};
}

/** Delays the response to the next call of `method`, until the returned function is called. */
function delayResponse(method) {
  const sendRequest = api[method];
  let sendResponse;
  const delay = new Promise(resolve => (sendResponse = resolve));
  jest
    .spyOn(api, method)
    .mockImplementationOnce((...parameters) =>
      sendRequest(...parameters).finally(() => delay),
    );
  return sendResponse;
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  owner = await createSignedInDevice(server, 'Lin');
  ledgerId = await createLedger(owner.context, 'Family');
  linkEvents = createEmitter();
  receiptChanges = createEmitter();
  Linking.addEventListener.mockImplementation((_type, listener) => ({
    remove: linkEvents.subscribe(listener),
  }));
  platform = createTestPlatform({
    billing: {
      getEntitlement: async () => null,
      getProPrice: async () => '¥68.00',
      purchasePro: async () => ({status: 'pending'}),
      subscribe: receiptChanges.subscribe,
    },
    deviceAuthentication: {},
    identity: createTestIdentity(server, 'Mum'),
    incomingShares: {
      getPendingShares: async () => [],
      subscribe: () => () => {},
    },
    permissions: {getStatus: async () => 'granted'},
    widgets: {async publishSnapshot() {}},
  });
  api = server.createApi(platform);
  createHttpApi.mockReturnValue(api);
  render(<App platformServices={platform} />);
  await runAction(() => {});
});

afterEach(async () => {
  await runAction(() => {});
  jest.useRealTimers();
});

it('creates one ledger when Enter is pressed twice', async () => {
  await pressButton(/Create your first ledger/);
  const input = screen.getByLabelText('Ledger name', {
    includeHiddenElements: true,
  });
  fireEvent.changeText(input, 'Trips');
  await runAction(() => {
    fireEvent(input, 'submitEditing');
    fireEvent(input, 'submitEditing');
  });
  await joinLedger('viewer');

  const device = await createSignedInDevice(server, 'Mum');
  await device.syncRecords();
  const ledgers = await device.listLedgers();
  expect(ledgers.map(({name}) => name).sort()).toEqual(['Family', 'Trips']);
});

describe('when a ledger leaves the device', () => {
  it('closes its Sharing screen that was opened from the Ledger list', async () => {
    const {device, ownLedgerId} = await createOwnLedger();
    await pressButton('Options for Mine');
    await pressButton(/Sharing/);
    await deleteLedger(device.context, ownLedgerId);
    await runAction(device.syncRecords);

    expect(getButton(/Create your first ledger/)).toBeOnTheScreen();
  });

  it('keeps an invite open above it', async () => {
    await joinLedger('viewer');
    const {userId} = (await createSignedInDevice(server, 'Mum')).context;
    await openInvite('editor');
    await runAction(() => revokeAccess(owner.context, {ledgerId, userId}));
    expect(screen.getByText('Lin invites you to join')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getButton(/Create your first ledger/)).toBeOnTheScreen();
  });
});

describe('an invite', () => {
  it('shows a member their current role instead of the invite’s', async () => {
    await joinLedger('viewer');
    await openInvite('editor');
    expect(screen.getByText('You are already a member of')).toBeOnTheScreen();
    expect(screen.getByText('Viewer')).toBeOnTheScreen();

    await pressButton('Open ledger');
    expect(getButton(/^Timeline/)).toBeOnTheScreen();
  });

  it('tells its creator to send it', async () => {
    const {device, ownLedgerId} = await createOwnLedger();
    await openInvite('viewer', device, ownLedgerId);
    expect(screen.getByText('Owner')).toBeOnTheScreen();
    expect(screen.getByText(/^Send this link/)).toBeOnTheScreen();
  });

  it('is accepted by another account that signs in after the session expired', async () => {
    await createOwnLedger();
    platform.identity.subject = 'Dad';
    await platform.secureStorage.deleteSecret('session');
    await pressButton('Settings');
    await openInvite('editor');
    await pressButton('Join');

    expect(getButton(/^Family/)).toBeOnTheScreen();
    expect(screen.queryByText('Mine')).toBeNull();
  });
});

it.each(['createNonce', 'createSession', 'syncLedgers'])(
  'leaves sync off when Cancel is pressed during %s',
  async method => {
    const sendResponse = delayResponse(method);
    await pressButton('Settings');
    await pressButton(/Turn on sync/);
    await pressButton('Sign in with Google');
    await pressButton('Cancel');
    await runAction(sendResponse);

    expect(getButton(/Turn on sync/)).toBeOnTheScreen();
  },
);

it('offers Close instead of Cancel while the account is being deleted', async () => {
  await createOwnLedger();
  delayResponse('deleteAccount');
  await pressButton('Settings');
  await pressButton(/Delete account/);
  await pressButton('Delete account');

  expect(getButton('Close')).toBeOnTheScreen();
});

it('reports no pending payment after it was approved and refunded', async () => {
  await pressButton('Settings');
  await pressButton(/Tallygoose Pro/);
  await pressButton(/^Buy Pro/);
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  await runAction(() => receiptChanges.emit({}));
  await runAction(() => receiptChanges.emit(null));

  expect(getButton(/^Buy Pro/)).toBeOnTheScreen();
  expect(screen.queryByText(/waiting for approval/)).toBeNull();
});
