/** The texts that the system shows for the app, by language, in the format of the app config's `locales`. */
module.exports = {
  NATIVE_TEXTS: {
    en: {
      ios: {
        CFBundleDisplayName: 'Tallygoose',
        NSCameraUsageDescription:
          'Photograph a receipt or invoice to turn it into an expense.',
        NSFaceIDUsageDescription:
          'Unlock your ledgers with Face ID when the app lock is on.',
        NSMicrophoneUsageDescription:
          'Say an expense instead of typing it. The audio never leaves this device.',
        NSPhotoLibraryUsageDescription:
          'Choose receipts and payment screenshots to turn them into expenses.',
        NSSpeechRecognitionUsageDescription:
          'Tallygoose turns what you say into text on this device, without sending it anywhere.',
      },
      android: {
        app_name: 'Tallygoose',
        widget_description:
          'Personal and business spending for today, this week and this month.',
        widget_label: 'Spending',
      },
    },
    'zh-Hans': {
      ios: {
        CFBundleDisplayName: '鸿雁账',
        NSCameraUsageDescription: '用于拍摄小票或发票，识别后生成账目。',
        NSFaceIDUsageDescription: '开启应用锁后，用面容 ID 解锁你的账本。',
        NSMicrophoneUsageDescription: '用于语音记账，录音不会离开本机。',
        NSPhotoLibraryUsageDescription:
          '用于选择小票和支付截图，识别后生成账目。',
        NSSpeechRecognitionUsageDescription:
          '用于在本机把语音转成文字，不会上传。',
      },
      android: {
        app_name: '鸿雁账',
        widget_description: '今日、本周和本月的个人与商务支出。',
        widget_label: '支出概览',
      },
    },
  },
};
