import type {Translation} from '../translation';

export const en = {
  title: 'Add to which ledger?',
  fileCount_one: '1 file',
  fileCount_other: '{{count}} files',
  postponed: 'Kept for later. You will be asked again next time.',
  needsLedger: 'Create a ledger, and what you shared will be added to it.',
};

export const zh: Translation<typeof en> = {
  title: '记到哪个账本？',
  fileCount_other: '{{count}} 个文件',
  postponed: '已保留，下次打开时再选。',
  needsLedger: '先创建一个账本，分享的内容会自动添加进去。',
};
