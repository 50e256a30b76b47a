import type {Translation} from '../translation';

export const en = {
  message: 'Message',
  placeholder: 'What did you spend?',
  send: 'Send',
  emptyTitle: 'Tell me what you spent',
  emptyMessage:
    'One sentence is enough. Nothing is saved until you confirm. Try one:',
  examples: {
    taxi: 'Airport taxi last night, 56.75 SAR, business',
    lunch: 'Lunch at Nando’s €18.50',
    refund: 'Hotel refund 200 dirhams',
  },
  readOnly: 'You can view this ledger, and like and comment in its timeline.',
  readOnlyEmptyTitle: 'No expenses yet',
  readOnlyEmptyMessage: 'Expenses appear here as members add them.',
  draft: 'Draft',
  draftHeading: 'Draft · not saved yet',
  discardDraft: 'Discard draft',
  otherCurrency: 'Other…',
  saved: 'Saved',
  savedBy: 'Added by {{name}}',
  possibleDuplicate: 'Possible duplicate',
  viewDuplicate: 'View',
  tooManyDrafts:
    'One message can list up to {{limit}} expenses. Split it in two.',
};

export const zh: Translation<typeof en> = {
  message: '消息',
  placeholder: '花了什么钱？',
  send: '发送',
  emptyTitle: '说一句，就记好一笔',
  emptyMessage: '确认之后才会入账。点一句试试：',
  examples: {
    taxi: '昨晚机场打车 56.75 里亚尔，出差',
    lunch: '海底捞晚饭三百五十块',
    refund: '酒店退款 200 欧',
  },
  readOnly: '你可以查看这个账本，并在动态里点赞、评论。',
  readOnlyEmptyTitle: '还没有账目',
  readOnlyEmptyMessage: '成员记下的账目会显示在这里。',
  draft: '草稿',
  draftHeading: '草稿 · 尚未入账',
  discardDraft: '放弃草稿',
  otherCurrency: '其他…',
  saved: '已入账',
  savedBy: '{{name}} 记的',
  possibleDuplicate: '可能重复记账',
  viewDuplicate: '查看',
  tooManyDrafts: '一条消息最多记 {{limit}} 笔，请分开发送。',
};
