import type {Translation} from '../translation';

export const en = {
  kinds: {
    personal: 'Personal',
    business: 'Business',
  },
  statuses: {
    pending: 'Pending',
    submitted: 'Submitted',
    reimbursed: 'Reimbursed',
  },
  refund: 'Refund',
  fields: {
    amount: 'Amount',
    currency: 'Currency',
    kind: 'Personal or Business',
    merchant: 'Merchant',
    date: 'Date',
    time: 'Time',
    category: 'Category',
    tags: 'Tags',
    note: 'Note',
  },
  rate: '1 {{currency}} = {{rate}} CNY',
};

export const zh: Translation<typeof en> = {
  kinds: {
    personal: '个人',
    business: '商务',
  },
  statuses: {
    pending: '待报销',
    submitted: '已提交',
    reimbursed: '已报销',
  },
  refund: '退款',
  fields: {
    amount: '金额',
    currency: '币种',
    kind: '个人或商务',
    merchant: '商户',
    date: '日期',
    time: '时间',
    category: '分类',
    tags: '标签',
    note: '备注',
  },
  rate: '1 {{currency}} = {{rate}} CNY',
};
