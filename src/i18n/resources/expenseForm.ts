import type {Translation} from '../translation';

export const en = {
  editDraft: 'Edit draft',
  editExpense: 'Edit expense',
  saveDraft: 'Keep draft',
  merchantPlaceholder: 'Who you paid',
  refundHint: 'Subtracted from your totals',
  missing: {
    amount: 'Enter the amount.',
    currency: 'Choose a currency.',
    rate: 'Enter the exchange rate.',
    kind: 'Choose Personal or Business.',
  },
  flags: {
    amount: 'Check the amount',
    currency: 'Check the currency',
    occurredAt: 'Check the date and time',
    missingAmount: 'How much was it?',
    missingCurrency: 'Which currency?',
  },
  amountErrors: {
    malformed: 'Enter a number, such as 12.50.',
    zero: 'The amount cannot be zero.',
    tooManyDecimals: 'Use at most two decimal places.',
    tooLarge: 'The amount and its CNY value must be under one trillion.',
  },
  manualRate: {
    title: 'No saved rate for {{currency}}. Enter one.',
    label: 'Exchange rate',
    prefix: '1 {{currency}} =',
    invalid: 'Enter a rate above zero, such as 1.92.',
  },
  recalculated:
    'Recalculated at the current rate:\n{{oldAmount}} → {{newAmount}}',
  settledAmountCleared: 'Saving clears “{{title}}” ({{amount}}).',
  kindLocked: 'Move this expense back to Pending before making it Personal.',
  discardTitle: 'Discard your changes?',
  discardMessage: 'Your changes have not been saved.',
  keepEditing: 'Keep editing',
};

export const zh: Translation<typeof en> = {
  editDraft: '编辑草稿',
  editExpense: '编辑账目',
  saveDraft: '存草稿',
  merchantPlaceholder: '付给了谁',
  refundHint: '金额会从总支出中扣除',
  missing: {
    amount: '请填写金额。',
    currency: '请选择币种。',
    rate: '请填写汇率。',
    kind: '请选择个人或商务。',
  },
  flags: {
    amount: '请核对金额',
    currency: '请核对币种',
    occurredAt: '请核对日期和时间',
    missingAmount: '花了多少钱？',
    missingCurrency: '是什么币种？',
  },
  amountErrors: {
    malformed: '请输入数字，例如 12.50。',
    zero: '金额不能为 0。',
    tooManyDecimals: '金额最多两位小数。',
    tooLarge: '金额及折合人民币都须小于一万亿。',
  },
  manualRate: {
    title: '缺少 {{currency}} 汇率，请手动填写',
    label: '汇率',
    prefix: '1 {{currency}} =',
    invalid: '请输入大于 0 的汇率，例如 1.92。',
  },
  recalculated: '将按当前汇率重新折算：\n{{oldAmount}} → {{newAmount}}',
  settledAmountCleared: '保存后，{{title}} {{amount}} 会被清除。',
  kindLocked: '这笔账已进入报销流程，退回“待报销”后才能改为个人。',
  discardTitle: '放弃修改？',
  discardMessage: '刚才的修改还没有保存。',
  keepEditing: '继续编辑',
};
