import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../contexts/PermissionsContext';
import {usePlatform} from '../../contexts/PlatformContext';
import type {DevicePermission} from '../../platform/permissions';
import {Notice} from '../common/Notice';

interface PermissionNoticeProps {
  /** Those that the nearby inputs need. */
  permissions: readonly DevicePermission[];
  isBanner?: boolean;
}

/** Says why inputs are hidden, and links to the system settings. Renders nothing unless a permission is denied. */
export function PermissionNotice({
  permissions,
  isBanner,
}: PermissionNoticeProps) {
  const {t} = useTranslation();
  const platform = usePlatform();
  const names = usePermissions()
    .deniedPermissions.filter(permission => permissions.includes(permission))
    .map(permission => t(`permissions.names.${permission}`))
    .join(t('permissions.separator'));
  return (
    names !== '' && (
      <Notice
        isBanner={isBanner}
        tone="neutral"
        icon="slash"
        message={t('permissions.denied', {names})}
        action={{
          label: t('permissions.openSettings'),
          onPress: () => platform.permissions.openSettings(),
        }}
      />
    )
  );
}
