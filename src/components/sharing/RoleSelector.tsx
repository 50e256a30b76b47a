import type {MemberRole} from '@tallygoose/core/protocol';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';

const ROLE_OPTIONS = [
  {role: 'viewer', icon: 'eye'},
  {role: 'editor', icon: 'edit-2'},
] as const;

interface RoleSelectorProps {
  value: MemberRole;
  onChange(role: MemberRole): unknown;
}

export function RoleSelector({value, onChange}: RoleSelectorProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('sharing.role')} style={layout.stack}>
      {ROLE_OPTIONS.map(({role, icon}) => (
        <View
          key={role}
          style={[styles.option, role === value && styles.selectedOption]}>
          <ListRow
            role="radio"
            aria-checked={role === value}
            icon={icon}
            title={t(`ledgers.roles.${role}`)}
            subtitle={t(`sharing.roleDescriptions.${role}`)}
            trailing={
              role === value ? (
                <Icon name="check-circle" color="accent" />
              ) : (
                <Icon name="circle" color="switchTrack" />
              )
            }
            onPress={() => onChange(role)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  option: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  selectedOption: {borderColor: colors.accent},
}));
