import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipViewProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

/** The appearance of a chip, for a control that handles presses itself. */
export function ChipView({
  label,
  icon,
  trailingIcon,
  isSelected,
}: ChipViewProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={layout.shrink}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );
}

interface ChipProps extends ChipViewProps {
  role?: 'button' | 'checkbox' | 'radio';
  onPress(): unknown;
}

export function Chip({role = 'button', onPress, ...props}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(props.isSelected)}
      onPress={onPress}
      style={styles.target}>
      <ChipView {...props} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    // The margin belongs to the touch target.
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
