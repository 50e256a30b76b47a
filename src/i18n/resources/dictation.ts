import type {Translation} from '../translation';

export const en = {
  start: 'Speak',
  stop: 'Stop listening',
  cancel: 'Cancel voice input',
  listening: 'Listening…',
  failures: {
    unavailable:
      'This device cannot recognize speech offline. Use the microphone key on your keyboard instead.',
    languageNotInstalled:
      'English speech recognition is not on this device yet. Download it in the system settings, or use the microphone key on your keyboard.',
    permissionDenied:
      'Allow the microphone and speech recognition in the system settings, then try again.',
    noSpeech: 'Didn’t catch that. Tap the microphone and try again.',
    recognizerError: 'Speech recognition was interrupted. Try again.',
  },
};

export const zh: Translation<typeof en> = {
  start: '语音输入',
  stop: '说完了',
  cancel: '取消语音输入',
  listening: '正在听…',
  failures: {
    unavailable: '这台设备不支持离线语音识别，可以用键盘上的语音输入。',
    languageNotInstalled:
      '还没有下载中文离线语音包。请在系统设置中下载，或用键盘上的语音输入。',
    permissionDenied: '请在系统设置中开启麦克风和语音识别权限后重试。',
    noSpeech: '没有听清，请点麦克风再说一次。',
    recognizerError: '语音识别中断了，请重试。',
  },
};
