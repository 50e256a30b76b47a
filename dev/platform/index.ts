import AsyncStorage from '@react-native-async-storage/async-storage';
import type {PlatformServices} from '../../src/platform';
import {getDevState, updateDevState} from '../devState';
import {clock} from './clock';
import {DateTimeInput} from './DateTimeInput';
import {deviceAuthentication} from './deviceAuthentication';
import {externalFiles} from './externalFiles';
import {fileStorage} from './fileStorage';
import {identity} from './identity';
import {network} from './network';
import {pdfRenderer} from './pdfRenderer';
import {permissions} from './permissions';
import {secureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';
import {sqlite} from './sqlite';
import {createTextRecognizer} from './textRecognizer';

export function createBrowserServices(): PlatformServices {
  return {
    apiUrl: getDevState().apiUrl,
    languageTag: navigator.language,
    clock,
    DateTimeInput,
    deviceAuthentication,
    externalFiles,
    fileStorage,
    identity,
    keyValueStorage: AsyncStorage,
    network,
    pdfRenderer,
    permissions,
    secureStorage,
    shareSheet,
    sqlite,
    textRecognizer: createTextRecognizer(),
    widgets: {
      publishSnapshot: async widgetSnapshot => updateDevState({widgetSnapshot}),
    },
  };
}
