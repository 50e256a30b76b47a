import type {Translation} from '../translation';

export const en = {
  section: 'Pro',
  title: 'Tallygoose Pro',
  badge: 'PRO',
  active: 'Active',
  upgrade: 'Upgrade',
  headline: 'A second look at tricky receipts',
  benefits: {
    recognition: {
      title: 'AI Boost',
      description: 'Reads handwriting, faded print and more languages.',
    },
    consent: {
      title: 'You decide each time',
      description:
        'See exactly what will be sent before it leaves your device.',
    },
    payment: {
      title: 'Pay once',
      description: 'No subscription. A daily limit applies to AI Boost.',
    },
  },
  freeFeatures: 'Everything else is free, including sync, sharing and export.',
  purchase: 'Buy Pro for {{price}}',
  restore: 'Restore purchase',
  owned: 'You have Pro. Thank you!',
  storeUnreachable:
    'The app store could not be reached. Check your connection.',
  outcomes: {
    pending:
      'The payment is waiting for approval. Pro starts as soon as it completes.',
    cancelled: 'The purchase was cancelled. You were not charged.',
    unavailable: 'Purchases are not available on this device.',
    failed:
      'The purchase did not go through. Try again, or restore it if you were charged.',
    notOwned: 'No Pro purchase was found for this store account.',
  },
};

export const zh: Translation<typeof en> = {
  section: 'Pro',
  title: '鸿雁账 Pro',
  badge: 'PRO',
  active: '已开通',
  upgrade: '升级',
  headline: '难认的票据，让 AI 再看一遍',
  benefits: {
    recognition: {
      title: 'AI 增强',
      description: '能识别手写、褪色和本机读不出的文字。',
    },
    consent: {
      title: '每次都由你决定',
      description: '要发送的内容，都会先给你过目。',
    },
    payment: {
      title: '一次买断',
      description: '无需订阅。AI 增强有每日次数上限。',
    },
  },
  freeFeatures: '同步、共享、导出等其他功能全部免费。',
  purchase: '以 {{price}} 购买 Pro',
  restore: '恢复购买',
  owned: '你已开通 Pro，感谢支持！',
  storeUnreachable: '无法连接应用商店，请检查网络。',
  outcomes: {
    pending: '付款正在等待批准，完成后会自动开通 Pro。',
    cancelled: '已取消购买，没有扣款。',
    unavailable: '这台设备无法进行应用内购买。',
    failed: '购买未成功。请重试；如已扣款，请点“恢复购买”。',
    notOwned: '当前商店账号没有购买过 Pro。',
  },
};
