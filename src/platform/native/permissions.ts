import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import type {KeyValueStorage} from '../keyValueStorage';
import type {
  DevicePermission,
  DevicePermissions,
  PermissionStatus,
} from '../permissions';

/** The system's photo picker runs outside the app, so it needs no permission. */
const IOS_PERMISSIONS: Record<DevicePermission, Permission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  microphone: [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION],
  photos: [],
};

async function getIosStatus(
  permission: DevicePermission,
): Promise<PermissionStatus> {
  const results = await Promise.all(
    IOS_PERMISSIONS[permission].map(name => check(name)),
  );
  if (results.includes('blocked')) {
    return 'denied';
  }
  // For the library, `denied` means not requested yet. Missing hardware is reported when the input is used.
  return results.includes('denied') ? 'undetermined' : 'granted';
}

export const iosPermissions: DevicePermissions = {
  getStatus: getIosStatus,
  async requestPermission(permission) {
    for (const name of IOS_PERMISSIONS[permission]) {
      if ((await request(name)) === 'blocked') {
        return 'denied';
      }
    }
    return getIosStatus(permission);
  },
  openSettings: () => openSettings(),
};

const MICROPHONE_DENIED_KEY = 'isMicrophoneDenied';

/**
 * Only the microphone needs a permission: photos are taken and picked in the system's own apps. Android does not
 * distinguish a denied permission from one that was never requested, so a denial is stored until the next grant.
 */
export function createAndroidPermissions(
  keyValueStorage: KeyValueStorage,
): DevicePermissions {
  async function saveDecision(isGranted: boolean): Promise<PermissionStatus> {
    await keyValueStorage.setItem(MICROPHONE_DENIED_KEY, String(!isGranted));
    return isGranted ? 'granted' : 'denied';
  }

  return {
    async getStatus(permission) {
      if (permission !== 'microphone') {
        return 'granted';
      }
      if ((await check(PERMISSIONS.ANDROID.RECORD_AUDIO)) === 'granted') {
        return saveDecision(true);
      }
      const wasDenied =
        (await keyValueStorage.getItem(MICROPHONE_DENIED_KEY)) === 'true';
      return wasDenied ? 'denied' : 'undetermined';
    },
    async requestPermission(permission) {
      if (permission !== 'microphone') {
        return 'granted';
      }
      const result = await request(PERMISSIONS.ANDROID.RECORD_AUDIO);
      return saveDecision(result === 'granted');
    },
    openSettings: () => openSettings(),
  };
}
