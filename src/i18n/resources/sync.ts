import type {Translation} from '../translation';

export const en = {
  accountDeleted: 'Your account has been deleted.',
  accountDeletedWithoutRevocation:
    'Your account has been deleted. To finish, remove Tallygoose under “Sign in with Apple” in your Apple Account settings.',
  deletionReverted:
    'What you deleted from “{{name}}” is back, because you can no longer edit that ledger.',
  ledgerRemoved: {
    revoked: 'You are no longer a member of “{{name}}”.',
    deleted: '“{{name}}” has been deleted.',
  },
  errors: {
    offline: 'You are offline. Connect to the internet, then try again.',
    unreachable:
      'The server cannot be reached right now. Try again in a moment.',
    rateLimited: 'Too many requests. Wait a minute, then try again.',
    updateRequired:
      'Update Tallygoose to keep syncing and sharing. Your expenses are safe on this device.',
    notConfigured: 'This feature is not available on the server yet.',
    signInRequired: 'Sign in from Settings to continue.',
    signInFailed: 'Sign-in failed. Try again.',
    signInUnavailable: {
      apple:
        'Sign in to your Apple Account in this device’s settings, then try again.',
      google:
        'Signing in needs Google Play services and a Google account on this device. You can keep recording expenses without it.',
    },
    displayNameMissing: 'Enter the name that your family will see.',
    revoked: 'You are no longer a member of this ledger.',
    ledgerDeleted: 'This ledger has been deleted.',
    ledgerNotSynced:
      'This ledger is not on the server yet. Try again after it has synced.',
    participantNotFound: 'This person is no longer a member of the ledger.',
    participantLimit:
      'This ledger is full: it can have up to {{limit}} members.',
    inviteLimit:
      'A ledger can have up to {{limit}} pending invites. Cancel one first.',
    inviteLinkInvalid:
      'This is not a Tallygoose invite. Copy the whole link, then paste it again.',
    inviteNotFound: 'This invite is no longer valid. Ask for a new one.',
    inviteExpired: 'This invite has expired. Ask for a new one.',
    inviteUsed:
      'This invite has already been used. If you joined with it, the ledger is in your account. Otherwise, ask for a new one.',
    receiptNotUploaded:
      'This receipt has not been uploaded yet. It will appear once the device that added it is online.',
    receiptUnreadable: 'This receipt’s file is damaged and cannot be shown.',
  },
};

export const zh: Translation<typeof en> = {
  accountDeleted: '账号已注销。',
  accountDeletedWithoutRevocation:
    '账号已注销。请再到 Apple 账户设置的“通过 Apple 登录”中移除鸿雁账。',
  deletionReverted: '你已不能编辑“{{name}}”，之前删除的内容已恢复。',
  ledgerRemoved: {
    revoked: '你已不再是“{{name}}”的成员。',
    deleted: '“{{name}}”已被删除。',
  },
  errors: {
    offline: '当前没有网络，请联网后重试。',
    unreachable: '暂时连不上服务器，请稍后重试。',
    rateLimited: '操作太频繁了，请一分钟后再试。',
    updateRequired: '请更新鸿雁账以继续同步和共享，本机的账目不受影响。',
    notConfigured: '服务器暂未开通此功能。',
    signInRequired: '请先到“设置”中登录。',
    signInFailed: '登录没有成功，请重试。',
    signInUnavailable: {
      apple: '请先在系统设置中登录 Apple 账户，然后重试。',
      google:
        '登录需要本机装有 Google Play 服务并已添加 Google 账号。不登录也可以照常记账。',
    },
    displayNameMissing: '请填写昵称，方便家人认出你。',
    revoked: '你已不再是这个账本的成员。',
    ledgerDeleted: '这个账本已被删除。',
    ledgerNotSynced: '这个账本还没有同步到服务器，请同步完成后再试。',
    participantNotFound: '对方已不在这个账本中。',
    participantLimit: '账本成员已满，最多 {{limit}} 人。',
    inviteLimit: '每个账本最多有 {{limit}} 个待接受的邀请，请先取消一个。',
    inviteLinkInvalid: '这不是鸿雁账的邀请链接，请复制完整链接后重新粘贴。',
    inviteNotFound: '邀请已失效，请让对方重新邀请。',
    inviteExpired: '邀请已过期，请让对方重新邀请。',
    inviteUsed:
      '邀请已被使用。如果你已用它加入，账本就在你的账号里；否则请让对方重新邀请。',
    receiptNotUploaded: '这张票据还没有上传，添加它的设备联网后就能看到。',
    receiptUnreadable: '这张票据的文件已损坏，无法显示。',
  },
};
