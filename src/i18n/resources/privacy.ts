import type {Translation} from '../translation';

/** docs/privacy-policy.md has the same text; privacy.test.ts compares them. */
export const en = {
  title: 'Privacy policy',
  sections: {
    summary: {
      title: 'In short',
      text: 'Tallygoose has no advertising, analytics, tracking or crash reporting. Your data stays on your device unless you turn on sync or send something to AI Boost.',
    },
    device: {
      title: 'On your device',
      text: 'Sentences, speech and receipts are read on the device, and audio is never stored or sent. Photos are stored without their location. Chat messages and drafts are never synced. Your device’s own backup may include your ledgers.',
    },
    signedOut: {
      title: 'Without an account',
      text: 'The app asks our server for the day’s exchange rates. That request says nothing about you or your expenses. If you open an invite, its link is sent to show you the ledger’s name.',
    },
    account: {
      title: 'When you sign in',
      text: 'Our server receives an identity token from Apple or Google. It keeps an account number derived from it, your display name, your sessions and, for Apple, a token with which it ends the sign-in when you delete your account. It does not keep your email address.',
    },
    sync: {
      title: 'What sync sends',
      text: 'Your ledgers’ names and members; every field of your confirmed expenses, including the time zone offset; their receipts and the text read from them; comments and likes. Our server stores these for your other devices and for the members of each ledger. They are encrypted in transit, but not end to end.',
    },
    aiBoost: {
      title: 'What AI Boost sends',
      text: 'Nothing, until you choose Send for one draft. Then: its message, the time and time zone offset of that message, the first page of its first receipt, and the text read from that receipt, all of which you see first. Our server passes them, without your account, to the AI service that its operator has chosen, whose own terms apply. It keeps only the number of your requests on that day.',
    },
    purchase: {
      title: 'Buying Pro',
      text: 'Apple or Google handles the payment. When you use AI Boost, our server receives the store’s receipt and keeps the purchase’s number and whether it was refunded.',
    },
    logs: {
      title: 'Server logs',
      text: 'Logs hold no expense content, tokens or invite links. The server uses your IP address to limit excessive requests. The id of a deleted account is logged, so that it can be deleted again after a backup is restored.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Deleting an expense or a ledger also erases it, with its receipts, on the server and on members’ devices. Deleting your account in Settings erases the ledgers that you own, and your name in the others; what you added to those stays. Server backups hold erased data until the operator replaces them.',
    },
  },
};

export const zh: Translation<typeof en> = {
  title: '隐私政策',
  sections: {
    summary: {
      title: '概要',
      text: '鸿雁账没有广告，也不做数据分析、行为追踪或崩溃上报。除非你开启同步或使用 AI 增强，数据只保存在你的设备上。',
    },
    device: {
      title: '在你的设备上',
      text: '文字、语音和票据都在本机识别，录音不会保存，也不会上传。照片保存时会去除位置信息。记账页的消息和草稿从不同步。设备自带的系统备份可能包含你的账本。',
    },
    signedOut: {
      title: '未登录时',
      text: '应用会向我们的服务器获取当天的汇率，该请求不含任何与你或你的账目有关的信息。打开邀请时，会发送邀请链接，以便向你显示账本名称。',
    },
    account: {
      title: '登录时',
      text: '服务器会收到 Apple 或 Google 签发的身份令牌，并保存由它生成的账号编号、你的昵称和登录会话；使用 Apple 登录时，还会保存一个用于在注销账号时撤销授权的令牌。我们不保存你的电子邮箱。',
    },
    sync: {
      title: '同步会发送什么',
      text: '账本的名称和成员；已确认账目的全部字段（含时区）；票据及从中识别出的文字；评论和点赞。服务器保存这些内容，供你的其他设备和各账本的成员使用。传输过程已加密，但不是端到端加密。',
    },
    aiBoost: {
      title: 'AI 增强会发送什么',
      text: '只有你对某条草稿点了“发送”，才会发送：这条草稿的消息、消息的时间和时区、第一张票据的首页，以及从该票据中识别出的文字。这些内容都会先给你过目。服务器将其转交给运营方选定的 AI 服务（适用该服务自己的条款），不附带你的账号信息，只记录你当天的使用次数。',
    },
    purchase: {
      title: '购买 Pro',
      text: '付款由 Apple 或 Google 处理。使用 AI 增强时，服务器会收到商店的购买凭证，并保存购买编号及是否已退款。',
    },
    logs: {
      title: '服务器日志',
      text: '日志不含账目内容、令牌或邀请链接。服务器会根据 IP 地址限制过于频繁的请求。已注销账号的编号会记入日志，以便在恢复备份后再次删除。',
    },
    deletion: {
      title: '删除数据',
      text: '删除账目或账本后，服务器和各成员设备上的相应内容及票据也会一并清除。在设置中注销账号，会清除你拥有的账本，以及你在其他账本中的昵称；你在那些账本中添加的内容会保留。已清除的数据会留在服务器备份中，直到运营方替换这些备份。',
    },
  },
};
