import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import type {DeviceAuthentication} from '../deviceAuthentication';

/** Implemented in modules/recents-preview. */
interface RecentsPreviewModule {
  setHidden(isHidden: boolean): Promise<void>;
}

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
];

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const deviceAuthentication: DeviceAuthentication = {
  async authenticateOwner(promptMessage) {
    const result = await authenticateAsync({promptMessage});
    if (result.success) {
      return 'authenticated';
    }
    if (CANCELLATION_ERRORS.includes(result.error)) {
      return 'cancelled';
    }
    // The error `not_available` also stands for a busy sensor, which must not count as a device without a passcode.
    return (await isAvailable()) ? 'failed' : 'unavailable';
  },
};

export function createAndroidDeviceAuthentication(
  previewModule: RecentsPreviewModule,
): DeviceAuthentication {
  return {
    ...deviceAuthentication,
    setPreviewHidden: isHidden => previewModule.setHidden(isHidden),
  };
}
