/** The source of ios/ and android/: run `npm run prebuild` after a change. docs/phone-builds.md lists the variables. */
import type {ExpoConfig} from 'expo/config';
import type {WithAndroidWidgetsParams} from 'react-native-android-widget';
import {version} from './package.json';
import {BRAND_COLOR, DARK_BRAND_COLOR} from './plugins/brand';
import {NATIVE_TEXTS} from './plugins/nativeTexts';
import {PRIVACY_MANIFEST} from './plugins/privacyManifest';
import type {BuildConfig} from './src/platform/native/buildConfig';

const {
  API_URL = 'https://tallygoose.example',
  APP_ID = 'com.tallygoose.app',
  APPLE_TEAM_ID,
  BUILD_NUMBER = '1',
  GOOGLE_WEB_CLIENT_ID,
  PRO_PRODUCT_ID = 'pro',
} = process.env;

const {CFBundleDisplayName: appName, ...permissionTexts} = NATIVE_TEXTS.en.ios;

const inviteHost = new URL(API_URL).hostname;

const buildConfig: BuildConfig = {
  apiUrl: API_URL,
  appGroupId: `group.${APP_ID}`,
  googleWebClientId: GOOGLE_WEB_CLIENT_ID,
  proProductId: PRO_PRODUCT_ID,
};

const fontDefinitions = [
  '300Light',
  '400Regular',
  '500Medium',
  '600SemiBold',
].map(variant => ({
  path: `./node_modules/@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`,
  weight: parseInt(variant, 10),
}));

const sharedFileTypes = [{mimeType: 'image/*'}, {mimeType: 'application/pdf'}];

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: 'Spending',
      label: '@string/widget_label',
      description: '@string/widget_description',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows. It bounds the delay of the rollover after midnight.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const config: ExpoConfig = {
  name: appName,
  slug: 'tallygoose',
  scheme: 'tallygoose',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: 'automatic',
  locales: NATIVE_TEXTS,
  extra: buildConfig,
  experiments: {reactCompiler: true},
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: [`applinks:${inviteHost}`],
    entitlements: {
      'com.apple.security.application-groups': [buildConfig.appGroupId],
    },
    config: {usesNonExemptEncryption: false},
    infoPlist: {
      ...permissionTexts,
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      // Applies to iPhones; `supportsTablet` gives iPads all four orientations.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.RECORD_AUDIO'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: {scheme: 'https', host: inviteHost, pathPrefix: '/invite/'},
      },
      {
        action: 'SEND',
        category: 'DEFAULT',
        data: [...sharedFileTypes, {mimeType: 'text/plain'}],
      },
      {action: 'SEND_MULTIPLE', category: 'DEFAULT', data: sharedFileTypes},
    ],
  },
  plugins: [
    '@bacons/apple-targets',
    'expo-apple-authentication',
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    [
      'expo-font',
      {
        ios: {fonts: fontDefinitions.map(({path}) => path)},
        android: {fonts: [{fontFamily: 'Inter', fontDefinitions}]},
      },
    ],
    [
      'expo-localization',
      {supportedLocales: Object.keys(NATIVE_TEXTS), supportsRTL: false},
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: {backgroundColor: DARK_BRAND_COLOR},
      },
    ],
    ['react-native-android-widget', androidWidgets],
    [
      'react-native-permissions',
      {iosPermissions: ['Camera', 'Microphone', 'SpeechRecognition']},
    ],
    './plugins/withAccentColor',
    './plugins/withBackupRules',
    './plugins/withCurrentIntent',
    './plugins/withDefaultStrings',
  ],
};

export default config;
