import type {MemberRole} from '@tallygoose/core/protocol';
import {useTranslation} from 'react-i18next';
import {AppText} from '../common/AppText';
import {SegmentedControl} from '../common/SegmentedControl';

const MEMBER_ROLES: MemberRole[] = ['viewer', 'editor'];

interface RoleSelectorProps {
  value: MemberRole;
  onChange(role: MemberRole): unknown;
}

export function RoleSelector(props: RoleSelectorProps) {
  const {t} = useTranslation();
  return (
    <>
      <SegmentedControl
        {...props}
        label={t('sharing.access')}
        options={MEMBER_ROLES.map(role => ({
          value: role,
          label: t(`sharing.roles.${role}`),
        }))}
      />
      <AppText variant="detail" color="textSecondary">
        {t(`sharing.roleDescriptions.${props.value}`)}
      </AppText>
    </>
  );
}
