import type {Translation} from '../translation';

export const en = {
  emptyWidget: 'Open Tallygoose to see your spending here.',
  sharedFileName: 'Shared file',
  shareFailed:
    'What you shared could not be read. Save it first, then add it in Chat.',
};

export const zh: Translation<typeof en> = {
  emptyWidget: '打开鸿雁账，支出就会显示在这里。',
  sharedFileName: '分享的文件',
  shareFailed: '无法读取分享的内容。请先保存，再到记账页添加。',
};
