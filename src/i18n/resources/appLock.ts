import type {Translation} from '../translation';

export const en = {
  title: 'App lock',
  description:
    'Unlock with your face, fingerprint or passcode. Widgets hide amounts.',
  locked: 'Tallygoose is locked',
  unlock: 'Unlock',
  prompt: 'Unlock Tallygoose',
  unavailable: 'Set a passcode on this device first.',
};

export const zh: Translation<typeof en> = {
  title: '应用锁',
  description: '打开时需验证面容、指纹或密码，小组件不显示金额',
  locked: '鸿雁账已锁定',
  unlock: '解锁',
  prompt: '解锁鸿雁账',
  unavailable: '请先为这台设备设置锁屏密码。',
};
