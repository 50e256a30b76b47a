/** Changes to a cached thread, with which a write shows its result before the thread has been read again. */
import {current} from '@reduxjs/toolkit';
import type {InfiniteData} from '@reduxjs/toolkit/query';
import type {Expense} from '@tallygoose/core';
import type {Page} from '../types/page';
import type {ThreadCursor, ThreadItem} from '../types/thread';

type CachedThread = InfiniteData<
  Page<ThreadItem, ThreadCursor>,
  ThreadCursor | null
>;

export function dropEarlierPages({pages, pageParams}: CachedThread): void {
  pages.splice(1);
  pageParams.splice(1);
}

export function appendItems(
  {pages}: CachedThread,
  newItems: ThreadItem[],
): void {
  const items = pages[0]?.items;
  if (items && !current(items).some(({id}) => id === newItems[0]?.id)) {
    items.unshift(...newItems);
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
