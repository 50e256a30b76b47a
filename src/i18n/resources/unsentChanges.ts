import type {Translation} from '../translation';

export const en = {
  title: 'Unsent changes',
  banner_one: '{{count}} change could not be sent',
  banner_other: '{{count, number}} changes could not be sent',
  review: 'Review',
  explanation:
    'These exist only on this device. Save them to one of your ledgers, or discard them.',
  save: 'Save to…',
  saveAll: 'Save all to…',
  saveTitle: 'Save to which ledger?',
  draftsMoved: 'Moved. Confirm the drafts in that ledger’s Chat.',
  commentHeading: 'Comment · not posted',
  commentSubject: 'On “{{title}}”',
  commentsMoved:
    'Saved. Unposted comments are in that ledger’s Chat, where only you see them.',
  discardAll: 'Discard all',
  discardTitle: 'Discard permanently?',
  discardMessage:
    'The unsent version and its receipts will be deleted from this device.',
  emptyTitle: 'No unsent changes',
  emptyMessage: 'Changes that a ledger cannot accept are kept here.',
  reasons: {
    forbidden: 'You can no longer edit “{{name}}”',
    revoked: 'You are no longer a member of “{{name}}”',
    ledger_deleted: '“{{name}}” was deleted',
    expense_deleted: 'This expense was deleted from “{{name}}”',
    attachment_limit:
      'This expense in “{{name}}” has reached the limit of {{limit}} receipts',
    push_quota:
      'Your account has reached its limit of {{gigabytes}} GB of synced changes. Delete a ledger to free space',
    invalid: 'The server did not accept this change to “{{name}}”',
    restored: '“{{name}}” was restored from a backup that lacks this version',
  },
};

export const zh: Translation<typeof en> = {
  title: '未发送的修改',
  banner_other: '有 {{count, number}} 项修改未能发送',
  review: '查看',
  explanation: '这些内容只存在于本机。你可以把它们存入自己的账本，也可以放弃。',
  save: '存入…',
  saveAll: '全部存入…',
  saveTitle: '存入哪个账本？',
  draftsMoved: '已存入，草稿要到那个账本里确认后才会入账。',
  commentHeading: '评论 · 尚未发表',
  commentSubject: '写在“{{title}}”下',
  commentsMoved: '已存入。未发表的评论在那个账本的“记账”页里，只有你能看到。',
  discardAll: '全部放弃',
  discardTitle: '确定放弃？',
  discardMessage: '未发送的内容及其票据将从本机删除，无法恢复。',
  emptyTitle: '没有未发送的修改',
  emptyMessage: '没能存入账本的修改会保留在这里。',
  reasons: {
    forbidden: '你已不能编辑“{{name}}”',
    revoked: '你已不再是“{{name}}”的成员',
    ledger_deleted: '“{{name}}”已被删除',
    expense_deleted: '这笔账已从“{{name}}”中删除',
    attachment_limit: '“{{name}}”中这笔账的票据已达 {{limit}} 张的上限',
    push_quota:
      '账号同步的修改已达 {{gigabytes}} GB 的上限，删除账本可以腾出空间',
    invalid: '服务器未接受对“{{name}}”的这项修改',
    restored: '“{{name}}”已从备份恢复，备份中没有这个版本',
  },
};
