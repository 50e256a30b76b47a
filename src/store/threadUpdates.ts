/** Changes to a cached thread, with which a write shows its result before the thread has been read again. */
import {current} from '@reduxjs/toolkit';
import type {InfiniteData} from '@reduxjs/toolkit/query';
import type {Expense} from '@tallygoose/core';
import type {ParsedMessage} from '../services/messages';
import type {Draft} from '../types/draft';
import type {Page} from '../types/page';
import type {DraftItem, ThreadCursor, ThreadItem} from '../types/thread';

type CachedThread = InfiniteData<
  Page<ThreadItem, ThreadCursor>,
  ThreadCursor | null
>;

export const toNewDraftItem = (draft: Draft): DraftItem => ({
  ...draft,
  type: 'draft',
  attachments: [],
  duplicateExpenseId: null,
});

export function dropEarlierPages({pages, pageParams}: CachedThread): void {
  pages.splice(1);
  pageParams.splice(1);
}

/** Returns a new thread, because inserting into the Immer draft would copy every item that moves, and render its card. */
export function appendMessage(
  thread: CachedThread,
  {message, drafts}: ParsedMessage,
): CachedThread | undefined {
  const {
    pages: [page, ...earlierPages],
    pageParams,
  } = current(thread);
  if (page && !page.items.some(({id}) => id === message.id)) {
    const items: ThreadItem[] = [
      ...drafts.map(toNewDraftItem).reverse(),
      {...message, type: 'message'},
      ...page.items,
    ];
    return {pages: [{...page, items}, ...earlierPages], pageParams};
  }
}

export function replaceDraft({pages}: CachedThread, expense: Expense): void {
  for (const {items} of pages) {
    const index = current(items).findIndex(({id}) => id === expense.id);
    const draft = items[index];
    if (draft?.type === 'draft') {
      items[index] = {...expense, attachments: draft.attachments};
    }
  }
}
