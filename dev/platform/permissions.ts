import type {
  DevicePermission,
  DevicePermissions,
} from '../../src/platform/permissions';
import {getDevState, updateDevState} from '../devState';
import {showSystemPrompt} from './systemPrompt';

const getStatus: DevicePermissions['getStatus'] = async permission =>
  getDevState().deniedPermissions.includes(permission) ? 'denied' : 'granted';

/** On a phone, a permission changes while the app is in the background, so this also reports a return to the foreground. */
export function setDeniedPermissions(
  deniedPermissions: DevicePermission[],
): void {
  updateDevState({deniedPermissions});
  document.dispatchEvent(new Event('visibilitychange'));
}

export const permissions: DevicePermissions = {
  getStatus,
  requestPermission: getStatus,
  async openSettings() {
    if (await showSystemPrompt('System settings', ['Allow all'])) {
      setDeniedPermissions([]);
    }
  },
};
