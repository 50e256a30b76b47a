import AsyncStorage from '@react-native-async-storage/async-storage';
import type {PlatformServices} from '../../src/platform';
import {loadWatermarkFonts} from '../../src/platform/watermarkFonts';
import {getDevState, updateDevState} from '../devState';
import {billing} from './billing';
import {clock} from './clock';
import {DateTimeInput} from './DateTimeInput';
import {deviceAuthentication} from './deviceAuthentication';
import {externalFiles} from './externalFiles';
import {filePicker} from './filePicker';
import {fileStorage} from './fileStorage';
import {addFullDiskSwitch} from './fullDisk';
import {identity} from './identity';
import {incomingShares} from './incomingShares';
import {network} from './network';
import {pdfRenderer} from './pdfRenderer';
import {permissions} from './permissions';
import {createSecureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';
import {loadSkia} from './skia';
import {speech} from './speech';
import {sqlite} from './sqlite';
import {textRecognizer} from './textRecognizer';

export function createBrowserServices(): PlatformServices {
  return addFullDiskSwitch({
    apiUrl: getDevState().apiUrl,
    languageTag: navigator.language,
    billing,
    clock,
    DateTimeInput,
    deviceAuthentication,
    externalFiles,
    filePicker,
    fileStorage,
    identity,
    incomingShares,
    keyValueStorage: AsyncStorage,
    loadSkia,
    // In a browser, Skia cannot use the system's fonts.
    loadWatermarkFonts: () =>
      loadWatermarkFonts([
        require('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
      ]),
    network,
    pdfRenderer,
    permissions,
    secureStorage: createSecureStorage(localStorage),
    shareSheet,
    speech,
    sqlite,
    textRecognizer,
    widgets: {
      publishSnapshot: async widgetSnapshot => updateDevState({widgetSnapshot}),
    },
  });
}
