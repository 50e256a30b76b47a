import type {Translation} from '../translation';

export const en = {
  title: 'Sharing',
  invite: 'Invite someone',
  role: 'Role',
  roleDescriptions: {
    viewer: 'Can view everything, like and comment',
    editor: 'Can view, add, edit and delete expenses',
  },
  shareLink: 'Share invite link',
  inviteHint:
    'Each link works for one person and expires in {{days}} days.\nMembers do not need Pro.',
  inviteText: 'Join my ledger “{{name}}” in Tallygoose: {{url}}',
  pendingInvites: 'Pending invites',
  expires: 'Expires {{time}}',
  cancelInvite: 'Cancel invite',
  members: 'Members',
  memberHint: 'Only the owner can invite people and change roles.',
  nameMissing: 'Set a display name so that members know who you are.',
  revoke: 'Remove from ledger',
  revokeTitle: 'Remove {{name}}?',
  revokeMessage:
    'The ledger will disappear from their devices. What they added stays here.',
  remove: 'Remove',
  leaveLedger: 'Leave this ledger',
  leaveTitle: 'Leave “{{name}}”?',
  leaveMessage:
    'It will disappear from your devices, and what you added stays in it. You will need a new invite to rejoin.',
  leave: 'Leave',
  join: {
    title: 'Join a ledger',
    link: 'Invite link',
    placeholder: 'Paste the link here',
    hint: 'Ask the ledger’s owner for an invite link.\nJoining is free.',
    invitedBy: '{{name}} invites you to join',
    action: 'Join',
    alreadyMember: 'You are already a member of',
    ownInviteHint: 'Send this link to the person you want to invite.',
    roleUnchangedHint:
      'An invite does not change your role. The owner can change it in Sharing.',
    open: 'Open ledger',
  },
};

export const zh: Translation<typeof en> = {
  title: '共享',
  invite: '邀请成员',
  role: '角色',
  roleDescriptions: {
    viewer: '可查看账目、点赞和评论',
    editor: '可添加、修改和删除账目',
  },
  shareLink: '分享邀请链接',
  inviteHint: '每个链接限一人使用，{{days}} 天内有效。\n成员无需购买 Pro。',
  inviteText: '邀请你加入我在鸿雁账的账本“{{name}}”：{{url}}',
  pendingInvites: '待接受的邀请',
  expires: '{{time}} 到期',
  cancelInvite: '取消邀请',
  members: '成员',
  memberHint: '只有所有者可以邀请成员、更改角色。',
  nameMissing: '设置一个昵称，方便其他成员认出你。',
  revoke: '移出账本',
  revokeTitle: '将 {{name}} 移出账本？',
  revokeMessage: '账本会从对方的设备上消失，对方记过的账仍会保留。',
  remove: '移出',
  leaveLedger: '退出这个账本',
  leaveTitle: '退出“{{name}}”？',
  leaveMessage:
    '账本会从你的设备上消失，你记过的账仍会保留。再次加入需要新的邀请。',
  leave: '退出',
  join: {
    title: '加入账本',
    link: '邀请链接',
    placeholder: '粘贴链接或整条消息',
    hint: '向账本的所有者要一个邀请链接，\n即可免费加入。',
    invitedBy: '{{name}} 邀请你加入',
    action: '加入',
    alreadyMember: '你已是这个账本的成员',
    ownInviteHint: '请把链接发给你想邀请的人。',
    roleUnchangedHint: '邀请不会改变你的角色，所有者可在“共享”中更改。',
    open: '打开账本',
  },
};
