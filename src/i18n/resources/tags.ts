import type {Translation} from '../translation';

export const en = {
  builtIn: {
    trip: 'Trip',
    business_journey: 'Business journey',
    life_abroad: 'Life abroad',
  },
  create: 'New tag',
  name: 'Tag name',
  namePlaceholder: 'Dubai, January',
  tooMany: 'An expense can have up to {{limit}} tags.',
  pin: 'Pin a tag',
  pinHint: 'New drafts in this ledger get the pinned tag.',
  pinned: 'Tagging new drafts: {{tag}}',
  unpin: 'Unpin',
};

export const zh: Translation<typeof en> = {
  builtIn: {
    trip: '旅行',
    business_journey: '出差',
    life_abroad: '海外生活',
  },
  create: '新标签',
  name: '标签名称',
  namePlaceholder: '例如：一月迪拜行',
  tooMany: '每笔账最多 {{limit}} 个标签。',
  pin: '固定标签',
  pinHint: '这个账本的新草稿会自动带上固定的标签。',
  pinned: '新草稿自动带上标签：{{tag}}',
  unpin: '取消固定',
};
