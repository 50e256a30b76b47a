import {ApiError} from '@tallygoose/core/protocol';
import sql from 'sql-template-tag';
import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {createTestDevice} from '../../../test/support/testDevice';
import {draftTable} from '../../database/chatTables';
import {TransportError} from '../api/errors';
import {truncateRecognizedText} from '../attachments/storedText';
import {discardDraft, updateDraft} from '../drafts';
import {createLedger} from '../ledgers';
import {sendMessage} from '../messages';
import {prepareAiDisclosure} from './disclosure';
import {runAiBoost} from './runAiBoost';

const RECEIPT = {store: 'apple', signedTransaction: 'signed'};

const ANSWER = {
  amount: '81.00',
  currency: 'AED',
  occurredAt: '2027-01-05T06:00:00.000Z',
  merchant: 'Arabica',
  category: 'food',
  kind: 'business',
  flaggedFields: [],
};

async function createScenario(text = 'coffee 18') {
  const server = createFakeServer();
  const device = await createTestDevice(server, 'Lin', {
    billing: {getEntitlement: async () => RECEIPT},
  });
  const {context} = device;
  Object.assign(context.settings, {isPro: true, aiBoost: true});
  Object.assign(context.api, {
    registerPurchase: jest.fn(async () => ({isPro: true})),
    extractWithAi: jest.fn(async () => ({drafts: [ANSWER]})),
  });
  await sendMessage(context, {
    ledgerId: await createLedger(context, 'Family'),
    text,
  });
  const listDrafts = () =>
    draftTable.selectRows(context.database, sql`ORDER BY created_at`);
  const drafts = await listDrafts();
  const disclosure = await prepareAiDisclosure(context, drafts.at(-1));
  return {server, context, drafts, disclosure, listDrafts};
}

it('sends nothing for the disclosure, and then exactly its content and no ledger', async () => {
  const {server, context, disclosure, listDrafts} = await createScenario();
  expect(server.requests).toEqual([]);
  expect(disclosure).toMatchObject({
    content: {text: 'coffee 18', utcOffsetMinutes: 180},
    image: null,
  });

  await runAiBoost(context, disclosure);
  expect(context.api.extractWithAi).toHaveBeenCalledWith(
    disclosure.content,
    undefined,
  );
  expect(server.requests.map(request => request.method)).toEqual([
    'createNonce',
    'createSession',
  ]);
  expect(await listDrafts()).toMatchObject([ANSWER]);
});

it('keeps fields that the user edits during the request, and those that the AI leaves empty', async () => {
  const {context, drafts, disclosure, listDrafts} = await createScenario();
  context.api.extractWithAi.mockImplementation(async () => {
    await updateDraft(context, {...drafts[0], changes: {amount: '19.00'}});
    return {
      drafts: [
        {...ANSWER, currency: null, merchant: null, flaggedFields: ['amount']},
      ],
    };
  });
  await runAiBoost(context, disclosure);
  expect(await listDrafts()).toMatchObject([
    {
      amount: '19.00',
      merchant: drafts[0].merchant,
      kind: 'business',
      flaggedFields: ['currency'],
    },
  ]);
});

it.each([
  [20_000, '81.00', []],
  [20_001, '81.00', ['amount']],
  [20_001, '18.00', []],
])(
  'gives a file of %i characters and the answer %s the flags %j',
  async (length, amount, flaggedFields) => {
    const {context, disclosure, listDrafts} = await createScenario();
    disclosure.content.recognizedText = truncateRecognizedText(
      'x'.repeat(length),
    );
    context.api.extractWithAi.mockResolvedValue({
      drafts: [{...ANSWER, amount}],
    });
    await runAiBoost(context, disclosure);
    expect(await listDrafts()).toMatchObject([{amount, flaggedFields}]);
  },
);

it('updates only the requested draft of a message with several expenses', async () => {
  const {context, drafts, disclosure, listDrafts} = await createScenario(
    'taxi 30 SAR, lunch 81 SAR',
  );
  context.api.extractWithAi.mockResolvedValue({
    drafts: [{...ANSWER, amount: '30.00'}, ANSWER],
  });
  await runAiBoost(context, disclosure);
  expect(await listDrafts()).toMatchObject([drafts[0], ANSWER]);
});

it('does not restore a draft that was discarded during the request', async () => {
  const {context, drafts, disclosure, listDrafts} = await createScenario();
  context.api.extractWithAi.mockImplementation(async () => {
    await discardDraft(context, drafts[0]);
    return {drafts: [ANSWER]};
  });
  expect(await runAiBoost(context, disclosure)).toBeNull();
  expect(await listDrafts()).toEqual([]);
});

it('sends nothing when the sign-in is cancelled', async () => {
  const {context, disclosure} = await createScenario();
  context.platform.identity.requestCredential = async () => ({
    status: 'cancelled',
  });
  expect(await runAiBoost(context, disclosure)).toBeNull();
  expect(context.api.extractWithAi).not.toHaveBeenCalled();
});

const rejectPurchase = code => context =>
  context.api.registerPurchase.mockRejectedValue(new ApiError(code, code));

it.each([
  [
    'the toggle is off',
    context => (context.settings.aiBoost = false),
    'proRequired',
  ],
  [
    'Pro is not owned',
    context => (context.platform.billing.getEntitlement = async () => null),
    'proRequired',
  ],
  [
    'the device is offline',
    context => context.platform.network.setConnected(false),
    'offline',
  ],
  [
    'the receipt is forged',
    rejectPurchase('invalid_receipt'),
    'invalidPurchase',
  ],
  ['the receipt is in use', rejectPurchase('receipt_in_use'), 'purchaseInUse'],
  [
    'the purchase was refunded',
    rejectPurchase('purchase_refunded'),
    'purchaseRefunded',
  ],
])(
  'sends no content when %s',
  async (_name, breakPrecondition, expectedError) => {
    const {context, disclosure} = await createScenario();
    breakPrecondition(context);
    await expect(runAiBoost(context, disclosure)).rejects.toThrow(
      `aiBoost.errors.${expectedError}`,
    );
    expect(context.api.extractWithAi).not.toHaveBeenCalled();
  },
);

it.each([
  [
    'aiBoost.errors.failed',
    () => Promise.reject(new ApiError('ai_failed', 'refused')),
  ],
  ['aiBoost.errors.failed', async () => ({drafts: [ANSWER, ANSWER]})],
  [
    'aiBoost.errors.dailyLimit',
    () => Promise.reject(new ApiError('ai_limit', 'quota exceeded')),
  ],
  [
    'aiBoost.errors.notOffered',
    () => Promise.reject(new ApiError('not_configured', 'no endpoint')),
  ],
  [
    'sync.errors.unreachable',
    () => Promise.reject(new TransportError('unreachable', 'timeout')),
  ],
])(
  'keeps the on-device draft and reports %s (case %#)',
  async (expectedKey, extractWithAi) => {
    const {context, drafts, disclosure, listDrafts} = await createScenario();
    context.api.extractWithAi = extractWithAi;
    await expect(runAiBoost(context, disclosure)).rejects.toThrow(expectedKey);
    expect(await listDrafts()).toEqual(drafts);
  },
);
