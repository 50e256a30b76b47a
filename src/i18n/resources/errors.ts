import type {Translation} from '../translation';

export const en = {
  title: 'Something went wrong',
  screenFailed: 'This screen could not be shown. Your expenses are safe.',
  backToLedgers: 'Back to ledgers',
  startFailed:
    'Tallygoose could not open your ledgers. Free up some storage on this device, then try again.',
  databaseInUse:
    'Tallygoose is already open in another window. Close that one, then try again.',
  newerFormat:
    'Your ledgers were saved by a newer version of Tallygoose. Update the app to open them.',
  loadFailed: 'This could not be loaded. Your expenses are safe.',
  saveFailed:
    'Not saved. Check that this device has free storage, then try again.',
  forbidden: 'You no longer have permission to do this in this ledger.',
  deleted: 'This has been deleted in the meantime.',
  textTooLong: 'Too long: the limit is {{limit, number}} characters.',
};

export const zh: Translation<typeof en> = {
  title: '出了点问题',
  screenFailed: '这个页面暂时无法显示，你的账目不受影响。',
  backToLedgers: '返回账本列表',
  startFailed: '鸿雁账无法打开账本。请清理一些存储空间后重试。',
  databaseInUse: '鸿雁账已在另一个窗口中打开，请先关闭那个窗口再重试。',
  newerFormat: '账本由更新版本的鸿雁账保存，请先更新应用。',
  loadFailed: '内容加载失败，你的账目不受影响。',
  saveFailed: '未能保存。请检查设备存储空间后重试。',
  forbidden: '你在这个账本中已没有此操作的权限。',
  deleted: '这条内容已被删除。',
  textTooLong: '内容太长了，最多 {{limit}} 个字。',
};
