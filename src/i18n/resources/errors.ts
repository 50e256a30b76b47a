import type {Translation} from '../translation';

export const en = {
  title: 'Something went wrong',
  screenFailed: 'This screen could not be shown.\nYour expenses are safe.',
  backToLedgers: 'Back to ledgers',
  startFailedTitle: 'Ledgers could not be opened',
  startFailed: 'Free up some storage on this device, then try again.',
  databaseInUseTitle: 'One window at a time',
  databaseInUse:
    'Tallygoose is already open in another window. Close that one, then try again.',
  newerFormatTitle: 'Update needed',
  newerFormat:
    'Your ledgers are safe, but a newer version of Tallygoose saved them. Update it in your app store to open them.',
  loadFailed: 'This could not be loaded.\nYour expenses are safe.',
  saveFailed:
    'Not saved. Check that this device has free storage, then try again.',
  forbidden: 'You no longer have permission to do this in this ledger.',
  deleted: 'This has already been deleted.',
  textTooLong: 'Too long: the limit is {{limit, number}} characters.',
};

export const zh: Translation<typeof en> = {
  title: '出了点问题',
  screenFailed: '这个页面暂时无法显示，你的账目不受影响。',
  backToLedgers: '返回账本列表',
  startFailedTitle: '无法打开账本',
  startFailed: '请清理本机存储空间后重试。',
  databaseInUseTitle: '只能打开一个窗口',
  databaseInUse: '鸿雁账已在另一个窗口中打开。\n请关闭那个窗口后重试。',
  newerFormatTitle: '需要更新',
  newerFormat: '账本由新版鸿雁账保存，数据完好。\n请到应用商店更新后再打开。',
  loadFailed: '内容加载失败，你的账目不受影响。',
  saveFailed: '未能保存。请检查设备存储空间后重试。',
  forbidden: '你在这个账本中已没有此操作的权限。',
  deleted: '这条内容已被删除。',
  textTooLong: '内容太长了，最多 {{limit, number}} 个字。',
};
