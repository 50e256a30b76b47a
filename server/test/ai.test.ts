import {millisecondsInDay} from 'date-fns/constants';
import {beforeEach, describe, expect, it} from 'vitest';
import {formatCompletion} from '../../dev/server/fakeAiEndpoint';
import {createAiEndpoint} from '../src/ai/aiEndpoint';
import {shareTestServer} from './support/serverLifecycle';
import {startStubServer} from './support/stubServer';
import {createTestClock} from './support/testClock';
import {createJpegBytes} from './support/testRecords';

const REQUEST = {
  text: 'Careem last night 56.75',
  sentAt: '2027-01-07T06:30:15.000Z',
  utcOffsetMinutes: 180,
};
const EXPENSE = {
  amount: '56.75',
  currency: 'SAR',
  date: '2027-01-06',
  time: '21:00',
  merchant: 'Careem',
  category: 'transport',
  kind: null,
  uncertainFields: [],
};

const clock = createTestClock();
const aiEndpoint = {};
const server = shareTestServer({
  clock,
  environment: {AI_REQUESTS_PER_DAY: '2'},
  integrations: {aiEndpoint},
});
let user, receipt, upstream, upstreamResponse;

const createAnswer = (expenses, finishReason?) => ({
  body: formatCompletion(JSON.stringify({expenses}), finishReason),
});

async function extractDrafts(overrides = {}, client = user) {
  return (
    await client.sendRequest('POST', '/ai/extract', {...REQUEST, ...overrides})
  ).body;
}

function connectEndpoint(timeoutMs?) {
  const config = {
    AI_COMPLETIONS_URL: `${upstream.url}/v1/chat/completions`,
    AI_MODEL: 'model-1',
    AI_API_KEY: 'key-1',
  };
  Object.assign(aiEndpoint, createAiEndpoint(config, timeoutMs));
}

beforeEach(async () => {
  upstreamResponse = createAnswer([EXPENSE]);
  upstream = await startStubServer(() => upstreamResponse);
  connectEndpoint();
  user = await server.signIn();
  receipt = await server.fakes.appStore.signReceipt(user.id);
  await user.requestBody('POST', '/purchases', receipt);
});

it('sends the disclosed content and nothing about the account', async () => {
  await extractDrafts({recognizedText: 'TOTAL 56.75', imageBase64: '/9j/AAAA'});
  const [{url, headers, body}] = upstream.requests;
  expect([url, headers.authorization]).toEqual([
    '/v1/chat/completions',
    'Bearer key-1',
  ]);
  expect(body).not.toContain(user.id);
  const {model, messages, response_format: format} = JSON.parse(body);
  expect(model).toBe('model-1');
  expect(messages[1].content).toEqual([
    {
      type: 'text',
      text: JSON.stringify({
        sentAt: '2027-01-07T09:30:15.000+03:00',
        text: REQUEST.text,
        recognizedText: 'TOTAL 56.75',
      }),
    },
    {type: 'image_url', image_url: {url: 'data:image/jpeg;base64,/9j/AAAA'}},
  ]);
  expect(format.json_schema.schema.properties.expenses.items).toMatchObject({
    required: Object.keys(EXPENSE),
    additionalProperties: false,
  });
});

it('returns the drafts and stores none of their content', async () => {
  expect((await extractDrafts()).drafts).toEqual([
    {
      amount: '56.75',
      currency: 'SAR',
      occurredAt: '2027-01-06T18:00:00.000Z',
      merchant: 'Careem',
      category: 'transport',
      kind: null,
      flaggedFields: [],
    },
  ]);
  expect(JSON.stringify(await server.createBackup())).not.toContain('Careem');
});

it.each([
  [
    {amount: '-1,234.5', currency: 'eur'},
    {amount: '-1234.50', currency: 'EUR', flaggedFields: []},
  ],
  [{amount: '1.005'}, {amount: null, flaggedFields: ['amount']}],
  [{amount: '0'}, {amount: null, flaggedFields: ['amount']}],
  [{amount: '1000000000000'}, {amount: null, flaggedFields: ['amount']}],
  [{currency: 'XYZ'}, {currency: null, flaggedFields: ['currency']}],
  [
    {date: null, time: null},
    {occurredAt: REQUEST.sentAt, flaggedFields: []},
  ],
  [{time: null}, {occurredAt: '2027-01-06T06:30:00.000Z', flaggedFields: []}],
  [
    {date: '2027-02-30', time: '25:00'},
    {occurredAt: REQUEST.sentAt, flaggedFields: ['occurredAt']},
  ],
  [{date: '2027-06-01'}, {flaggedFields: ['occurredAt']}],
  [
    {uncertainFields: ['date', 'amount']},
    {amount: '56.75', flaggedFields: ['amount', 'occurredAt']},
  ],
  [{merchant: `\0${'店'.repeat(121)}`}, {merchant: '店'.repeat(120)}],
])('validates an answer with %j', async (overrides, expectedDraft) => {
  upstreamResponse = createAnswer([{...EXPENSE, ...overrides}]);
  expect((await extractDrafts()).drafts).toMatchObject([expectedDraft]);
});

it.each([
  ['status 500', {status: 500, body: 'Careem'}],
  ['status 429', {status: 429, body: {error: {code: 'insufficient_quota'}}}],
  ['status 401', {status: 401}],
  ['a redirect', {status: 307, headers: {location: '/other'}}],
  ['HTML', {body: '<p>Careem</p>'}],
  ['no choices', {body: {choices: []}}],
  ['a refusal', {body: formatCompletion(null)}],
  ['prose', {body: formatCompletion('Careem, 56.75')}],
  ['truncated output', createAnswer([EXPENSE], 'length')],
  ['filtered output', createAnswer([EXPENSE], 'content_filter')],
  ['an unknown category', createAnswer([{...EXPENSE, category: 'Careem'}])],
  ['no expense', createAnswer([])],
  ['21 expenses', createAnswer(Array(21).fill(EXPENSE))],
])('returns ai_failed for %s, and logs no content', async (_name, response) => {
  upstreamResponse = response;
  expect((await extractDrafts()).code).toBe('ai_failed');
  expect(upstream.requests).toHaveLength(1);
  expect(server.logLines.join()).not.toMatch(/Careem|key-1/);
});

it('returns ai_failed when the endpoint times out', async () => {
  upstreamResponse = null;
  connectEndpoint(50);
  expect((await extractDrafts()).code).toBe('ai_failed');
});

describe('preconditions', () => {
  async function refundPurchase() {
    await server.anonymous.requestBody(
      'POST',
      '/app-store/notifications',
      await server.fakes.appStore.signRefundNotification(user.id),
    );
    return user;
  }

  it.each([
    ['without a session', 'unauthorized', () => server.anonymous],
    ['without Pro', 'pro_required', () => server.signIn()],
    ['after a refund', 'pro_required', refundPurchase],
  ])('send nothing %s', async (_name, expectedCode, getClient) => {
    expect((await extractDrafts({}, await getClient())).code).toBe(
      expectedCode,
    );
    expect(upstream.requests).toEqual([]);
  });

  it.each([{text: ''}, {imageBase64: 'iVBORw0K'}, {imageBase64: '/9j/"}'}])(
    'send nothing for %j',
    async overrides => {
      expect((await extractDrafts(overrides)).code).toBe('invalid_request');
      expect(upstream.requests).toEqual([]);
    },
  );

  it.each([
    ['text', 2000, length => 'x'.repeat(length)],
    ['recognizedText', 20_000, length => 'x'.repeat(length)],
    [
      'imageBase64',
      Math.ceil((10 * 1024 * 1024) / 3),
      groupCount => createJpegBytes(3 * groupCount).toString('base64'),
    ],
  ])('limit the length of %s', async (field, limit, createValue) => {
    expect(
      (await extractDrafts({[field]: createValue(limit)})).drafts,
    ).toHaveLength(1);
    expect(
      (await extractDrafts({[field]: createValue(limit + 1)})).message,
    ).toMatch(`${field}: `);
  });

  it('enforce the daily quota under concurrent requests', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => extractDrafts()));
    expect(responses.flatMap(({code}) => code ?? [])).toEqual(['ai_limit']);
    expect(upstream.requests).toHaveLength(2);
    clock.advanceTime(millisecondsInDay);
    expect((await extractDrafts()).drafts).toHaveLength(1);
  });

  it('keep the quota when the purchase moves to a new account', async () => {
    await Promise.all([extractDrafts(), extractDrafts()]);
    await user.requestBody('DELETE', '/account');
    user = await server.signIn();
    await user.requestBody('POST', '/purchases', receipt);
    expect((await extractDrafts()).code).toBe('ai_limit');
  });
});
