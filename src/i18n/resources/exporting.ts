import type {Translation} from '../translation';

export const en = {
  title: 'Export',
  exportWorkbook: 'Export workbook',
  steps: {
    preparing: 'Preparing…',
    downloading: 'Downloading receipts…',
    writing: 'Writing files…',
  },
  ready: 'Exported',
  shareAgain: 'Share again',
  outdated: 'This export lacks the latest changes',
  exportAgain: 'Export again',
  incomplete_one: 'Not exported: 1 expense has an unavailable receipt',
  incomplete_other:
    'Not exported: {{count}} expenses have unavailable receipts',
  deselect_one: 'Deselect it',
  deselect_other: 'Deselect them',
  errors: {
    empty: 'There are no expenses to export.',
    tooManyReceipts:
      'A package holds up to {{limit, number}} receipts, and this one has {{total, number}}. Narrow the date range.',
    tooManyExpenses:
      'A package holds up to {{limit, number}} expenses, and this one has {{total, number}}. Narrow the date range.',
    tooLarge: 'This package would exceed 4 GB. Narrow the date range.',
    failed:
      'Not exported. Check that this device has free storage, then try again.',
    shareFailed: 'The file could not be shared. Export it again.',
  },
};

export const zh: Translation<typeof en> = {
  title: '导出',
  exportWorkbook: '导出表格',
  steps: {
    preparing: '正在准备…',
    downloading: '正在下载票据…',
    writing: '正在生成文件…',
  },
  ready: '已导出',
  shareAgain: '再次分享',
  outdated: '导出后内容有改动',
  exportAgain: '重新导出',
  incomplete_other: '未能导出：有 {{count}} 笔账的票据无法获取',
  deselect_other: '取消勾选',
  errors: {
    empty: '没有可以导出的账目。',
    tooManyReceipts:
      '一次最多导出 {{limit, number}} 张票据，当前有 {{total, number}} 张。请缩小日期范围。',
    tooManyExpenses:
      '一次最多导出 {{limit, number}} 笔账，当前有 {{total, number}} 笔。请缩小日期范围。',
    tooLarge: '压缩包将超过 4 GB，请缩小日期范围。',
    failed: '未能导出。请检查设备存储空间后重试。',
    shareFailed: '文件分享失败，请重新导出。',
  },
};
