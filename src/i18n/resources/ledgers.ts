import type {Translation} from '../translation';

export const en = {
  title: 'Ledgers',
  tagline: 'Turn a sentence or a receipt into an expense in CNY, even offline.',
  createFirst: 'Create your first ledger',
  createTitle: 'New ledger',
  create: 'Create',
  name: 'Ledger name',
  namePlaceholder: 'Family, Work trips…',
  nameMissing: 'Enter a name for the ledger.',
  rename: 'Rename',
  renameTitle: 'Rename ledger',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage:
    'Its expenses and receipts will be deleted. This cannot be undone.',
  deleteSharedMessage:
    'Its expenses and receipts will be deleted for every member. This cannot be undone.',
  options: 'Options for {{name}}',
  owned: 'My ledgers',
  sharedWithMe: 'Shared with me',
  private: 'Private',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  tooMany: 'You can have up to {{limit}} ledgers. Delete one first.',
  roles: {
    owner: 'Owner',
    editor: 'Editor',
    viewer: 'Viewer',
  },
};

export const zh: Translation<typeof en> = {
  title: '账本',
  tagline: '一句话、一张小票，就记好一笔账。\n自动折合人民币，离线也能用。',
  createFirst: '创建第一个账本',
  createTitle: '新建账本',
  create: '创建',
  name: '账本名称',
  namePlaceholder: '例如：家庭账本、出差',
  nameMissing: '请填写账本名称。',
  rename: '重命名',
  renameTitle: '重命名账本',
  deleteTitle: '删除“{{name}}”？',
  deleteMessage: '账本中的账目和票据将一并删除，且无法恢复。',
  deleteSharedMessage: '账本中的账目和票据将对所有成员删除，且无法恢复。',
  options: '“{{name}}”的更多操作',
  owned: '我的账本',
  sharedWithMe: '共享给我的',
  private: '仅自己可见',
  memberCount_other: '{{count}} 位成员',
  tooMany: '最多只能有 {{limit}} 个账本，请先删除一个。',
  roles: {
    owner: '所有者',
    editor: '编辑者',
    viewer: '查看者',
  },
};
