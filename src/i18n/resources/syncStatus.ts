import type {Translation} from '../translation';

export const en = {
  title: 'Sync',
  synced: 'Synced · {{time}}',
  syncing: 'Syncing…',
  progress:
    'Syncing {{completedCount, number}} of {{totalCount, number}} items…',
  backlog_one: '{{count}} change not synced',
  backlog_other: '{{count, number}} changes not synced',
  problems: {
    offline: 'Offline',
    unreachable: 'Cannot reach the server',
    needs_sign_in: 'Sign-in needed',
    needs_update: 'Update needed',
    storage_failed: 'Storage is full',
  },
  banners: {
    needs_sign_in: 'Sign in again to keep syncing',
    needs_update: 'Update Tallygoose to keep syncing',
    storage_failed: 'Free up storage on this device to keep syncing',
  },
  ledgerProblems: {
    unavailable: '“{{name}}” will sync again when its owner opens the app',
    ledger_limit:
      '“{{name}}” cannot sync: you already have {{limit}} ledgers. Delete one first.',
    storage_limit:
      'Receipts in “{{name}}” cannot sync: its owner’s {{gigabytes, number(maximumSignificantDigits: 3)}}\u00a0GB of cloud storage is full',
    own_storage_limit:
      'Your {{gigabytes, number(maximumSignificantDigits: 3)}}\u00a0GB of cloud storage is full. Remove some old receipts.',
  },
};

export const zh: Translation<typeof en> = {
  title: '同步',
  synced: '已同步 · {{time}}',
  syncing: '正在同步…',
  progress: '正在同步 {{completedCount, number}} / {{totalCount, number}} 项…',
  backlog_other: '{{count, number}} 项修改待同步',
  problems: {
    offline: '离线',
    unreachable: '无法连接服务器',
    needs_sign_in: '登录已过期',
    needs_update: '需要更新',
    storage_failed: '存储空间不足',
  },
  banners: {
    needs_sign_in: '请重新登录以继续同步',
    needs_update: '请更新鸿雁账以继续同步',
    storage_failed: '请清理本机存储空间以继续同步',
  },
  ledgerProblems: {
    unavailable: '“{{name}}”暂停同步，所有者打开应用后即可恢复',
    ledger_limit: '“{{name}}”无法同步：账本已满 {{limit}} 个，请先删除一个',
    storage_limit:
      '所有者的 {{gigabytes, number(maximumSignificantDigits: 3)}}\u00a0GB 云空间已满，“{{name}}”的票据无法同步',
    own_storage_limit:
      '{{gigabytes, number(maximumSignificantDigits: 3)}}\u00a0GB 云空间已满，移除旧票据后才能同步新票据',
  },
};
