import type {Translation} from '../translation';

export const en = {
  chooseLedger: 'Show expenses from',
  allLedgers: 'All ledgers',
  sharedLedgers: 'Shared ledgers',
  filters: 'Filter',
  family: 'Family',
  removeFilter: 'Remove filter',
  results: 'Results',
  counting: 'Counting…',
  expenseCount_one: '{{count, number}} expense',
  expenseCount_other: '{{count, number}} expenses',
  notSynced: 'Not synced',
  search: {
    label: 'Search',
    placeholder: 'Merchant, amount, note or receipt',
    clear: 'Clear search',
    close: 'Close search',
  },
  recordExpense: 'Record an expense',
  searchAllLedgers: 'Search all ledgers',
  empty: {
    ledger: {
      title: 'No expenses yet',
      message: 'Every confirmed expense appears here automatically.',
    },
    family: {
      title: 'No family spending yet',
      message:
        'Expenses from shared ledgers appear here. Invite your family to a ledger to get started.',
    },
    tag: {
      title: 'No expenses with this tag',
      message:
        'Add the tag when you edit an expense, or pin it in Chat for the whole trip.',
    },
    selection: {
      title: 'No matching expenses',
      message: 'Remove the filter to see the others.',
    },
    search: {
      title: 'Nothing found',
      message:
        'Try a merchant, a tag, a category, an amount, or a word from a note or receipt.',
    },
  },
};

export const zh: Translation<typeof en> = {
  chooseLedger: '选择账本',
  allLedgers: '全部账本',
  sharedLedgers: '共享账本',
  filters: '筛选',
  family: '家庭',
  removeFilter: '清除筛选',
  results: '筛选结果',
  counting: '正在统计…',
  expenseCount_other: '共 {{count, number}} 笔',
  notSynced: '待同步',
  search: {
    label: '搜索',
    placeholder: '商户、金额、备注或票据内容',
    clear: '清空搜索内容',
    close: '关闭搜索',
  },
  recordExpense: '去记一笔',
  searchAllLedgers: '在全部账本中搜索',
  empty: {
    ledger: {
      title: '还没有账目',
      message: '每确认一笔账，都会自动出现在这里。',
    },
    family: {
      title: '还没有家庭账目',
      message: '共享账本里的账目会显示在这里。邀请家人一起记账吧。',
    },
    tag: {
      title: '这个标签下还没有账目',
      message: '编辑账目时可以加上标签，也可以在记账页固定标签，全程自动带上。',
    },
    selection: {
      title: '没有符合条件的账目',
      message: '清除筛选即可查看其他账目。',
    },
    search: {
      title: '没有找到相关账目',
      message: '换个商户、标签、分类、金额，或备注和票据里的词试试。',
    },
  },
};
