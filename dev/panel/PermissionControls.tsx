import type {DevicePermission} from '../../src/platform/permissions';
import {useDevState} from '../devState';
import {setDeniedPermissions} from '../platform/permissions';

const PERMISSIONS: DevicePermission[] = ['camera', 'microphone', 'photos'];

export function PermissionControls() {
  const {deniedPermissions} = useDevState();
  return (
    <fieldset>
      <legend>Deny permission</legend>
      {PERMISSIONS.map(permission => (
        <label key={permission}>
          <input
            type="checkbox"
            checked={deniedPermissions.includes(permission)}
            onChange={({target}) =>
              setDeniedPermissions(
                target.checked
                  ? [...deniedPermissions, permission]
                  : deniedPermissions.filter(
                      deniedPermission => deniedPermission !== permission,
                    ),
              )
            }
          />{' '}
          {permission}
        </label>
      ))}
    </fieldset>
  );
}
