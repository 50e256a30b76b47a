import type {Translation} from '../translation';

export const en = {
  section: 'Account',
  turnOnSync: 'Turn on sync',
  syncBenefit: 'Use your ledgers on other devices and share them',
  uploadSummary:
    'These will be uploaded to our server, for your devices and the people you invite. Chat messages and drafts stay on this device.',
  emptyUploadSummary:
    'Your ledgers, expenses and receipts will be stored on our server, for your devices and the people you share with. Chat messages and drafts stay on this device.',
  inventory: {
    ledgerCount: 'Ledgers',
    expenseCount: 'Expenses',
    attachmentCount: 'Receipts',
  },
  megabytes: '{{megabytes, number}} MB',
  signIn: 'Sign in',
  signInWith: {apple: 'Sign in with Apple', google: 'Sign in with Google'},
  displayName: 'Display name',
  displayNameMissing: 'Not set',
  syncNow: 'Sync now',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessages: {
    synced:
      'Your ledgers and chat messages will be removed from this device. Sign in again to get the ledgers back.',
    deviceOnly:
      'Some changes or drafts exist only on this device. They stay here, hidden, until you sign in to this account again.',
    local: 'Your ledgers stay on this device.',
  },
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'The synced ledgers that you own will be deleted on every device and for every member, and your name will be removed from ledgers shared with you. This cannot be undone.',
};

export const zh: Translation<typeof en> = {
  section: '账号',
  turnOnSync: '开启同步',
  syncBenefit: '在其他设备上使用账本，并与家人共享',
  uploadSummary:
    '以下内容将上传到我们的服务器，供你的设备和你邀请的人使用。记账页的消息和草稿只留在本机。',
  emptyUploadSummary:
    '账本、账目和票据将保存在我们的服务器上，供你的设备和共享成员使用。记账页的消息和草稿只留在本机。',
  inventory: {
    ledgerCount: '账本',
    expenseCount: '账目',
    attachmentCount: '票据',
  },
  megabytes: '{{megabytes, number}} MB',
  signIn: '登录',
  signInWith: {apple: '通过 Apple 登录', google: '使用 Google 账号登录'},
  displayName: '昵称',
  displayNameMissing: '未设置',
  syncNow: '立即同步',
  signOut: '退出登录',
  signOutTitle: '退出登录？',
  signOutMessages: {
    synced: '账本和记账页的消息将从本机移除。再次登录后，账本会恢复。',
    deviceOnly:
      '有些修改或草稿只存在于本机。它们会保留在本机，再次登录这个账号后即可查看。',
    local: '账本会保留在本机。',
  },
  delete: '注销账号',
  deleteTitle: '注销账号？',
  deleteMessage:
    '你拥有的已同步账本将从所有设备和所有成员处删除，你的昵称也会从其他账本中移除。此操作无法撤销。',
};
