import AsyncStorage from '@react-native-async-storage/async-storage';
import type {PlatformServices} from '../../src/platform';
import {getDevState, updateDevState} from '../devState';
import {clock} from './clock';
import {DateTimeInput} from './DateTimeInput';
import {deviceAuthentication} from './deviceAuthentication';
import {fileStorage} from './fileStorage';
import {identity} from './identity';
import {network} from './network';
import {permissions} from './permissions';
import {secureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';
import {sqlite} from './sqlite';

export function createBrowserServices(): PlatformServices {
  return {
    apiUrl: getDevState().apiUrl,
    languageTag: navigator.language,
    clock,
    DateTimeInput,
    deviceAuthentication,
    fileStorage,
    identity,
    keyValueStorage: AsyncStorage,
    network,
    permissions,
    secureStorage,
    shareSheet,
    sqlite,
    widgets: {
      publishSnapshot: async widgetSnapshot => updateDevState({widgetSnapshot}),
    },
  };
}
