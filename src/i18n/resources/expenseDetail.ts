import type {Translation} from '../translation';

export const en = {
  title: 'Expense',
  details: 'Details',
  rate: 'Saved rate',
  rateDate: 'Rate date',
  author: 'Added by',
  timeWithOffset: '{{time}} (UTC{{offset}})',
  status: 'Reimbursement status',
  settled: {
    title: 'Charged to card',
    refundTitle: 'Refunded to card',
    hint: 'Enter the amount on your card statement to claim it instead of {{amount}}. Statistics do not change.',
    label: 'Amount in CNY',
    notApplicable:
      'Only a business expense in a foreign currency has a card amount.',
  },
  deleteTitle: 'Delete this expense?',
  deleteMessage: 'It will be deleted with its receipts. This cannot be undone.',
  deleteSharedMessage:
    'It will be deleted for every member, with its receipts and comments. This cannot be undone.',
  missing: {
    expense: {
      title: 'This expense has been deleted',
      message: 'It no longer counts towards any total.',
    },
    ledger: {
      title: 'This ledger is no longer available',
      message: 'It was deleted, or you are no longer a member.',
    },
  },
};

export const zh: Translation<typeof en> = {
  title: '账目详情',
  details: '明细',
  rate: '入账汇率',
  rateDate: '汇率日期',
  author: '记账人',
  timeWithOffset: '{{time}}（UTC{{offset}}）',
  status: '报销状态',
  settled: {
    title: '银行实扣金额',
    refundTitle: '银行实退金额',
    hint: '填写银行账单上的人民币金额，报销时将用它代替折算的 {{amount}}，统计不受影响。',
    label: '人民币金额',
    notApplicable: '只有外币的商务账目才能填写银行实扣金额。',
  },
  deleteTitle: '删除这笔账？',
  deleteMessage: '账目和票据将一并删除，且无法恢复。',
  deleteSharedMessage: '这笔账及其票据和评论将对所有成员删除，且无法恢复。',
  missing: {
    expense: {
      title: '这笔账已被删除',
      message: '它不再计入任何统计。',
    },
    ledger: {
      title: '这个账本已无法查看',
      message: '账本已被删除，或你已不再是它的成员。',
    },
  },
};
