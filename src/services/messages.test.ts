import {createTestChat} from '../../test/support/testChat';
import {savePinnedTag} from '../database/tagRepository';

let chat;
beforeEach(async () => {
  chat = await createTestChat();
});

it('stores a message followed by a draft for each expense, and no expense', async () => {
  await chat.sendText(' taxi 30 SAR, lunch 45 SAR ');
  expect(await chat.listItems()).toMatchObject([
    {type: 'message', text: 'taxi 30 SAR, lunch 45 SAR'},
    {
      type: 'draft',
      amount: '30.00',
      category: 'transport',
      occurredAt: '2027-01-07T06:30:00.000Z',
      utcOffsetMinutes: 180,
    },
    {type: 'draft', amount: '45.00', category: 'food'},
  ]);
});

it('keeps the order of sending when the clock goes back', async () => {
  await chat.confirmDraft(await chat.sendText('taxi 30 SAR, business'));
  chat.context.platform.clock.time -= 3_600_000;
  await chat.sendText('lunch 45 SAR');
  expect(
    (await chat.listItems()).map(item => item.text ?? item.amount),
  ).toEqual(['taxi 30 SAR, business', '30.00', 'lunch 45 SAR', '45.00']);
});

it('suggests the category that was last confirmed for the merchant, in any letter case', async () => {
  const draft = await chat.sendText('Starbucks 20 SAR, personal');
  expect(draft.category).toBe('food');
  await chat.confirmDraft(draft, {merchant: 'STARBUCKS', category: 'gifts'});
  expect(await chat.sendText('Starbucks 35 SAR')).toMatchObject({
    category: 'gifts',
  });
});

it('uses the default category when nothing suggests one', async () => {
  chat.context.settings.defaultCategory = 'shopping';
  expect(await chat.sendText('35 SAR')).toMatchObject({category: 'shopping'});
});

it('gives the pinned tag to new drafts only', async () => {
  await chat.sendText('taxi 30 SAR');
  await chat.context.database.runTransaction(transaction =>
    savePinnedTag(transaction, chat.ledgerId, 'Dubai'),
  );
  await chat.sendText('lunch 45 SAR');
  await chat.sendPhoto();
  expect((await chat.listDrafts()).map(draft => draft.tags)).toEqual([
    [],
    ['Dubai'],
    ['Dubai'],
  ]);
});

it.each([
  ['errors.textTooLong', 2000, length => 'taxi 30 SAR '.padEnd(length, 'x'), 1],
  [
    'chat.tooManyDrafts',
    20,
    count => Array(count).fill('taxi 30 SAR').join('; '),
    20,
  ],
])(
  'accepts a message at the limit and rejects one past it with %s',
  async (key, limit, createText, expectedDraftCount) => {
    await expect(chat.sendText(createText(limit + 1))).rejects.toMatchObject({
      localizedMessage: {key, values: {limit}},
    });
    expect(await chat.listItems()).toEqual([]);
    await chat.sendText(createText(limit));
    expect(await chat.listDrafts()).toHaveLength(expectedDraftCount);
  },
);

it.each([
  ['taxi 1000000000000 SAR', null, true],
  ['taxi 1,000,000,000,000 SAR', null, true],
  ['买房 20000亿元', null, true],
  ['taxi 999999999999 SAR', '999999999999.00', false],
  ['taxi 1.250 KWD', '1.25', false],
  ['taxi 0 KWD', null, false],
  ['taxi, order number 1234567890123', null, false],
])(
  'reads %j as amount %j, with the limit notice: %s',
  async (text, amount, hasNotice) => {
    chat.context.showNotice = jest.fn();
    expect(await chat.sendText(text)).toMatchObject({amount});
    expect(chat.context.showNotice.mock.calls).toEqual(
      hasNotice ? [[{key: 'expenseForm.amountErrors.tooLarge'}]] : [],
    );
  },
);

it.each([
  ['3.125 KWD', '3.125'],
  ['打车 30 里亚尔，咖啡 1.375 科威特第纳尔', '1.375'],
  [
    'Your card ending 1234 was charged KWD 3.125 at STARBUCKS on 05/01/2027. Available balance KWD 250.500',
    '3.125',
  ],
  [`taxi 3.${'1'.repeat(25)} KWD`, `3.${'1'.repeat(17)}…`],
])('names the excess decimal places of %j', async (text, value) => {
  chat.context.showNotice = jest.fn();
  expect(await chat.sendText(text)).toMatchObject({amount: null});
  expect(chat.context.showNotice.mock.calls).toEqual([
    [{key: 'chat.tooManyDecimals', values: {value}}],
  ]);
});

it('rejects a message of a viewer', async () => {
  await chat.setRole('viewer');
  await expect(chat.sendText('taxi 30 SAR')).rejects.toThrow(
    'errors.forbidden',
  );
});
