import AsyncStorage from '@react-native-async-storage/async-storage';
import {Skia} from '@shopify/react-native-skia';
import {requireNativeModule} from 'expo';
import {getLocales} from 'expo-localization';
import {Platform} from 'react-native';
import {expoSqliteProvider} from '../expoSqlite';
import type {PlatformServices} from '../index';
import {loadWatermarkFonts} from '../watermarkFonts';
import {createAndroidPdfRenderer} from './androidPdfRenderer';
import {appleIdentity} from './appleIdentity';
import {createAppStoreBilling} from './appStoreBilling';
import {type BuildConfig, getBuildConfig} from './buildConfig';
import {createClock} from './clock';
import {AndroidDateTimeInput, IosDateTimeInput} from './DateTimeInput';
import {
  createAndroidDeviceAuthentication,
  deviceAuthentication,
} from './deviceAuthentication';
import {externalFiles} from './externalFiles';
import {filePicker} from './filePicker';
import {fileStorage} from './fileStorage';
import {createGoogleIdentity} from './googleIdentity';
import {
  createAndroidIncomingShares,
  createIosIncomingShares,
} from './incomingShares';
import {createNetworkMonitor} from './network';
import {createPdfRenderer} from './pdfRenderer';
import {createAndroidPermissions, iosPermissions} from './permissions';
import {deletePickerCopies} from './pickerCopies';
import {createPlayBilling} from './playBilling';
import {createSecureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';
import {createSpeechRecognizer} from './speech';
import {createTextRecognizer} from './textRecognizer';
import {createAndroidWidgets} from './widgets/androidWidgets';
import {createIosWidgets} from './widgets/iosWidgets';

type CommonServices = ReturnType<typeof createCommonServices>;

const loadSkia = async () => Skia;

function createCommonServices({apiUrl}: BuildConfig) {
  return {
    apiUrl,
    languageTag: getLocales()[0].languageTag,
    clock: createClock(requireNativeModule('DeviceTimeZone')),
    externalFiles,
    filePicker,
    fileStorage,
    keyValueStorage: AsyncStorage,
    loadSkia,
    loadWatermarkFonts,
    network: createNetworkMonitor(),
    secureStorage: createSecureStorage(AsyncStorage),
    shareSheet,
    sqlite: expoSqliteProvider,
    textRecognizer: createTextRecognizer({externalFiles, loadSkia}),
  };
}

function createIosServices({appGroupId, proProductId}: BuildConfig) {
  return {
    billing: createAppStoreBilling(
      requireNativeModule('AppStoreBilling'),
      proProductId,
    ),
    DateTimeInput: IosDateTimeInput,
    deviceAuthentication,
    identity: appleIdentity,
    incomingShares: createIosIncomingShares(appGroupId),
    pdfRenderer: createPdfRenderer(requireNativeModule('PdfRenderer')),
    permissions: iosPermissions,
    speech: createSpeechRecognizer(requireNativeModule('OnDeviceSpeech'), {
      en: 'en-US',
      zh: 'zh-CN',
    }),
    widgets: createIosWidgets(appGroupId),
  };
}

function createAndroidServices(
  {googleWebClientId, proProductId}: BuildConfig,
  commonServices: CommonServices,
) {
  return {
    billing: createPlayBilling(
      requireNativeModule('PlayBilling'),
      proProductId,
    ),
    DateTimeInput: AndroidDateTimeInput,
    deviceAuthentication: createAndroidDeviceAuthentication(
      requireNativeModule('RecentsPreview'),
    ),
    identity: createGoogleIdentity(
      requireNativeModule('GoogleIdentity'),
      googleWebClientId,
    ),
    incomingShares: createAndroidIncomingShares(),
    pdfRenderer: createAndroidPdfRenderer(
      requireNativeModule('PdfRenderer'),
      requireNativeModule('PdfProbe'),
      Number(Platform.Version),
    ),
    permissions: createAndroidPermissions(AsyncStorage),
    speech: createSpeechRecognizer(requireNativeModule('OnDeviceSpeech'), {
      en: 'en-US',
      zh: 'cmn-Hans-CN',
    }),
    widgets: createAndroidWidgets(commonServices),
  };
}

/** Call it once, when the bundle loads: it starts listening for share intents and widget updates. */
export function createNativeServices(): PlatformServices {
  // After a failure, the next start deletes them.
  deletePickerCopies().catch(() => {});
  const buildConfig = getBuildConfig();
  const commonServices = createCommonServices(buildConfig);
  return {
    ...commonServices,
    ...(Platform.OS === 'ios'
      ? createIosServices(buildConfig)
      : createAndroidServices(buildConfig, commonServices)),
  };
}
