import {DEVICE_PERMISSIONS} from '../../src/contexts/PermissionsContext';
import {useDevState} from '../devState';
import {setDeniedPermissions} from '../platform/permissions';

export function PermissionControls() {
  const {deniedPermissions} = useDevState();
  return (
    <fieldset>
      <legend>Deny permission</legend>
      {DEVICE_PERMISSIONS.map(permission => (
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
