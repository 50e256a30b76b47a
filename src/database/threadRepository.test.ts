import {toInstant} from '@tallygoose/core';
import {recordQueryPlans} from '../../test/support/queryPlans';
import {createTestChat} from '../../test/support/testChat';
import {saveTestExpenses} from '../../test/support/testContext';
import {createLedger, deleteLedger} from '../services/ledgers';
import {sendMessage} from '../services/messages';
import {listRecentCurrencies} from './suggestionRepository';
import {
  findComposerText,
  readThreadPage,
  saveComposerText,
} from './threadRepository';

/** A scan of anything but a parameter list. */
const TABLE_SCAN = /SCAN (?!json_each)/;

let chat;
beforeEach(async () => {
  chat = await createTestChat();
});

it('pages through messages, drafts and expenses without a gap or a repetition', async () => {
  const {context, ledgerId} = chat;
  const startTime = context.platform.clock.time;
  // Groups of three expenses share a creation time, and they alternate with the messages.
  await saveTestExpenses(
    context,
    ledgerId,
    Array.from({length: 45}, (_, index) => ({
      createdAt: toInstant(startTime + Math.floor(index / 3) * 22),
    })),
  );
  await saveTestExpenses(context, await createLedger(context, 'Work'), [{}]);
  for (let index = 0; index < 20; index++) {
    await chat.sendText('taxi 30 SAR');
  }

  const pages = [await readThreadPage(context.database, ledgerId, null)];
  while (pages.at(-1).nextCursor) {
    pages.push(
      await readThreadPage(context.database, ledgerId, pages.at(-1).nextCursor),
    );
  }
  expect(pages.map(page => page.items.length)).toEqual([30, 30, 25]);
  const sortKeys = pages
    .flatMap(page => page.items)
    .map(item => item.createdAt + item.id);
  expect(sortKeys).toEqual([...new Set(sortKeys)].sort().reverse());
});

it('reads a page with six queries, all on indexes', async () => {
  const draft = await chat.sendPhoto('taxi 30 SAR');
  const cursor = {createdAt: '2028-01-01T00:00:00.000Z', id: draft.id};
  const plans = await recordQueryPlans(chat.context.database, database =>
    readThreadPage(database, chat.ledgerId, cursor),
  );
  expect(plans).toEqual(
    [
      /^SEARCH messages USING INDEX messages_by_creation .*created_at.*$/,
      /^SEARCH drafts USING INDEX drafts_by_creation .*created_at.*$/,
      /^SEARCH expenses USING INDEX expenses_by_creation .*created_at.*$/,
      /SEARCH expenses .*local_date=\?/,
      /SEARCH draft_attachments .*expense_id=\?/,
      /SEARCH attachments .*expense_id=\?/,
    ].map(pattern => expect.stringMatching(pattern)),
  );
  expect(plans.join('\n')).not.toMatch(TABLE_SCAN);
});

it('finds the suggestions for a new draft without scanning or sorting expenses', async () => {
  const {context, ledgerId} = chat;
  const plans = await recordQueryPlans(context.database, async database => {
    await sendMessage(
      {...context, database},
      {ledgerId, text: 'Starbucks 20 SAR'},
    );
    await listRecentCurrencies(database, ledgerId);
  });
  expect(plans.filter(plan => plan.includes('expenses'))).toEqual([
    'SEARCH expenses USING INDEX expenses_by_merchant (merchant=?)',
    'SEARCH expenses USING INDEX expenses_by_creation (ledger_id=?)',
  ]);
  expect(plans.join('\n')).not.toMatch(TABLE_SCAN);
});

it('links a draft to an expense of its ledger with the same amount, currency and day', async () => {
  const {context, ledgerId} = chat;
  const fields = {amount: '30.00', occurredAt: '2027-01-06T21:05:00.000Z'};
  const [expense] = await saveTestExpenses(context, ledgerId, [fields]);
  await saveTestExpenses(context, await createLedger(context, 'Work'), [
    {...fields, amount: '31.00'},
  ]);
  for (const text of [
    'lunch 31 SAR',
    'lunch 30 EUR',
    'lunch 30 SAR yesterday',
  ]) {
    expect(await chat.sendText(text)).toMatchObject({duplicateExpenseId: null});
  }
  const draft = await chat.sendText('lunch 30 SAR, personal');
  expect(draft.duplicateExpenseId).toBe(expense.id);
  await chat.confirmDraft(draft);
  expect((await chat.listItems()).at(-1)).toMatchObject({
    type: 'expense',
    id: draft.id,
  });
});

it('keeps unsent text for each ledger across a restart, until the ledger is deleted', async () => {
  const {context, ledgerId} = chat;
  const saveText = () =>
    context.database.runTransaction(transaction =>
      saveComposerText(transaction, {ledgerId, text: 'taxi 3'}),
    );
  await saveText();
  await chat.restartApp();
  expect(await findComposerText(context.database, ledgerId)).toBe('taxi 3');
  expect(
    await findComposerText(
      context.database,
      await createLedger(context, 'Work'),
    ),
  ).toBe('');
  await deleteLedger(context, ledgerId);
  await saveText();
  expect(await chat.countRows('composer_texts')).toBe(0);
});
