import type {Translation} from '../translation';

export const en = {
  title: 'AI Boost',
  settingHint:
    'Turning on AI Boost sends nothing. It adds a button to drafts, and asks before each request.',
  disclosure: {
    title: 'Send this to AI Boost?',
    message:
      'Only the following goes to our server, which passes it to an AI service and keeps no copy.',
    signIn:
      'You will be asked to sign in first. Your ledgers are not uploaded.',
    text: 'Your message',
    image: 'Image',
    recognizedText: 'Text read from the file',
    time: 'Time of the message',
  },
  running: 'AI Boost is reading…',
  changed: 'Changed by AI Boost',
  unchanged: 'AI Boost found nothing to change',
  change: '{{field}}: {{oldValue}} → {{newValue}}',
  emptyValue: 'empty',
  errors: {
    failed: 'AI Boost could not read this. Your draft is unchanged.',
    offline: 'AI Boost needs a connection. Your draft is unchanged.',
    dailyLimit:
      'You have reached today’s AI Boost limit. Your draft is unchanged.',
    notOffered: 'This server does not offer AI Boost. Your draft is unchanged.',
    proRequired: 'AI Boost needs Pro. Buy or restore it in Settings.',
    invalidPurchase: 'Your Pro purchase could not be verified.',
    purchaseInUse: 'This Pro purchase belongs to another account.',
    purchaseRefunded: 'This Pro purchase has been refunded.',
  },
};

export const zh: Translation<typeof en> = {
  title: 'AI 增强',
  settingHint:
    '开启后不会自动发送任何内容，只会在草稿上增加一个按钮；每次发送前都会征求你的同意。',
  disclosure: {
    title: '发送给 AI 识别？',
    message: '只有以下内容会经我们的服务器转交给 AI 服务，服务器不会留存。',
    signIn: '需要先登录，登录不会上传账本。',
    text: '你的消息',
    image: '图片',
    recognizedText: '从文件中识别出的文字',
    time: '消息的发送时间',
  },
  running: 'AI 正在识别…',
  changed: 'AI 修改了以下内容',
  unchanged: 'AI 没有发现需要修改的地方',
  change: '{{field}}：{{oldValue}} → {{newValue}}',
  emptyValue: '未填',
  errors: {
    failed: 'AI 未能识别，草稿保持不变。',
    offline: 'AI 增强需要联网，草稿保持不变。',
    dailyLimit: '今天的 AI 增强次数已用完，草稿保持不变。',
    notOffered: '当前服务器未提供 AI 增强，草稿保持不变。',
    proRequired: 'AI 增强需要 Pro，请在设置中购买或恢复购买。',
    invalidPurchase: '无法验证你的 Pro 购买记录。',
    purchaseInUse: '这笔 Pro 购买已绑定其他账号。',
    purchaseRefunded: '这笔 Pro 购买已退款。',
  },
};
