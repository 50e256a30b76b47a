import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type {DevicePermission} from '../platform/permissions';
import {createRequiredContext} from '../utils/createRequiredContext';
import {subscribeToForeground} from '../utils/subscribeToForeground';
import {usePlatform} from './PlatformContext';

export const DEVICE_PERMISSIONS: DevicePermission[] = [
  'camera',
  'microphone',
  'photos',
];

interface Permissions {
  deniedPermissions: DevicePermission[];
  /** Shows the system prompt if the user has not decided yet. Resolves with true if `permission` is granted. */
  requestPermission(permission: DevicePermission): Promise<boolean>;
}

const [PermissionsContext, usePermissions] =
  createRequiredContext<Permissions>('PermissionsContext');

export {usePermissions};

export function PermissionsProvider({children}: PropsWithChildren) {
  const {permissions} = usePlatform();
  const [deniedPermissions, setDeniedPermissions] = useState<
    DevicePermission[]
  >([]);

  const refreshStatuses = useCallback(async () => {
    const statuses = await Promise.all(
      DEVICE_PERMISSIONS.map(permission => permissions.getStatus(permission)),
    );
    setDeniedPermissions(
      DEVICE_PERMISSIONS.filter((_, index) => statuses[index] === 'denied'),
    );
  }, [permissions]);

  // The user changes a permission in the system settings, while the app is in the background.
  useEffect(() => {
    refreshStatuses();
    return subscribeToForeground(refreshStatuses);
  }, [refreshStatuses]);

  const value = useMemo<Permissions>(
    () => ({
      deniedPermissions,
      async requestPermission(permission) {
        const isGranted =
          (await permissions.requestPermission(permission)) === 'granted';
        if (!isGranted) {
          await refreshStatuses();
        }
        return isGranted;
      },
    }),
    [deniedPermissions, permissions, refreshStatuses],
  );
  return <PermissionsContext value={value}>{children}</PermissionsContext>;
}
